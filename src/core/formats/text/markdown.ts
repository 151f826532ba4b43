import { shareOf } from "@/core/formats/table/shares";
import type { Row, Table } from "@/core/formats/table/types";
import { splitCells, unquote } from "@/core/formats/text/rows";
import { each, type Work } from "@/utils/functions/work";

const FENCE = /^\s*(?:```|~~~)[`~]*[a-z]*\s*$/i;
const RULE = /^\s*[-=*_][-=*_+]{2,}\s*$/;
const HEADING = /^#{1,6} +[^-–—=:→ ]/;
const RULE_CELL = /^:?[-–—]+:?$/;
const BOLD_CELL = /^\*\*([^*]+)\*\*$/;
/** Stands for `\|` while a row is split. No file that is read holds it. */
const ESCAPED_BAR = "\0";

export const isFence = (line: string): boolean => FENCE.test(line);

/** Whether a line is a code fence or a rule across the page. */
export const isDecoration = (line: string): boolean =>
  isFence(line) || RULE.test(line);

export const isHeading = (line: string): boolean => HEADING.test(line);

export const isQuotation = (line: string): boolean => /^> [^-–—=]/.test(line);

const readCell = (cell: string) =>
  unquote(cell.trim())
    .replace(BOLD_CELL, "$1")
    .replace(/<br ?\/?>/gi, "\n")
    .replaceAll(ESCAPED_BAR, "|");

/** Splits lines at `|`. A rule row marks the row above it as a header. */
export function* splitAtBars(
  lines: readonly Row[],
  sample: readonly string[],
): Work<Pick<Table, "rows" | "headerLine">> {
  const barred = sample.filter((line) => line.includes("|"));
  const isFramed = shareOf(barred, (line) => line[0] === "|") > 0.5;
  const toCells = (text: string) => {
    const marked = text.replaceAll("\\|", ESCAPED_BAR);
    const hasFrame = isFramed || (text[0] === "|" && text.endsWith("|"));
    const inner = hasFrame ? marked.replace(/^\||\|$/g, "") : marked;
    return splitCells(inner, "|").map(readCell);
  };

  const rows: Row[] = [];
  let headerLine: number | undefined;
  let tableStart = 0;
  let tableEnd = -1;
  yield* each(lines, ({ line, cells: whole }) => {
    const text = (whole[0] as string).trim();
    if (!text.includes("|")) return void rows.push({ line, cells: [text] });
    if (line > tableEnd + 1) tableStart = line;
    tableEnd = line;
    const cells = toCells(text);
    if (cells.some((cell) => cell !== "" && !RULE_CELL.test(cell))) {
      rows.push({ line, cells });
    } else if (line === tableStart + 1 && cells.some(Boolean)) {
      headerLine ??= tableStart;
      // The header of a later table is no entry either.
      const above = rows[rows.length - 1];
      if (headerLine < tableStart && above?.line === tableStart) rows.pop();
    }
  });
  return { rows, headerLine };
}
