import range from "lodash/range";
import type { StoredRecord } from "@/utils/functions/records/types";
import { fold } from "@/utils/functions/search/fold";
import { filledWidth } from "@/utils/functions/textFile/rows";
import { commonest } from "@/utils/functions/textFile/separator";
import type { Table } from "@/utils/functions/textFile/table";
import type {
  Cells,
  Column,
  FileFormat,
} from "@/utils/functions/textFile/types";

/** For each of a section's columns, the file's column that holds it. */
export type ColumnChoice = readonly (number | undefined)[];

export type LayoutOptions = {
  columns?: ColumnChoice;
  /** Reads a row that names the columns as a record like any other. */
  isHeaderIgnored?: boolean;
};

export type Layout = {
  /** Missing where only the user can say which column is which. */
  columns: ColumnChoice | undefined;
  /** The row that names the columns, whether or not it is being ignored. */
  headerRow: number | undefined;
  firstRecordRow: number;
  /** The number of columns in the file; a row with more cells is invalid. */
  width: number;
};

const MAX_TITLE_ROWS = 10;
const SAMPLE_ROWS = 2000;

const matchNames = (cells: Cells, columns: readonly Column[]) => {
  const names = cells.map((cell) => fold(cell.slice(0, 40)).trim());
  const choice = columns.map(({ name, aliases }) =>
    [name, ...aliases]
      .map((alias) => names.indexOf(alias))
      .find((index) => index >= 0),
  );
  const namedCount = choice.filter((index) => index !== undefined).length;
  return { choice, namedCount };
};

const columnsNamedBy = (
  cells: Cells,
  columns: readonly Column[],
): ColumnChoice | undefined => {
  const { choice, namedCount } = matchNames(cells, columns);
  return namedCount > 1 && isComplete(choice, columns) ? choice : undefined;
};

/** Whether a row holds only column names, and a required one is not there. */
const lacksColumn = (cells: Cells, columns: readonly Column[]): boolean => {
  const { choice, namedCount } = matchNames(cells, columns);
  return (
    namedCount > 1 &&
    namedCount === filledWidth(cells) &&
    !isComplete(choice, columns)
  );
};

/** Whether a choice gives every required column, and none twice. */
export const isComplete = (
  choice: ColumnChoice,
  columns: readonly Column[],
): boolean =>
  columns.every(({ isRequired }, at) =>
    choice[at] === undefined ? !isRequired : choice.indexOf(choice[at]) === at,
  );

/** A row that names the columns, with nothing above it but a title. */
const findHeaderRow = ({ rows }: Table, columns: readonly Column[]) => {
  for (const [index, { cells }] of rows.slice(0, MAX_TITLE_ROWS).entries()) {
    const choice = columnsNamedBy(cells, columns);
    if (choice) return { index, choice, width: cells.length };
    if (filledWidth(cells) > 1) return undefined;
  }
  return undefined;
};

const ankiColumns = <Item extends StoredRecord>(
  { ownColumns, deckColumn }: NonNullable<Table["anki"]>,
  { columns, categoryColumn }: FileFormat<Item>,
): ColumnChoice => {
  const fields = range(columns.length + ownColumns.length).filter(
    (index) => !ownColumns.includes(index),
  );
  return columns.map((_, at) =>
    at === categoryColumn ? deckColumn : fields.shift(),
  );
};

/** Works out which column is which. It never guesses among unnamed extras. */
export const findLayout = <Item extends StoredRecord>(
  table: Table,
  format: FileFormat<Item>,
  options: LayoutOptions,
): Layout => {
  const { columns } = format;
  const isAppFile = table.exports.length > 0;
  const found =
    isAppFile || table.anki ? undefined : findHeaderRow(table, columns);
  const header = options.isHeaderIgnored ? undefined : found;
  const firstRecordRow = header ? header.index + 1 : 0;
  const sample = table.rows.slice(firstRecordRow, firstRecordRow + SAMPLE_ROWS);
  // Where commas separate, one cell more than usual is most likely a comma in
  // someone's text, which must not end up in the next column.
  const evenWidth =
    table.separator === "\t" || isAppFile
      ? Infinity
      : Math.max(2, commonest(sample.map(({ cells }) => cells.length)).value);
  const layout = (choice: ColumnChoice | undefined, width: number) => ({
    columns: choice,
    headerRow: found?.index,
    firstRecordRow,
    width,
  });

  if (options.columns) {
    return layout(options.columns, Math.max(evenWidth, header?.width ?? 0));
  }
  if (table.anki) return layout(ankiColumns(table.anki, format), Infinity);
  if (header) return layout(header.choice, header.width);

  const { columnNames = [] } = table;
  const width = Math.max(columns.length, filledWidth(columnNames));
  const wider = sample.filter(({ cells }) => filledWidth(cells) > width);
  // With a column deleted, its neighbour would slide into its place.
  const names = isAppFile ? columnNames : (sample[0]?.cells ?? []);
  if (wider.length * 2 > sample.length || lacksColumn(names, columns)) {
    return layout(undefined, Infinity);
  }
  return layout(
    columnsNamedBy(columnNames, columns) ?? range(columns.length),
    Math.min(width, evenWidth),
  );
};
