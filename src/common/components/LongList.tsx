import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { type RefObject, useEffect, useMemo, useRef, useState } from "react";
import { RowCell } from "@/common/components/RowCell";

/** A row to scroll to: to the top, or only if it is not in sight. */
export type RowTarget = { index: number; place: "top" | "inSight" };

type LongListProps<Row> = Omit<FlashListProps<Row>, "data"> & {
  data: readonly Row[];
  ref?: RefObject<FlashListRef<Row> | null>;
  /** The list goes back to its start whenever this changes. */
  subject?: string;
  /** Each new one is scrolled to once. */
  target?: RowTarget;
};

const ROWS_AT_ONCE = 1000;
const ROWS_PER_STEP = 10_000;
/** As on phones. In a browser it would be twice that, all drawn on each keystroke. */
const DRAW_DISTANCE = 250;
/** FlashList would otherwise follow an old row when the data changes. */
const KEEP_NO_POSITION = { disabled: true };

/** Kept outside the list, which is made anew after a search without rows. */
const reached = new WeakSet<RowTarget>();

const scrollTo = <Row,>(
  list: FlashListRef<Row>,
  { index, place }: RowTarget,
) => {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (place === "inSight" && startIndex < index && index < endIndex) return;
  const viewPosition = place === "top" ? 0 : 0.5;
  void list.scrollToIndex({ index, viewPosition, animated: false });
};

/**
 * A virtualised list that shows its first rows at once. FlashList lays out every
 * row that it gains, seen or not, so it gets the rest in steps between frames.
 */
export const LongList = <Row,>({
  data,
  ref: givenRef,
  subject,
  target,
  ...props
}: LongListProps<Row>) => {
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

  const ownRef = useRef<FlashListRef<Row>>(null);
  const ref = givenRef ?? ownRef;
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(
    () => ref.current?.scrollToOffset({ offset: 0, animated: false }),
    [ref, subject],
  );
  useEffect(() => {
    if (!target || reached.has(target) || !ref.current) return;
    if (!isLoaded || target.index >= count) return;
    reached.add(target);
    scrollTo(ref.current, target);
  }, [ref, target, count, isLoaded]);
  return (
    <FlashList
      ref={ref}
      onLoad={() => setIsLoaded(true)}
      CellRendererComponent={RowCell}
      data={rows}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={KEEP_NO_POSITION}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
};
