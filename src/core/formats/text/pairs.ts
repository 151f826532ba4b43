import { shareOf } from "@/core/formats/table/shares";
import type { Row } from "@/core/formats/table/types";
import { isHeading } from "@/core/formats/text/markdown";
import { each, type Work } from "@/utils/functions/work";

const SAMPLE_LINES = 1000;

const followsBlank = (lines: readonly Row[], at: number) =>
  (lines[at] as Row).line - 1 !== lines[at - 1]?.line;

/** The number of lines in each of the first paragraphs. */
const paragraphSizes = (lines: readonly Row[]): number[] => {
  const starts = lines
    .slice(0, SAMPLE_LINES)
    .flatMap((_, at) => (followsBlank(lines, at) ? [at] : []));
  const end = Math.min(lines.length, SAMPLE_LINES);
  return starts.map((start, at) => (starts[at + 1] ?? end) - start);
};

/**
 * Joins each word with the meaning under it. A blank line starts a new entry,
 * so that one missing meaning does not turn all later ones into keys.
 */
export function* pairLines(lines: readonly Row[]): Work<Row[]> {
  const sizes = paragraphSizes(lines);
  const isDoubleSpaced = shareOf(sizes, (size) => size === 1) > 0.75;
  const hasLongMeanings =
    sizes.length > 1 &&
    sizes.includes(3) &&
    shareOf(sizes, (size) => size <= 4) > 0.5;
  const rows: Row[] = [];
  yield* each(lines, ({ line, cells }, at) => {
    const text = cells[0] as string;
    const open = rows[rows.length - 1]?.cells;
    const isNewParagraph = !isDoubleSpaced && followsBlank(lines, at);
    const isFull = open?.[1] && (isDoubleSpaced || !hasLongMeanings);
    if (isHeading(text)) rows.push({ line, cells });
    else if (open?.length !== 2 || isNewParagraph || isFull) {
      rows.push({ line, cells: [text, ""] });
    } else open[1] += open[1] ? `\n${text}` : text;
  });
  return rows;
}
