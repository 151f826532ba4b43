import { MAX_FILE_RECORDS } from "@/utils/constants/limits";
import { Refusal } from "@/utils/functions/problem";
import type { StoredRecord } from "@/utils/functions/records/types";
import { cleanText, withLineFeeds } from "@/utils/functions/text";
import {
  type AppHeaders,
  isAppHeader,
  readAppHeaders,
} from "@/utils/functions/textFile/appHeader";
import {
  type AnkiSettings,
  readPreamble,
} from "@/utils/functions/textFile/preamble";
import { createRowReader } from "@/utils/functions/textFile/rows";
import { detectSeparator } from "@/utils/functions/textFile/separator";
import type { Cells, FileFormat, Line } from "@/utils/functions/textFile/types";
import { BYTE_ORDER_MARK } from "@/utils/functions/textFile/write";
import { stage, type Work } from "@/utils/functions/work";

/** A file split into rows and cells, before any column has a meaning. */
export type Table = AppHeaders & {
  rows: Line[];
  separator: string;
  anki: AnkiSettings | undefined;
  /** Whether the whole text is as it would be stored, so no cell needs cleaning. */
  isClean: boolean;
};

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
export function* readTable<Item extends StoredRecord>(
  fileText: string,
  { rules, columns }: FileFormat<Item>,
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
    const countRecords = eachRow(body, separator, lineCount, ({ cells }) => {
      if (!isAppHeader(cells) && ++count > MAX_FILE_RECORDS) {
        throw new Refusal({ code: "tooManyRecords", limit: MAX_FILE_RECORDS });
      }
    });
    yield* stage(0, 0, countRecords);
  }

  const rows: Line[] = [];
  const headerRows: Cells[] = [];
  yield* eachRow(body, separator, lineCount, (row) => {
    if (isAppHeader(row.cells)) headerRows.push(row.cells);
    else rows.push(row);
  });
  return {
    ...readAppHeaders(headerRows, rules.name, columns[0]?.name ?? ""),
    rows,
    separator,
    anki,
    isClean: cleanText(body) === body,
  };
}
