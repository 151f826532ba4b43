import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { type Ref, useEffect, useMemo, useState } from "react";

type LongListProps<Row> = Omit<FlashListProps<Row>, "data"> & {
  data: readonly Row[];
  ref?: Ref<FlashListRef<Row>>;
};

const ROWS_AT_ONCE = 1000;
const ROWS_PER_STEP = 10_000;
/** FlashList would otherwise follow an old row when the data changes. */
const KEEP_NO_POSITION = { disabled: true };

/**
 * A virtualised list that shows its first rows at once. FlashList lays out every
 * row that it gains, seen or not, so it gets the rest in steps between frames.
 */
export const LongList = <Row,>({ data, ...props }: LongListProps<Row>) => {
  const [laidOut, setLaidOut] = useState(0);
  const next =
    data.length > ROWS_AT_ONCE
      ? Math.min(data.length, laidOut + ROWS_PER_STEP)
      : 0;
  useEffect(() => {
    if (next === laidOut) return undefined;
    const frame = requestAnimationFrame(() => setLaidOut(next));
    return () => cancelAnimationFrame(frame);
  }, [next, laidOut]);
  const count = Math.min(data.length, laidOut + ROWS_AT_ONCE);
  const rows = useMemo(() => data.slice(0, count), [data, count]);
  return (
    <FlashList
      data={rows}
      maintainVisibleContentPosition={KEEP_NO_POSITION}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
};
