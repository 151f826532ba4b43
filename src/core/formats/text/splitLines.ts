import { NEARLY_ALL, shareOf } from "@/core/formats/table/shares";
import type { Row, Split, Table } from "@/core/formats/table/types";
import {
  isDecoration,
  isHeading,
  isQuotation,
  splitAtBars,
} from "@/core/formats/text/markdown";
import { pairLines } from "@/core/formats/text/pairs";
import { unquote } from "@/core/formats/text/rows";
import { createTypedSplitter } from "@/core/formats/text/typedSeparators";
import { each, mapEach, type Work } from "@/utils/functions/work";

const SAMPLE_LINES = 1000;
/** Before a separator, a number or a dash is the key itself. */
export const BULLET_OR_NUMBER =
  /^(?:[-*+–—]\s+(?:\[[ x]\] )?|[•·◦▪‣●○・]\s*|\(?\d{1,7}(?:[.)、．](?!\d)|-\s)\s*)(?!\s|[-–—=:]\s)/;
const EMPHASIS = /^(\*\*|__|[*_`])(.+?)\1/;

/** What may stand round the key in each line of a list, outermost first. */
const UNMARKERS = [
  (line: string) => line.replace(BULLET_OR_NUMBER, "") || line,
  (line: string) => line.replace(EMPHASIS, "$2"),
];

/** Whether a split takes each line whole. */
export const isWholeLines = (split: Split | undefined): boolean =>
  split === "words" || split === "pairs";

const textOf = ({ cells }: Row) => unquote((cells[0] as string).trim());

/** The first lines that may be entries. */
export const sampleLines = (lines: readonly Row[]): string[] =>
  lines
    .slice(0, SAMPLE_LINES)
    .map(textOf)
    .filter((it) => !isDecoration(it) && !isHeading(it) && !isQuotation(it));

/** Drops the marks that nearly every one of `entries` has. */
const createUnmarker = (entries: readonly string[]) =>
  UNMARKERS.reduce(
    (outer, unmark) =>
      shareOf(entries.map(outer), (line) => unmark(line) !== line) >= NEARLY_ALL
        ? (line) => unmark(outer(line))
        : outer,
    (line: string) => line,
  );

/** Words alone, or each with the meaning that stands under it. */
function* takeWholeLines(lines: readonly Row[], split: Split): Work<Row[]> {
  const whole = yield* mapEach(lines, (row) => ({
    ...row,
    cells: [textOf(row)],
  }));
  const rows = split === "pairs" ? yield* pairLines(whole) : whole;
  const unmark = createUnmarker(sampleLines(rows));
  yield* each(rows, ({ cells }) => (cells[0] = unmark(cells[0] as string)));
  return rows;
}

function* splitAtTyped(lines: readonly Row[], separator: string): Work<Row[]> {
  const sample = sampleLines(lines);
  const toCells = createTypedSplitter(separator, sample);
  const unmark = createUnmarker(sample.filter((it) => toCells(it).length > 1));
  const rows: Row[] = [];
  yield* each(lines, (row) => {
    const text = textOf(row);
    const above = rows[rows.length - 1]?.cells;
    if (above?.length === 2 && isQuotation(text)) {
      above[1] += `\n${text.slice(2)}`;
    } else {
      const cells = isHeading(text) ? [text] : toCells(unmark(text));
      rows.push({ line: row.line, cells });
    }
  });
  return rows;
}

/** Splits a list that someone typed. Each of `lines` has one cell. */
export function* splitLines(
  lines: readonly Row[],
  split: Split,
): Work<Pick<Table, "rows" | "headerLine">> {
  if (split === "|") return yield* splitAtBars(lines, sampleLines(lines));
  const toRows = isWholeLines(split) ? takeWholeLines : splitAtTyped;
  return { rows: yield* toRows(lines, split) };
}
