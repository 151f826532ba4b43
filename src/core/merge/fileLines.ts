import { createLinePrinter } from "@/core/merge/base";
import { tellCopiesApart } from "@/core/merge/documentCopies";
import type { Comparison, FileLine } from "@/core/merge/types";
import type { StoredRecord } from "@/core/records/types";
import { withCell } from "@/core/sections/cells";
import { lookAlikeKey } from "@/core/sections/lookAlike";
import { each, mapEach, type Work } from "@/utils/functions/work";

/** For keys that only look like a stored or an earlier one: that one's spelling. */
function* findSpellings<Item extends StoredRecord>(
  { definition: { uniqueKeyOf }, file, records, byKey }: Comparison<Item>,
  column: number,
): Work<Map<string, string>> {
  const spellings = new Map<string, string>();
  if (!uniqueKeyOf) return spellings;
  /** By plain form, for the few keys that anyone spells otherwise. */
  const chosen = new Map<string, string | undefined>();
  const note = (key: string, isStored: boolean) => {
    const plain = lookAlikeKey(key);
    if (plain === key) return;
    chosen.set(
      plain,
      byKey.has(plain)
        ? plain
        : (chosen.get(plain) ?? (isStored ? key : undefined)),
    );
  };
  yield* each(records, (record) => note(uniqueKeyOf(record), true));
  yield* each(file.lines, ({ cells }) => note(cells[column] as string, false));
  yield* each(chosen.size > 0 ? file.lines : [], ({ cells }) => {
    const key = cells[column] as string;
    if (byKey.has(key)) return;
    const plain = lookAlikeKey(key);
    const spelling = chosen.get(plain);
    if (spelling !== undefined) spellings.set(key, spelling);
    // Twins in an export were stored so, and both arrive.
    else if (chosen.has(plain) && file.exports.length === 0)
      chosen.set(plain, key);
  });
  return spellings;
}

/** A file's lines with their fingerprints, ready to be paired. */
export function* toFileLines<Item extends StoredRecord>(
  comparison: Comparison<Item>,
): Work<FileLine<Item>[]> {
  const { definition, file } = comparison;
  const column = definition.entryColumns?.key;
  const spellings =
    column === undefined ? undefined : yield* findSpellings(comparison, column);
  // Until it has a base to compare with, a word list is paired by its keys alone.
  const printLine =
    column !== undefined && !comparison.bases?.length
      ? () => ""
      : createLinePrinter(definition.columns);
  const lines = yield* mapEach(
    file.lines,
    ({ line, cells: read, document }, index): FileLine<Item> => {
      const spelling = spellings?.size
        ? spellings.get(read[column as number] as string)
        : undefined;
      const cells = spelling
        ? withCell(read, column as number, spelling)
        : read;
      return {
        line,
        index,
        cells,
        prints: printLine(cells),
        document,
        base: undefined,
        record: undefined,
        isLikely: false,
      };
    },
  );
  if (file.lines[0]?.document) yield* tellCopiesApart(comparison, lines);
  return lines;
}
