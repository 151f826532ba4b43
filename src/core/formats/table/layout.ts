import range from "lodash/range";
import { ankiColumns, ankiNames } from "@/core/formats/table/ankiColumns";
import { isWordList } from "@/core/formats/table/choice";
import {
  columnsNamedBy,
  lacksColumn,
} from "@/core/formats/table/sectionColumns";
import { shareOf, usualLength } from "@/core/formats/table/shares";
import { surveyColumns } from "@/core/formats/table/survey";
import { findTop, isOwnFile } from "@/core/formats/table/top";
import type {
  FileColumn,
  Layout,
  Row,
  Table,
  TableOptions,
} from "@/core/formats/table/types";
import {
  holdsCategories,
  proposeColumns,
} from "@/core/formats/table/wordListColumns";
import { filledWidth, MAX_CELLS } from "@/core/formats/text/rows";
import type { Cells, SectionColumns } from "@/core/sections/types";
import { each, finish, type Work } from "@/utils/functions/work";

const SAMPLE_ROWS = 1000;

/** What is known of a table before its columns are chosen. */
type Findings = {
  table: Table;
  header: Cells | undefined;
  records: readonly Row[];
  sample: readonly Row[];
  fileColumns: readonly FileColumn[];
  /** The most cells that a row can have and still be trusted. */
  widest: number;
};

type Proposal = Pick<Layout, "columns" | "width">;

const inOrder = (start: number, count: number) =>
  range(start, start + count).map((index) => [index]);

const areMostlyWider = (rows: readonly Row[], width: number) =>
  shareOf(rows, ({ cells }) => filledWidth(cells) > width) > 0.5;

/** Someone's word list: key, value and category, unless its columns say more. */
const proposeForList = (findings: Findings): Proposal => {
  const { table, header, records, sample, fileColumns, widest } = findings;
  const propose = (width: number) => ({
    columns: proposeColumns(
      fileColumns.filter(({ index }) => index < width),
      records.length,
    ),
    width,
  });
  if (header || table.syntax?.anki) return propose(widest);

  const filled = fileColumns.map(({ index }) => index);
  const start = filled.length > 1 ? (filled[0] as number) : 0;
  // In a text file, an empty second column is a value that was left empty.
  const [key = 0, value = key + 1, third = value + 1] = table.syntax
    ? [start]
    : filled;
  if (areMostlyWider(sample, third + 1)) return propose(widest);
  const isGrid = !table.syntax || usualLength(sample) > third + 1;
  const width = isGrid ? widest : Math.min(third + 1, widest);
  const category = fileColumns.find(({ index }) => index === third);
  if (category && third < width && !holdsCategories(category, records.length)) {
    return propose(width);
  }
  const extras = filled.filter((index) => index > third && index < width);
  return { columns: [[key], [value, ...extras], [third]], width };
};

/** A section's own columns. It never guesses among unnamed extras. */
const proposeForSection = (
  { table, header, sample, fileColumns, widest }: Findings,
  definition: SectionColumns,
): Proposal => {
  const { syntax, columnNames = [] } = table;
  if (syntax?.anki) {
    return { columns: ankiColumns(syntax.anki, definition), width: widest };
  }
  const named = columnsNamedBy(header ?? columnNames, definition);
  if (header && named) {
    return { columns: named, width: syntax ? header.length : widest };
  }
  const { columns } = definition;
  const hasMargin =
    columns[0]?.isRequired && !isOwnFile(table) && fileColumns.length > 1;
  const start = (hasMargin && fileColumns[0]?.index) || 0;
  const width = Math.max(start + columns.length, filledWidth(columnNames));
  // With a column deleted, its neighbour would slide into its place.
  const names = isOwnFile(table) ? columnNames : (header ?? sample[0]?.cells);
  return areMostlyWider(sample, width) || lacksColumn(names ?? [], definition)
    ? { columns: undefined, width: widest }
    : {
        columns: named ?? inOrder(start, columns.length),
        width: Math.min(width, widest),
      };
};

const propose = (findings: Findings, definition: SectionColumns): Proposal => {
  const { table, widest } = findings;
  if (table.needsSplit) return { columns: undefined, width: widest };
  return isWordList(definition) && !isOwnFile(table) && table.rows.length > 0
    ? proposeForList(findings)
    : proposeForSection(findings, definition);
};

const widestOf = (table: Table, header: Cells, sample: readonly Row[]) => {
  if (!table.syntax) return Infinity;
  // Where commas separate, one cell more than usual is most likely a comma in
  // someone's text, which must not end up in the next column.
  const isCsv = /^[;,]$/.test(table.syntax.separator) && !isOwnFile(table);
  const usual = isCsv
    ? Math.max(2, header.length, usualLength(sample))
    : Infinity;
  return Math.min(usual, MAX_CELLS);
};

/** Lists that were pasted together repeat their header. */
function* withoutCopies(rows: readonly Row[], header: Cells): Work<Row[]> {
  const names = header.slice(0, filledWidth(header));
  const kept: Row[] = [];
  yield* each(rows, (row) => {
    const isCopy =
      row.cells[0] === header[0] &&
      names.every((name, at) => name === row.cells[at]) &&
      filledWidth(row.cells) === names.length;
    if (!isCopy) kept.push(row);
  });
  return kept;
}

/** Works out which rows are records, and which column is which. */
export function* layOut(
  table: Table,
  definition: SectionColumns,
  options: TableOptions,
): Work<Layout> {
  const top = findTop(table, definition, options.isHeaderIgnored);
  const rows = table.rows.slice(top.title.length);
  const header = top.hasHeader ? rows[0]?.cells : undefined;
  const records = header ? yield* withoutCopies(rows, header) : rows;
  const sample = records.slice(0, SAMPLE_ROWS);
  const widest = widestOf(table, header ?? [], sample);
  const anki = table.syntax?.anki;
  const names = anki ? ankiNames(anki, sample) : (header ?? table.columnNames);
  const fileColumns = (yield* surveyColumns(records, names ?? [])).filter(
    ({ index }) => index < widest,
  );
  const findings = { table, header, records, sample, fileColumns, widest };
  const proposal = options.columns
    ? { columns: options.columns, width: widest }
    : propose(findings, definition);
  return { ...top, ...proposal, records, fileColumns };
}

/** `layOut`, without pausing. */
export const findLayout = (
  table: Table,
  definition: SectionColumns,
  options: TableOptions,
): Layout => finish(layOut(table, definition, options));
