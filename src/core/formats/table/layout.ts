import range from "lodash/range";
import type {
  ColumnChoice,
  Layout,
  Table,
  TableOptions,
} from "@/core/formats/table/types";
import type { AnkiSettings } from "@/core/formats/text/preamble";
import { filledWidth } from "@/core/formats/text/rows";
import { commonest } from "@/core/formats/text/separator";
import { fold } from "@/core/search/fold";
import type { Cells, Column, SectionColumns } from "@/core/sections/types";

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

const ankiColumns = (
  { ownColumns, deckColumn }: AnkiSettings,
  { columns, categoryColumn }: SectionColumns,
): ColumnChoice => {
  const fields = range(columns.length + ownColumns.length).filter(
    (index) => !ownColumns.includes(index),
  );
  return columns.map((_, at) =>
    at === categoryColumn ? deckColumn : fields.shift(),
  );
};

/** Works out which column is which. It never guesses among unnamed extras. */
export const findLayout = (
  table: Table,
  definition: SectionColumns,
  options: TableOptions,
): Layout => {
  const { columns } = definition;
  const { anki, separator = "\t" } = table.syntax ?? {};
  const isAppFile = table.exports.length > 0;
  const found = isAppFile || anki ? undefined : findHeaderRow(table, columns);
  const header = options.isHeaderIgnored ? undefined : found;
  const firstRecordRow = header ? header.index + 1 : 0;
  const sample = table.rows.slice(firstRecordRow, firstRecordRow + SAMPLE_ROWS);
  // Where commas separate, one cell more than usual is most likely a comma in
  // someone's text, which must not end up in the next column.
  const evenWidth =
    separator === "\t" || isAppFile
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
  if (anki) return layout(ankiColumns(anki, definition), Infinity);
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
