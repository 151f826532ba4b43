import { isWordList } from "@/core/formats/table/choice";
import { columnsNamedBy } from "@/core/formats/table/sectionColumns";
import type { Layout, Row, Table } from "@/core/formats/table/types";
import { isWordListHeader } from "@/core/formats/table/wordListHeader";
import { isHeading } from "@/core/formats/text/markdown";
import { filledWidth, isBlank } from "@/core/formats/text/rows";
import type { SectionColumns } from "@/core/sections/types";

const MAX_TITLE_ROWS = 10;

/** Whether the app wrote the file, or at least the line that names its columns. */
export const isOwnFile = ({ exports, columnNames }: Table): boolean =>
  exports.length > 0 || !!columnNames;

/** Whether it is for the app or the user to say that the first row is a header. */
export const mayHaveHeader = (table: Table): boolean =>
  !isOwnFile(table) &&
  !table.syntax?.anki &&
  !table.needsSplit &&
  table.rows.length > 0;

const isLone = ({ cells }: Row) =>
  cells.filter((cell) => !isBlank(cell)).length < 2;

const hasGaps = ({ cells }: Row) =>
  cells
    .slice(0, filledWidth(cells))
    .some((cell, at) => isBlank(cell) && !isBlank(cells[at - 1] ?? ""));

/**
 * The number of title rows above a list with no header. A lone cell may also be
 * a word without its meaning, so a title has to stand out.
 */
const countTitleRows = ({ rows, syntax }: Table, start: number): number => {
  const gapAbove = (at: number) =>
    (rows[at]?.line ?? 0) - (rows[at - 1]?.line ?? 0);
  const isSetApart = gapAbove(start) > Math.max(1, gapAbove(start + 1));
  const isUnsplit = start === 1 && syntax && rows[0]?.cells.length === 1;
  if (start > 0 && rows.length > start * 2 && (isSetApart || isUnsplit)) {
    return start;
  }
  const isTitle = (row: Row) => isLone(row) && isHeading(row.cells[0] ?? "");
  return Math.max(
    0,
    rows.slice(0, MAX_TITLE_ROWS).findIndex((row) => !isTitle(row)),
  );
};

/** Finds what stands above a table's records: a title, then a header row. */
export const findTop = (
  table: Table,
  definition: SectionColumns,
  isHeaderIgnored: boolean | undefined,
): Pick<Layout, "title" | "headerRow" | "hasHeader"> => {
  if (!mayHaveHeader(table)) {
    return { title: [], headerRow: undefined, hasHeader: false };
  }
  const { rows, headerLine } = table;
  const isList = isWordList(definition);
  const isHeader = (at: number) => {
    const cells = rows[at]?.cells ?? [];
    if (headerLine && rows[at]?.line === headerLine) return true;
    return isList
      ? isWordListHeader(cells, rows.slice(at + 1))
      : !!columnsNamedBy(cells, definition);
  };
  const start = Math.max(
    0,
    rows.slice(0, MAX_TITLE_ROWS).findIndex((row) => !isLone(row)),
  );
  // Merged cells that group the columns leave a row with gaps above the header.
  const found = (
    hasGaps(rows[start] as Row) ? [start, start + 1] : [start]
  ).find(isHeader);
  const hasHeader = !(isHeaderIgnored ?? found === undefined);
  const headerRow = found ?? (hasHeader ? start : undefined);
  const titleRows = headerRow ?? (isList ? countTitleRows(table, start) : 0);
  return { title: rows.slice(0, titleRows), headerRow, hasHeader };
};
