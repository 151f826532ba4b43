import type { CheckedLines, InvalidLine, Line } from "@/core/formats/types";
import type { SectionColumns } from "@/core/sections/types";
import type { Problem } from "@/utils/functions/problem";
import { abridge } from "@/utils/functions/text";
import { each, type Work } from "@/utils/functions/work";

const SHOWN_CHARACTERS = 200;

/** A line as the preview lists it, with the start of its text. */
export const toInvalidLine = (
  line: number,
  text: string,
  problem: Problem,
): InvalidLine => ({ line, text: abridge(text, SHOWN_CHARACTERS), problem });

/** Sorts lines into valid and invalid. `source` gives a line's text to show. */
export function* checkLines(
  candidates: readonly Line[],
  definition: SectionColumns,
  source: (index: number) => string,
  shapeProblem: (index: number) => Problem | undefined,
): Work<CheckedLines> {
  const check = definition.createCheck(candidates);
  const checked: CheckedLines = { lines: [], invalid: [] };
  yield* each(candidates, (candidate, index) => {
    const problem = shapeProblem(index) ?? check(candidate.cells);
    if (!problem) {
      if (!definition.isEmpty?.(candidate.cells)) checked.lines.push(candidate);
      return;
    }
    checked.invalid.push(toInvalidLine(candidate.line, source(index), problem));
  });
  return checked;
}
