import upperFirst from "lodash/upperFirst";
import { isAppHeader, readAppHeaders } from "@/core/formats/table/appHeader";
import type { AppHeaders, Row, Table } from "@/core/formats/table/types";
import { isBlank } from "@/core/formats/text/rows";
import type { SheetRow } from "@/core/formats/workbook/grid";
import type { SectionColumns } from "@/core/sections/types";
import { each, filterEach, type Work } from "@/utils/functions/work";

/** The hidden sheet that holds what a text export has in its first line. */
export const MARK_SHEET = "pk-export";

export const recordSheetOf = ({ name }: SectionColumns): string =>
  upperFirst(name);

export const headingsOf = ({ columns }: SectionColumns): string[] =>
  columns.map(({ name }) => upperFirst(name));

/** Refuses the mark of another section or of a later version. */
export const readMark = (
  rows: readonly Row[],
  { name, columns }: SectionColumns,
): AppHeaders =>
  readAppHeaders(
    rows.map(({ cells }) => cells),
    name,
    columns[0]?.name ?? "",
  );

/**
 * Finds an export's header row, wherever a sort has left it. It is one row at
 * most, so a record that reads the same stays a record.
 */
function* findHeader(
  rows: readonly SheetRow[],
  headings: readonly string[],
): Work<SheetRow | undefined> {
  const isHeading = (cell: string) => headings.includes(cell);
  // With every heading reworded, it is still the bold row at the top.
  let best = rows[0]?.isBold && !rows[1]?.isBold ? rows[0] : undefined;
  let bestScore = 0;
  yield* each(rows, (row) => {
    const { cells, isBold } = row;
    if (!cells.some(isHeading)) return;
    const named = headings.filter((heading) => cells.includes(heading)).length;
    const isOnlyHeadings = cells.every(
      (cell) => isHeading(cell) || isBlank(cell),
    );
    const isHeader =
      named === headings.length || (named > 1 && (isBold || isOnlyHeadings));
    const isAsWritten = headings.every((heading, at) => cells[at] === heading);
    const score = named + (isAsWritten ? 0.5 : 0) + (isBold ? 0.25 : 0);
    if (isHeader && score > bestScore) [best, bestScore] = [row, score];
  });
  return best;
}

/** A sheet of a workbook that the app exported. */
export function* toExportedTable(
  rows: SheetRow[],
  { exports }: AppHeaders,
  definition: SectionColumns,
): Work<Table> {
  const header = yield* findHeader(rows, headingsOf(definition));
  return {
    exports,
    columnNames: header?.cells.map((cell) => cell.trim().toLowerCase()),
    rows: yield* filterEach(rows, (row) => row !== header),
  };
}

const isTextMark = (cell: string) => cell.startsWith("#!pk-");

/**
 * Any other sheet. It may be a text export that a spreadsheet saved as a
 * workbook, and then still has the header lines, guards and escapes of one.
 */
export function* toOtherTable(
  rows: SheetRow[],
  definition: SectionColumns,
): Work<Table> {
  const headers: Row[] = [];
  const records: Row[] = [];
  yield* each(rows, (row) =>
    (isAppHeader(row.cells) ? headers : records).push(row),
  );
  if (!headers.some(({ cells }) => cells.some(isTextMark))) {
    return { exports: [], columnNames: undefined, rows };
  }
  return {
    ...readMark(headers, definition),
    rows: records,
    syntax: { separator: "\t", anki: undefined, isClean: false },
  };
}
