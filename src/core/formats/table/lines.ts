import range from "lodash/range";
import union from "lodash/union";
import { checkLines } from "@/core/formats/checkLines";
import { findLayout } from "@/core/formats/table/layout";
import type {
  ColumnChoice,
  Layout,
  Table,
  TableOptions,
} from "@/core/formats/table/types";
import { unguard } from "@/core/formats/text/guard";
import { htmlToText } from "@/core/formats/text/html";
import { unescapeNewlines } from "@/core/formats/text/newlines";
import { filledWidth } from "@/core/formats/text/rows";
import type {
  CheckedFile,
  CheckedLines,
  Line,
  Reading,
} from "@/core/formats/types";
import type { Column, SectionColumns } from "@/core/sections/types";
import type { Problem } from "@/utils/functions/problem";
import { cleanAndTrim, cleanText } from "@/utils/functions/text";
import { mapEach, type Work } from "@/utils/functions/work";

const readShownCell = (cell: string, { isUntrimmed }: Column) =>
  isUntrimmed ? cleanText(cell) : cleanAndTrim(cell);

const createCellReader = ({ syntax, exports }: Table) => {
  if (!syntax) return readShownCell;
  const { anki, separator, isClean } = syntax;
  const hasEscapes = exports.length > 0 || (separator === "\t" && !anki);
  return (cell: string, { isUntrimmed }: Column): string => {
    let text = unguard(isUntrimmed ? cell : cell.trim());
    if (hasEscapes) text = unescapeNewlines(text);
    if (anki?.isHtml) text = cleanText(htmlToText(text));
    else if (!isClean) text = cleanText(text);
    return isUntrimmed ? text : text.trim();
  };
};

/** Turns a table's rows into checked lines in the section's columns. */
function* readLines(
  table: Table,
  { firstRecordRow, width }: Layout,
  choice: ColumnChoice,
  definition: SectionColumns,
): Work<CheckedLines> {
  const readCell = createCellReader(table);
  const rows = table.rows.slice(firstRecordRow);
  const presets = definition.columns.map((_, at) =>
    at === definition.categoryColumn ? (table.category ?? "") : "",
  );
  const toLine = ({ line, cells }: Line): Line => ({
    line,
    cells: definition.columns.map((column, at) => {
      const cell = cells[choice[at] ?? -1] || presets[at];
      return cell ? readCell(cell, column) : "";
    }),
  });
  const candidates = yield* mapEach(rows, toLine);

  const cellsAt = (index: number) => (rows[index] as Line).cells;
  const shapeProblem = (index: number): Problem | undefined => {
    const cells = cellsAt(index);
    if (cells.length < 2) return { code: "noSeparator" };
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
  { columns }: SectionColumns,
) =>
  range(columns.length).filter((at) => {
    const index = choice[at] ?? Infinity;
    return (
      !columnNames[index] && !rows.some(({ cells }) => index < cells.length)
    );
  });

/** Reads each table by its own layout, and stops at one that needs a choice. */
export function* readTables(
  tables: readonly Table[],
  definition: SectionColumns,
  options: TableOptions,
): Work<Reading> {
  const checked: CheckedFile = { lines: [], invalid: [], exports: [] };
  let tabular: Reading["tabular"];
  for (const table of tables) {
    const layout = findLayout(table, definition, options);
    if (!layout.columns)
      return { checked: undefined, tabular: { table, layout } };
    tabular ??= { table, layout };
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
  return { checked, tabular };
}
