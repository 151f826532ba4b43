import sortedIndexBy from "lodash/sortedIndexBy";
import { checkRecordCount } from "@/core/formats/sourceSizes";
import type { Row } from "@/core/formats/table/types";
import { MAX_CELLS } from "@/core/formats/text/rows";
import { checkInflatedSize } from "@/core/formats/zip/readZip";
import { Refusal } from "@/utils/functions/problem";

export type SheetRow = Row & { isBold: boolean };

export type Grid = ReturnType<typeof createGrid>;

/** What a cell takes in memory, even an empty one. */
const CELL_BYTES = 8;
const CODE_BEFORE_A = 64;

/** The column of a reference such as "AB12", counted from 0. */
export const columnOf = (reference: string): number => {
  let column = 0;
  for (
    let at = 0, code;
    (code = reference.charCodeAt(at)) > CODE_BEFORE_A;
    at++
  ) {
    column = column * 26 + (code & 31);
  }
  if (column === 0) throw new Error(`No column in "${reference}"`);
  return column - 1;
};

/**
 * Builds the rows of a workbook's sheets within a file's limits. A small file
 * can pass them by using one long text, or a far column, on every row.
 */
export const createGrid = () => {
  let size = 0;
  let rowCount = 0;

  const setCell = ({ cells }: Row, column: number, text: string) => {
    // As in a text file, one cell stands for all that lie further right.
    const at = column < MAX_CELLS ? column : MAX_CELLS;
    for (; cells.length < at; size += CELL_BYTES) cells.push("");
    cells[at] = text;
    checkInflatedSize((size += text.length + CELL_BYTES));
  };

  const addRow = (rows: SheetRow[], row: SheetRow) => {
    // One more may be the header.
    checkRecordCount(rowCount++);
    rows.push(row);
  };

  /** A cell merged downwards, as in "A2:A9", is shown beside each of its rows. */
  const fillMerged = (rows: readonly Row[], range: string) => {
    const [line = 0, lastLine = 0] = range.match(/\d+/g)?.map(Number) ?? [];
    const column = columnOf(range);
    let at = sortedIndexBy(rows, { line, cells: [] }, "line");
    const text = rows[at]?.line === line && rows[at]?.cells[column];
    if (!text) return;
    for (let row; (row = rows[++at]) && row.line <= lastLine;) {
      if (row.cells[column]) return;
      setCell(row, column, text);
    }
  };

  return { setCell, addRow, fillMerged };
};
