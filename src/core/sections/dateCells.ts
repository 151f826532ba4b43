import { MONTHS } from "@/utils/constants/months";
import { toDay, toTime } from "@/utils/functions/dates";
import type { Problem } from "@/utils/functions/problem";
import { abridge } from "@/utils/functions/text";

type Order = "dayFirst" | "monthFirst" | undefined;

const YEAR_FIRST = /^(\d{4})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)[.日]?$/;
const DOTTED = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4})$/;
const SLASHED = /^(\d\d?)[/-](\d\d?)[/-](\d{4})$/;
const SHORT_YEAR = /^\d\d?[/.-]\w{1,3}[/.-]\d\d$/;
const DAY_THEN_NAME =
  /^(\d\d?)(?:st|nd|rd|th|\.)?[ -](?:de )?([^\d\s.,-]+)\.?,?[ -](?:de )?(\d{4})$/;
const NAME_THEN_DAY = /^([^\d\s.,]+)\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/;
const CLOCK =
  /(?:,? |t)(\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?(?:([ap])\.? ?m\.?)?(z|[+-]\d\d:?\d\d)?$/;
const ZONE = /^(z|[+-](0\d|1[0-4]):?[0-5]\d)$/;
const LONGEST_DATE = 60;

const splitClock = (cell: string) => {
  const text = cell.slice(0, LONGEST_DATE).toLowerCase().replace(/\s+/g, " ");
  const clock = CLOCK.exec(text);
  return { date: clock ? text.slice(0, clock.index) : text, clock };
};

/** The order of "1/2/2020", if the file's other slashed dates agree on one. */
const findOrder = (cells: readonly string[]): Order => {
  let [isDayFirst, isMonthFirst] = [false, false];
  for (const cell of cells) {
    if (cell[4] === "-") continue;
    const [, first, second] = SLASHED.exec(splitClock(cell).date) ?? [];
    isDayFirst ||= Number(first) > 12 && Number(second) <= 12;
    isMonthFirst ||= Number(second) > 12 && Number(first) <= 12;
  }
  if (isDayFirst === isMonthFirst) return undefined;
  return isDayFirst ? "dayFirst" : "monthFirst";
};

const readDay = (date: string, order: Order): string | Problem["code"] => {
  const day = (year?: string, month?: string | number, ofMonth?: string) =>
    toDay(Number(year), Number(month), Number(ofMonth)) ?? "badDate";
  let parts = YEAR_FIRST.exec(date);
  if (parts) return day(parts[1], parts[2], parts[3]);
  if ((parts = DOTTED.exec(date))) return day(parts[3], parts[2], parts[1]);
  if ((parts = DAY_THEN_NAME.exec(date))) {
    return day(parts[3], MONTHS.get(parts[2] ?? ""), parts[1]);
  }
  if ((parts = NAME_THEN_DAY.exec(date))) {
    return day(parts[3], MONTHS.get(parts[1] ?? ""), parts[2]);
  }
  if (!(parts = SLASHED.exec(date))) {
    return SHORT_YEAR.test(date) ? "shortYear" : "badDate";
  }
  const dayFirst = day(parts[3], parts[2], parts[1]);
  const monthFirst = day(parts[3], parts[1], parts[2]);
  if (monthFirst === "badDate" || monthFirst === dayFirst) return dayFirst;
  if (dayFirst === "badDate") return monthFirst;
  return order ? { dayFirst, monthFirst }[order] : "ambiguousDate";
};

/** The hour of a 24-hour clock, or NaN where "am" or "pm" contradicts it. */
const readHour = (hour: number, half: string | undefined): number => {
  if (half === "a") return hour > 12 ? NaN : hour % 12;
  if (half === "p" && hour < 12) return hour === 0 ? NaN : hour + 12;
  return hour;
};

export type DateCell = {
  day: string;
  time: string | undefined;
  /** "Z" or an offset, where the cell names one. */
  zone: string | undefined;
};

/**
 * Returns a reader for one file's dates, as people type them and spreadsheets
 * rewrite them. It reports an ambiguous date rather than guess.
 */
export const createDateReader = (cells: readonly string[]) => {
  const order = findOrder(cells);
  return (cell: string): DateCell | Problem => {
    const { date, clock } = splitClock(cell);
    const day = readDay(date, order);
    const text = abridge(cell, LONGEST_DATE);
    if (!/^\d/.test(day)) return { code: day as Problem["code"], text };
    if (!clock) return { day, time: undefined, zone: undefined };
    const [, hours, minutes, seconds, half, zone] = clock;
    const time = toTime(readHour(Number(hours), half), Number(minutes));
    if (!time || Number(seconds) > 59 || (zone && !ZONE.test(zone)))
      return { code: "badTime", text };
    return {
      day,
      time,
      zone: zone?.toUpperCase().replace(/(\d\d)(\d\d)/, "$1:$2"),
    };
  };
};
