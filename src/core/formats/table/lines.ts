import range from "lodash/range";
import union from "lodash/union";
import { checkLines } from "@/core/formats/checkLines";
import { createRecordReader } from "@/core/formats/table/cells";
import { isWordList, WORD_ROLES } from "@/core/formats/table/choice";
import { layOut } from "@/core/formats/table/layout";
import { splitOnlyColumn } from "@/core/formats/table/onlyColumn";
import type {
  ColumnChoice,
  Layout,
  Row,
  Table,
  TableOptions,
} from "@/core/formats/table/types";
import { isHeading } from "@/core/formats/text/markdown";
import { filledWidth } from "@/core/formats/text/rows";
import { isWholeLines } from "@/core/formats/text/splitLines";
import type { CheckedFile, CheckedLines, Reading } from "@/core/formats/types";
import type { SectionColumns } from "@/core/sections/types";
import type { Problem } from "@/utils/functions/problem";
import { mapEach, type Work } from "@/utils/functions/work";

/** What is wrong with a row of one cell. A sheet's row may just end early. */
const loneCellProblem = (
  { syntax, split }: Table,
  cell: string,
): Problem | undefined => {
  if (!syntax || !split) return undefined;
  if (isHeading(cell)) return { code: "isHeading" };
  if (isWholeLines(split)) return undefined;
  return split === "\t"
    ? { code: "noSeparator" }
    : { code: "notSplit", text: split };
};

/** Turns a table's rows into checked lines in the section's columns. */
function* readLines(
  table: Table,
  { records, width }: Layout,
  choice: ColumnChoice,
  definition: SectionColumns,
): Work<CheckedLines> {
  const readRecord = createRecordReader(table, choice, definition);
  const candidates = yield* mapEach(records, ({ line, cells }) => ({
    line,
    cells: readRecord(cells),
  }));

  const cellsAt = (index: number) => (records[index] as Row).cells;
  const shapeProblem = (index: number): Problem | undefined => {
    const cells = cellsAt(index);
    if (cells.length < 2) return loneCellProblem(table, cells[0] ?? "");
    if (cells.length <= width || filledWidth(cells) <= width) return undefined;
    return { code: "tooManyCells", length: filledWidth(cells), limit: width };
  };
  const source = (index: number) =>
    cellsAt(index).join(table.syntax?.separator ?? "\t");
  return yield* checkLines(candidates, definition, source, shapeProblem);
}

/** The section's columns that neither a header nor any row reaches. */
const absentFrom = (
  { rows, columnNames = [] }: Table,
  choice: ColumnChoice,
  definition: SectionColumns,
) => {
  const isReached = (index: number) =>
    !!columnNames[index] || rows.some(({ cells }) => index < cells.length);
  const hasTags = isWordList(definition) && choice[WORD_ROLES.tags]?.length;
  return range(definition.columns.length).filter(
    (at) =>
      !choice[at]?.some(isReached) && !(hasTags && at === WORD_ROLES.value),
  );
};

/** Reads each table by its own layout, and stops at one that needs a choice. */
export function* readTables(
  tables: readonly Table[],
  definition: SectionColumns,
  options: TableOptions,
): Work<Reading> {
  const checked: CheckedFile = { lines: [], invalid: [], exports: [] };
  const laidOut: { table: Table; layout: Layout }[] = [];
  // One sheet among several is no reason to ask how all are to be read.
  const fallback = tables.length > 1 ? "words" : undefined;
  for (const given of tables) {
    const table = isWordList(definition)
      ? yield* splitOnlyColumn(given, options.split, fallback)
      : given;
    const layout = yield* layOut(table, definition, options);
    if (!layout.columns)
      return { checked: undefined, tabular: { table, layout } };
    laidOut.push({ table, layout });
    const read = yield* readLines(table, layout, layout.columns, definition);
    checked.lines = checked.lines.concat(read.lines);
    checked.invalid = checked.invalid.concat(read.invalid);
    checked.exports = checked.exports.concat(table.exports);
    checked.hasGuards = !!table.syntax;
    checked.absentColumns = union(
      checked.absentColumns,
      absentFrom(table, layout.columns, definition),
    );
  }
  const [first, ...otherSheets] = laidOut;
  return {
    checked,
    tabular: first && { ...first, layout: { ...first.layout, otherSheets } },
  };
}
