import { type Base, type BaseLine, unpackLine } from "@/core/merge/base";
import { pairOff } from "@/core/merge/pairing";
import type { StoredRecord } from "@/core/records/types";
import { mapEach, type Work } from "@/utils/functions/work";

/** A base line with its record, unless that was deleted. */
export type OpenLine<Item> = BaseLine & { record?: Item };

export type OpenBase<Item> = Omit<Base, "lines"> & {
  lines: readonly OpenLine<Item>[];
};

const keyOf = ({ id }: { id: string }) => id;

/** Nothing once more than half of its records are gone: that user starts afresh. */
export function* openBase<Item extends StoredRecord>(
  base: Base,
  records: readonly Item[],
): Work<OpenBase<Item> | undefined> {
  // An export is in list order, so its lines need no look-up until one has moved.
  let inStep = 0;
  const moved: OpenLine<Item>[] = [];
  const lines = yield* mapEach(base.lines, (text) => {
    const line: OpenLine<Item> = unpackLine(text);
    if (records[inStep]?.id === line.id) line.record = records[inStep++];
    else moved.push(line);
    return line;
  });
  const [gone] = yield* pairOff(
    { items: moved, keyOf },
    { items: records.slice(inStep), keyOf },
    (line, record) => (line.record = record),
  );
  return gone.length * 2 > lines.length ? undefined : { ...base, lines };
}
