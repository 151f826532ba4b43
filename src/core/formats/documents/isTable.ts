import type { Layout, Row, Table } from "@/core/formats/table/types";
import { filledWidth, isBlank } from "@/core/formats/text/rows";

const SAMPLE_ROWS = 200;
const NEARLY_ALL = 0.8;
const NOTE_CELLS = 3;
const FRONT_MATTER_START = "---";

// Tabs before a line's only text are its indent.
const hasNoteCells = ({ cells }: Row) =>
  cells.length >= NOTE_CELLS &&
  filledWidth(cells) <= NOTE_CELLS &&
  cells.filter((cell) => !isBlank(cell)).length > 1;

const isPunctuated = ({ cells }: Row) =>
  cells.some((cell, at) => at > 0 && cell.startsWith(" "));

/** Whether a text file plainly holds a note on each line, and is not one note. */
export const isTable = (table: Table, layout: Layout): boolean => {
  const { exports, columnNames, syntax, rows } = table;
  if (exports.length > 0) return true;
  if (rows[0]?.cells.join() === FRONT_MATTER_START) return false;
  const isLabelled =
    columnNames || syntax?.anki || layout.headerRow !== undefined;
  if (isLabelled) return true;
  const isTabbed = syntax?.separator === "\t";
  const isSplit = /^[;,]$/.test(syntax?.separator ?? "") && rows.length > 1;
  const sample = rows.slice(0, SAMPLE_ROWS);
  const records = sample.filter(
    (row) => hasNoteCells(row) && (isTabbed || (isSplit && !isPunctuated(row))),
  );
  return records.length > 0 && records.length >= sample.length * NEARLY_ALL;
};
