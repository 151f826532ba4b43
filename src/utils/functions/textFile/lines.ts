import type { Problem } from "@/utils/functions/problem";
import type { StoredRecord } from "@/utils/functions/records/types";
import { abridge, cleanText } from "@/utils/functions/text";
import { unguard } from "@/utils/functions/textFile/guard";
import { htmlToText } from "@/utils/functions/textFile/html";
import type { ColumnChoice, Layout } from "@/utils/functions/textFile/layout";
import { unescapeNewlines } from "@/utils/functions/textFile/newlines";
import { filledWidth } from "@/utils/functions/textFile/rows";
import type { Table } from "@/utils/functions/textFile/table";
import type {
  Column,
  FileFormat,
  InvalidLine,
  Line,
} from "@/utils/functions/textFile/types";
import { each, mapEach, stage, type Work } from "@/utils/functions/work";

export type CheckedLines = { lines: Line[]; invalid: InvalidLine[] };

const SHOWN_CHARACTERS = 200;

const createCellReader = ({ anki, separator, exports, isClean }: Table) => {
  const hasEscapes = exports.length > 0 || (separator === "\t" && !anki);
  return (cell: string, { isUntrimmed }: Column): string => {
    let text = unguard(isUntrimmed ? cell : cell.trim());
    if (hasEscapes) text = unescapeNewlines(text);
    if (anki?.isHtml) text = cleanText(htmlToText(text));
    else if (!isClean) text = cleanText(text);
    return isUntrimmed ? text : text.trim();
  };
};

/** Sorts lines into valid and invalid. `source` gives a line's text to show. */
export function* checkLines<Item extends StoredRecord>(
  candidates: readonly Line[],
  format: FileFormat<Item>,
  source: (index: number) => string,
  shapeProblem: (index: number) => Problem | undefined = () => undefined,
): Work<CheckedLines> {
  const check = format.createCheck(candidates);
  const checked: CheckedLines = { lines: [], invalid: [] };
  yield* each(candidates, (candidate, index) => {
    const problem = shapeProblem(index) ?? check(candidate.cells);
    if (!problem) return void checked.lines.push(candidate);
    const text = abridge(source(index), SHOWN_CHARACTERS);
    checked.invalid.push({ line: candidate.line, text, problem });
  });
  return checked;
}

/** Turns a table's rows into checked lines in the section's columns. */
export function* readLines<Item extends StoredRecord>(
  table: Table,
  { firstRecordRow, width }: Layout,
  choice: ColumnChoice,
  format: FileFormat<Item>,
): Work<CheckedLines> {
  const readCell = createCellReader(table);
  const rows = table.rows.slice(firstRecordRow);
  const presets = format.columns.map((_, at) =>
    at === format.categoryColumn ? (table.anki?.deck ?? "") : "",
  );
  const toLine = ({ line, cells }: Line): Line => ({
    line,
    cells: format.columns.map((column, at) => {
      const cell = cells[choice[at] ?? -1] || presets[at];
      return cell ? readCell(cell, column) : "";
    }),
  });
  const candidates = yield* stage(0, 0.6, mapEach(rows, toLine));

  const cellsAt = (index: number) => (rows[index] as Line).cells;
  const shapeProblem = (index: number): Problem | undefined => {
    const cells = cellsAt(index);
    if (cells.length < 2) return { code: "noSeparator" };
    if (cells.length <= width || filledWidth(cells) <= width) return undefined;
    return { code: "tooManyCells", length: filledWidth(cells), limit: width };
  };
  const source = (index: number) => cellsAt(index).join(table.separator);
  const check = checkLines(candidates, format, source, shapeProblem);
  return yield* stage(0.6, 1, check);
}
