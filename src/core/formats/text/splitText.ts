import { isAppHeader, readAppHeaders } from "@/core/formats/table/appHeader";
import type { Table } from "@/core/formats/table/types";
import { BYTE_ORDER_MARK } from "@/core/formats/text/exportText";
import { readPreamble } from "@/core/formats/text/preamble";
import { createRowReader } from "@/core/formats/text/rows";
import { detectSeparator } from "@/core/formats/text/separator";
import type { Line } from "@/core/formats/types";
import type { Cells, SectionColumns } from "@/core/sections/types";
import { MAX_FILE_RECORDS } from "@/utils/constants/limits";
import { Refusal } from "@/utils/functions/problem";
import { cleanText, withLineFeeds } from "@/utils/functions/text";
import type { Work } from "@/utils/functions/work";

const ROWS_PER_STEP = 256;
const BACKUP_START = /^\s*\{\s*"format"\s*:\s*"pk-backup"/;

/** Visits each row that is not blank. */
function* eachRow(
  text: string,
  separator: string,
  lineCount: number,
  visit: (row: Line) => void,
): Work<void> {
  const nextRow = createRowReader(text, separator);
  const visitSome = () => {
    let row: Line | undefined;
    for (let n = 0; n < ROWS_PER_STEP && (row = nextRow()); n++) visit(row);
    return row;
  };
  for (let row = visitSome(); row; row = visitSome()) {
    yield row.line / lineCount;
  }
}

/** Files that were joined end to end hold a byte-order mark at each joint. */
const withoutJoints = (text: string): string =>
  text.includes(BYTE_ORDER_MARK)
    ? text.replace(/(^|\n)\ufeff(?="?#!)/g, "$1")
    : text;

const countLines = (text: string): number => {
  let count = 1;
  for (let at = 0; (at = text.indexOf("\n", at) + 1) > 0;) count++;
  return count;
};

/** Splits a file's text into rows, or refuses the file. */
export function* splitText(
  fileText: string,
  { name, columns }: SectionColumns,
): Work<Table> {
  if (BACKUP_START.test(fileText.slice(0, 100))) {
    throw new Refusal({ code: "isBackup" });
  }
  const text = withoutJoints(withLineFeeds(fileText));
  const { body, anki, ...preamble } = readPreamble(text);
  const separator = preamble.separator ?? detectSeparator(body);
  const lineCount = countLines(body);

  if (lineCount > MAX_FILE_RECORDS) {
    // Counted without being kept, so that the refusal takes little memory.
    let count = 0;
    yield* eachRow(body, separator, lineCount, ({ cells }) => {
      if (!isAppHeader(cells) && ++count > MAX_FILE_RECORDS) {
        throw new Refusal({ code: "tooManyRecords", limit: MAX_FILE_RECORDS });
      }
    });
  }

  const rows: Line[] = [];
  const headerRows: Cells[] = [];
  yield* eachRow(body, separator, lineCount, (row) => {
    if (isAppHeader(row.cells)) headerRows.push(row.cells);
    else rows.push(row);
  });
  return {
    ...readAppHeaders(headerRows, name, columns[0]?.name ?? ""),
    rows,
    category: anki?.deck,
    syntax: { separator, anki, isClean: cleanText(body) === body },
  };
}
