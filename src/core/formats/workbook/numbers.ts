import memoize from "lodash/memoize";
import {
  format,
  getFormatDateInfo,
  getFormatFromId,
  isValidFormat,
  parseDate,
} from "numfmt";
import type { CellStyle } from "@/core/formats/workbook/styles";

type NumberFormat = CellStyle["numberFormat"];

export type DateRules = {
  isFrom1904: boolean;
  /** Whether a date is wanted in full, however its cell shortens it. */
  isExact: boolean;
};

export type ShowNumber = ReturnType<typeof createNumberDisplay>;

const ISO_DAY = "yyyy-mm-dd";
/** Excel's own limit. */
const LONGEST_PATTERN = 255;
/** Room for all 15 digits that a cell keeps, so that an ISBN stays whole. */
const GENERAL_WIDTH = 16;

/** Gives a function that shows a stored number or date as its cell does. */
export const createNumberDisplay = ({ isFrom1904, isExact }: DateRules) => {
  const patternOf = memoize((numberFormat: NumberFormat): string => {
    // The built-in short date follows the computer's region, unknown here.
    const pattern =
      typeof numberFormat === "string"
        ? numberFormat
        : getFormatFromId(numberFormat).replace("m/d/yyyy", ISO_DAY);
    if (pattern.length > LONGEST_PATTERN || !isValidFormat(pattern)) {
      return "General";
    }
    const { day, hours } = getFormatDateInfo(pattern);
    if (!isExact || !day) return pattern;
    return hours ? `${ISO_DAY} hh:mm` : ISO_DAY;
  });

  return (stored: string, numberFormat: NumberFormat = 0): string => {
    const pattern = patternOf(numberFormat);
    if (pattern === "General" && /^\d+$/.test(stored)) return stored;
    const number = Number(stored);
    if (Number.isFinite(number)) {
      return format(pattern, number, {
        epoch1904: isFrom1904,
        generalWidth: GENERAL_WIDTH,
      });
    }
    // A workbook saved as "Strict" stores its dates as ISO text.
    const date = parseDate(stored.slice(0, 19).replace("T", " "));
    return date && pattern !== "General" ? format(pattern, date.value) : stored;
  };
};
