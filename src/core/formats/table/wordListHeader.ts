import { languageOf, recognise } from "@/core/formats/table/columnNames";
import { shareOf } from "@/core/formats/table/shares";
import { isNumber } from "@/core/formats/table/survey";
import type { Row } from "@/core/formats/table/types";
import { isBlank } from "@/core/formats/text/rows";
import type { Cells } from "@/core/sections/types";

const SAMPLE_ROWS = 20;

/** Whether cells mostly name languages, as Google Translate's first two do. */
export const areLanguages = (cells: Cells): boolean =>
  shareOf(cells.slice(0, SAMPLE_ROWS), (cell) => !!languageOf(cell)) > 0.5;

const firstCellsOf = (rows: readonly Row[], column: number) =>
  rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells[column] ?? "");

/** "Unit 1" above "Unit 2" is a category, and no column's name. */
const isLikeThoseBelow = (cell: string, below: Cells): boolean =>
  /\d/.test(cell) &&
  shareOf(below, (other) => recognise(other) !== recognise(cell)) < 0.5;

const hasTwoNames = (cells: Cells, below: readonly Row[]): boolean => {
  const isLoneTranslation = below.length === 0 && cells.length === 4;
  const meanings = cells.map((cell, at) => {
    const kind = recognise(cell)?.kind;
    if (kind)
      return isLikeThoseBelow(cell, firstCellsOf(below, at)) ? undefined : kind;
    if (isBlank(cell) || isLoneTranslation) return undefined;
    const code = languageOf(cell);
    return code && !areLanguages(firstCellsOf(below, at))
      ? `:${code}`
      : undefined;
  });
  // "word, palabra" and "Deutsch, German" are entries.
  const isTranslated =
    meanings[0] !== undefined &&
    meanings[0] === meanings[1] &&
    !cells.slice(0, 2).some((cell) => /[\s\d_]/.test(cell.trim()));
  return meanings.filter(Boolean).length > (isTranslated ? 2 : 1);
};

const hasTextAboveNumbers = (cells: Cells, below: readonly Row[]): boolean =>
  below.length > 1 &&
  cells.some(
    (cell, at) =>
      /^\D*$|\p{L}{2}/u.test(cell) &&
      !isBlank(cell) &&
      shareOf(firstCellsOf(below, at), isNumber) > 0.5 &&
      below.every((row) => !row.cells[at] || isNumber(row.cells[at])),
  );

/** Whether the first row of someone's word list names its columns. */
export const isWordListHeader = (
  cells: Cells,
  below: readonly Row[],
): boolean => hasTwoNames(cells, below) || hasTextAboveNumbers(cells, below);
