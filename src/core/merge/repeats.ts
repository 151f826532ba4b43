import { toInvalidLine } from "@/core/formats/checkLines";
import type { InvalidLine } from "@/core/formats/types";
import { createLinePrinter } from "@/core/merge/base";
import { findShared } from "@/core/merge/pairing";
import type { Comparison, FileLine } from "@/core/merge/types";
import type { StoredRecord } from "@/core/records/types";
import { withCell } from "@/core/sections/cells";
import { joinMeanings } from "@/core/sections/meanings";
import { each, filterEach, type Work } from "@/utils/functions/work";

/** One line with every meaning. A line whose meaning does not fit is invalid. */
const joinLines = <Item extends StoredRecord>(
  { definition: { createCheck } }: Comparison<Item>,
  rivals: readonly FileLine<Item>[],
  column: number,
  invalid: InvalidLine[],
): string[] =>
  rivals.reduce<string[]>((joined, { line, cells }) => {
    const value = joinMeanings(joined[column] ?? "", cells[column] ?? "");
    const next = withCell(cells, column, value).map(
      (cell, at) => cell || (joined[at] ?? ""),
    );
    const problem = createCheck([])(next);
    if (problem) invalid.push(toInvalidLine(line, cells.join("\t"), problem));
    return problem ? joined : next;
  }, []);

/**
 * Lets the last line of each key win. A line that was another entry's in the
 * base is no repetition, but a rename onto that key.
 */
export function* settleRepeatedKeys<Item extends StoredRecord>(
  comparison: Comparison<Item>,
  all: FileLine<Item>[],
) {
  const {
    definition: { entryColumns, columns },
    byKey,
    isKeepingMeanings,
  } = comparison;
  const settled = {
    lines: all,
    repeated: [] as FileLine<Item>[],
    invalid: [] as InvalidLine[],
    winners: new Set<FileLine<Item>>(),
    hasOtherMeanings: false,
  };
  if (!entryColumns) return settled;
  const keyOf = ({ cells }: FileLine<Item>) =>
    cells[entryColumns.key] as string;
  // Only a line that no base holds can repeat another.
  const fresh = yield* filterEach(all, ({ base }) => !base);
  const freshKeys = fresh.length * 2 < all.length && new Set(fresh.map(keyOf));
  const items = freshKeys
    ? yield* filterEach(all, (line) => freshKeys.has(keyOf(line)))
    : all;
  const groups = yield* findShared({ items, keyOf });
  if (groups.size === 0) return settled;

  const printLine = createLinePrinter(columns);
  const valueOf = ({ cells }: FileLine<Item>) =>
    cells[entryColumns.value] as string;
  const losers = new Set<FileLine<Item>>();
  yield* each([...groups.values()], (members) => {
    const stored = byKey.get(members[0]?.cells[entryColumns.key] ?? "");
    const known = members.filter(({ base }) => base);
    const holder = known.find(({ record }) => record === stored) ?? known[0];
    const rivals = members.filter((line) => line === holder || !line.base);
    const winner = rivals[rivals.length - 1] as FileLine<Item>;
    if (rivals.length === 1) return;
    settled.hasOtherMeanings ||= rivals.some(
      (line) =>
        joinMeanings(valueOf(winner), valueOf(line)) !== valueOf(winner),
    );
    if (isKeepingMeanings) {
      winner.cells = joinLines(
        comparison,
        rivals,
        entryColumns.value,
        settled.invalid,
      );
      winner.prints = printLine(winner.cells);
    }
    if (holder)
      Object.assign(winner, { base: holder.base, record: holder.record });
    settled.winners.add(winner);
    rivals.forEach((line) => line === winner || losers.add(line));
  });
  settled.lines = yield* filterEach(all, (line) => !losers.has(line));
  if (!isKeepingMeanings)
    settled.repeated = yield* filterEach(all, (line) => losers.has(line));
  return settled;
}

/** Where keys are not unique: the lines, less further copies of one. */
export function* withoutFurtherCopies<Item extends StoredRecord>(
  {
    definition: { entryColumns, hasTwins },
    file: { exports },
  }: Comparison<Item>,
  lines: FileLine<Item>[],
): Work<FileLine<Item>[]> {
  if (entryColumns) return lines;
  // One export holds a line twice only if the record was stored twice.
  const areTwinsMeant =
    exports.length === 1 || (hasTwins && exports.length === 0);
  const seen = new Set<string>();
  yield* each(
    lines,
    ({ base, record, prints }) => (base || record) && seen.add(prints),
  );
  return yield* filterEach(lines, ({ base, record, prints, document }) => {
    if (base || record || document?.id) return true;
    const isFirst = !seen.has(prints);
    if (!areTwinsMeant) seen.add(prints);
    return isFirst;
  });
}
