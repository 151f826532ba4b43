import { pairOff } from "@/core/merge/pairing";
import { toNewCells } from "@/core/merge/rows";
import type { Comparison, FileLine } from "@/core/merge/types";
import type { StoredRecord } from "@/core/records/types";
import { joinCells } from "@/core/sections/cells";
import type { Cells } from "@/core/sections/types";
import { each, filterEach, mapEach, type Work } from "@/utils/functions/work";

/** Finds the stored record of each line to which no base has given one. */
export function* pairWithRecords<Item extends StoredRecord>(
  comparison: Comparison<Item>,
  lines: readonly FileLine<Item>[],
  isKnownFile: boolean,
): Work<void> {
  const {
    definition: { entryColumns, categoryColumn, sameRecord, toCells },
    records,
    byId,
    byKey,
  } = comparison;
  if (records.length === 0) return;
  const open = yield* filterEach(lines, ({ record }) => !record);
  if (open.length === 0) return;
  const claims = new Set<Item | undefined>();
  yield* each(lines, ({ record }) => claims.add(record));

  if (entryColumns) {
    return yield* each(open, (line) => {
      const record = byKey.get(line.cells[entryColumns.key] as string);
      if (!claims.has(record)) line.record = record;
    });
  }

  yield* each(open, (line) => {
    const { id = "", createdAt } = line.document ?? {};
    const record = byId.get(id);
    // Two people's ids can be equal by chance.
    if (
      record &&
      !claims.has(record) &&
      (createdAt ?? record.createdAt) === record.createdAt
    ) {
      claims.add((line.record = record));
    }
  });
  const withCells = <One>(one: One, cells: Cells) => ({ one, cells });
  let unpaired: readonly { one: FileLine<Item>; cells: Cells }[] =
    yield* mapEach(
      open.filter(({ record }) => !record),
      (line) => withCells(line, toNewCells(comparison, line.cells)),
    );
  let free: readonly { one: Item; cells: Cells }[] = yield* mapEach(
    records.filter((record) => !claims.has(record)),
    (record) => withCells(record, toCells(record)),
  );
  function* pairBy(
    columns: readonly number[],
    isLikely: boolean,
    isEligible: (line: FileLine<Item>) => boolean,
  ) {
    const last = columns[columns.length - 1] as number;
    const keyOf = ({ cells }: { cells: Cells }) =>
      isLikely && !cells[last] ? "" : joinCells(cells, columns);
    [unpaired, free] = yield* pairOff(
      {
        items: unpaired,
        keyOf: (line) => (isEligible(line.one) ? keyOf(line) : ""),
      },
      { items: free, keyOf },
      (line, record) =>
        Object.assign(line.one, { record: record.one, isLikely }),
      isLikely,
    );
  }
  for (const columns of sameRecord.certain)
    yield* pairBy(columns, false, () => true);
  // What a known file has gained is new, whatever it resembles.
  for (const columns of isKnownFile ? [] : (sameRecord.likely ?? [])) {
    yield* pairBy(columns, true, ({ base }) => !base);
    const anyCategory = columns.filter((at) => at !== categoryColumn);
    if (anyCategory.length === columns.length) continue;
    yield* pairBy(
      anyCategory,
      true,
      ({ base, cells }) => !base && !cells[categoryColumn as number],
    );
  }
}
