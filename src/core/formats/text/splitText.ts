import { checkRecordCount } from "@/core/formats/sourceSizes";
import { isAppHeader, readAppHeaders } from "@/core/formats/table/appHeader";
import { isWordList } from "@/core/formats/table/choice";
import type { Row, Span, Split, Table } from "@/core/formats/table/types";
import { BYTE_ORDER_MARK } from "@/core/formats/text/exportText";
import { isDecoration, isFence } from "@/core/formats/text/markdown";
import { readPreamble } from "@/core/formats/text/preamble";
import {
  createLineReader,
  createRowReader,
  type RowReader,
} from "@/core/formats/text/rows";
import { detectSeparator } from "@/core/formats/text/separator";
import { isWholeLines, splitLines } from "@/core/formats/text/splitLines";
import type { Cells, SectionColumns } from "@/core/sections/types";
import { MAX_FILE_RECORDS } from "@/utils/constants/limits";
import { Refusal } from "@/utils/functions/problem";
import { cleanText, withLineFeeds } from "@/utils/functions/text";
import type { Work } from "@/utils/functions/work";

const ROWS_PER_STEP = 256;
const EXPORT_HEADER_LINES = 2;
const SPREADSHEET_SEPARATORS = ["\t", ";", ","];
const BACKUP_START = /^\s*\{\s*"format"\s*:\s*"pk-backup"/;

function* eachRow(
  nextRow: RowReader,
  lineCount: number,
  visit: (row: Row) => void,
): Work<void> {
  const visitSome = () => {
    let row: Row | undefined;
    for (let n = 0; n < ROWS_PER_STEP && (row = nextRow()); n++) visit(row);
    return row;
  };
  for (let row = visitSome(); row; row = visitSome()) {
    yield row.line / lineCount;
  }
}

/** Counts rows without keeping them, so that a refusal takes little memory. */
function* checkRowCount(nextRow: RowReader, lineCount: number): Work<void> {
  let records = 0;
  let headers = 0;
  yield* eachRow(nextRow, lineCount, ({ cells }) => {
    const count = isAppHeader(cells) ? ++headers : ++records;
    const together = records + headers - EXPORT_HEADER_LINES;
    checkRecordCount(Math.max(count, together));
  });
}

/** Files that were joined end to end hold a byte-order mark at each joint. */
const withoutJoints = (text: string): string =>
  text.includes(BYTE_ORDER_MARK)
    ? text.replace(/(^|\n)\ufeff(?="?#!)/g, "$1")
    : text;

/** The number of the line on which `offset` stands. */
const lineAt = (text: string, offset: number): number => {
  let line = 1;
  for (let at = 0; (at = text.indexOf("\n", at) + 1) > 0 && at <= offset;)
    line++;
  return line;
};

/** Splits a file's text into rows, by `chosen` if given, or refuses the file. */
export function* splitText(
  fileText: string,
  definition: SectionColumns,
  chosen?: Split,
): Work<Table> {
  if (BACKUP_START.test(fileText.slice(0, 100))) {
    throw new Refusal({ code: "isBackup" });
  }
  const text = withoutJoints(withLineFeeds(fileText));
  const { body, anki, separator: declared } = readPreamble(text);
  const split =
    chosen ?? declared ?? detectSeparator(body, isWordList(definition));
  const separator = !split || isWholeLines(split) ? "\n" : split;
  const hasColumns = [declared, ...SPREADSHEET_SEPARATORS].includes(separator);
  const readRows = (onSpan?: (span: Span) => void) =>
    hasColumns
      ? createRowReader(body, separator, onSpan)
      : createLineReader(body);
  const lineCount = lineAt(body, body.length);
  if (lineCount > MAX_FILE_RECORDS) yield* checkRowCount(readRows(), lineCount);

  const rows: Row[] = [];
  const headerRows: Cells[] = [];
  const spans: Span[] = [];
  // In a note, a rule may open front matter.
  const isSkipped = isWordList(definition) ? isDecoration : isFence;
  const lastHeaderLine = lineAt(body, body.lastIndexOf("#!"));
  const nextRow = readRows((span) => spans.push(span));
  yield* eachRow(nextRow, lineCount, (row) => {
    const { line, cells } = row;
    if (line <= lastHeaderLine && isAppHeader(cells)) headerRows.push(cells);
    else if (cells.length > 1 || !isSkipped(cells[0] as string)) {
      rows.push(row);
    }
  });
  const { name, columns } = definition;
  return {
    ...readAppHeaders(headerRows, name, columns[0]?.name ?? ""),
    ...(split && !hasColumns ? yield* splitLines(rows, split) : { rows }),
    split,
    needsSplit: !split,
    category: anki?.deck,
    syntax: { separator, anki, spans, isClean: cleanText(body) === body },
  };
}
