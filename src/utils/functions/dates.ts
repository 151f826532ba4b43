import type { Problem } from "@/utils/functions/problem";

const FIRST_YEAR = 1;
const LAST_YEAR = 9999;

const DAY = /^(\d{4})-(\d\d)-(\d\d)$/;
const TIME = /^(\d\d?):(\d\d)$/;

const pad = (value: number, width = 2) => String(value).padStart(width, "0");

const daysInMonth = (year: number, month: number): number => {
  const isLeap = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  if (month === 2) return isLeap ? 29 : 28;
  return [4, 6, 9, 11].includes(month) ? 30 : 31;
};

/** "yyyy-MM-dd", or nothing if the calendar has no such day. */
export const toDay = (
  year: number,
  month: number,
  day: number,
): string | undefined =>
  year >= FIRST_YEAR &&
  year <= LAST_YEAR &&
  month >= 1 &&
  month <= 12 &&
  day >= 1 &&
  day <= daysInMonth(year, month)
    ? `${pad(year, 4)}-${pad(month)}-${pad(day)}`
    : undefined;

/** "HH:mm", or nothing if the clock has no such time. */
export const toTime = (hour: number, minute: number): string | undefined =>
  hour < 24 && minute < 60 ? `${pad(hour)}:${pad(minute)}` : undefined;

export const checkDay = (text: string): Problem | undefined => {
  const [, year, month, day] = (DAY.exec(text) ?? []).map(Number);
  return toDay(year ?? 0, month ?? 0, day ?? 0)
    ? undefined
    : { code: "badDate", text };
};

export const checkTime = (text: string): Problem | undefined => {
  const [, hour, minute] = (TIME.exec(text) ?? []).map(Number);
  return toTime(hour ?? NaN, minute ?? NaN)
    ? undefined
    : { code: "badTime", text };
};

export const localDay = (date: Date): string =>
  `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;

export const localTime = (date: Date): string =>
  `${pad(date.getHours())}:${pad(date.getMinutes())}`;

/** An ISO instant as "yyyy-MM-dd HH:mm" on the device's clock. */
export const localDayAndTime = (instant: string): string => {
  const date = new Date(instant);
  return `${localDay(date)} ${localTime(date)}`;
};

/** The instant at which the device's clock shows this day and time. */
export const atLocalTime = (day: string, time = "00:00"): Date =>
  // Parsed as text, since the constructor turns the year 99 into 1999.
  new Date(`${day}T${time.padStart(5, "0")}:00`);

/** Orders ISO instants, also those past the year 9999, which start with a sign. */
export const compareInstants = (a: string, b: string): number =>
  a.length === b.length
    ? Number(a > b) - Number(a < b)
    : Date.parse(a) - Date.parse(b);
