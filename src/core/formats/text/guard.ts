import { MONTHS } from "@/utils/constants/months";

// Exported files depend on this test: a cell that it guards today must be
// unguarded by every later version.
const MAY_NEED_GUARD = /^['\s=+\-@#tfv]|[0-9０-９]/i;
/** The pattern of a cell that is sure to need no guard, escape or quotes. */
export const PLAIN_CELL = String.raw`(?![\s"'=+@#-]|[Tt][Rr][Uu]|[Ff][Aa][Ll]|[Vv][Ee][Rr])[^\t\n\\0-9０-９]*`;
const FORMULA_OR_HEADER = /^([=+\-@]|#!)/;
const TRUTH_VALUE = /^(true|false|verdadero|falso)$/i;
const SHORT_INTEGER = /^'*(0|[1-9]\d{0,10})$/;
const DIGIT = /[0-9０-９]/;
const NUMBER_PARTS = /[0-9０-９\s.,:/%()+\-'$€£¥年月日]+/;
const WEEKDAY =
  /^(mon|tue|wed|thu|fri|sat|sun|(mon|tues|wednes|thurs|fri|satur|sun)day)$/;
const AFTER_DIGITS = /^(e|t|z|a|p|m|am|pm|de)$/;

const isDateWord = (word: string) => MONTHS.has(word) || WEEKDAY.test(word);

const looksLikeNumberOrDate = (text: string): boolean =>
  DIGIT.test(text) &&
  text
    .toLowerCase()
    .split(NUMBER_PARTS)
    .every(
      (word, index) =>
        word === "" ||
        isDateWord(word) ||
        (index > 0 && AFTER_DIGITS.test(word)),
    );

/** Whether a spreadsheet would run or retype a cell, or it reads as a header. */
export const needsGuard = (cell: string): boolean => {
  if (!MAY_NEED_GUARD.test(cell) || SHORT_INTEGER.test(cell)) return false;
  const text = cell.replace(/^['\s]+/, "").trimEnd();
  return (
    FORMULA_OR_HEADER.test(text) ||
    TRUTH_VALUE.test(text) ||
    looksLikeNumberOrDate(text)
  );
};

export const guard = (cell: string): string =>
  needsGuard(cell) ? `'${cell}` : cell;

export const unguard = (cell: string): string =>
  cell[0] === "'" && needsGuard(cell) ? cell.slice(1) : cell;

/** Which of a line's cells are guarded, as a bit for each. */
export const toGuardBits = (areGuarded: readonly boolean[]): number =>
  areGuarded.reduce(
    (bits, isGuarded, at) => bits | (Number(isGuarded) << at),
    0,
  );
