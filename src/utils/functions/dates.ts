import type { Problem } from "@/utils/functions/problem";
import { createZone, type Zone } from "@/utils/functions/zone";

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

/** The device's zone, once it is no longer the one that `Date` works in. */
let zone: Zone | undefined;

/** Moves the device's clock to a new zone. Hermes keeps `Date` in that of the launch. */
export const followZone = (name: string): void => {
  zone = createZone(name);
};

const clockText = (
  year: number,
  month: number,
  day: number,
  hour: number,
  minute: number,
) => {
  // The first and last hours of one zone lie outside the calendar in another.
  if (year < FIRST_YEAR) return "0001-01-01 00:00";
  if (year > LAST_YEAR) return "9999-12-31 23:59";
  return `${pad(year, 4)}-${pad(month + 1)}-${pad(day)} ${pad(hour)}:${pad(minute)}`;
};

const readClock = (date: Date) => {
  if (!zone) {
    return clockText(
      date.getFullYear(),
      date.getMonth(),
      date.getDate(),
      date.getHours(),
      date.getMinutes(),
    );
  }
  const clock = new Date(zone.toClock(date.getTime()));
  return clockText(
    clock.getUTCFullYear(),
    clock.getUTCMonth(),
    clock.getUTCDate(),
    clock.getUTCHours(),
    clock.getUTCMinutes(),
  );
};

export const localDay = (date: Date): string => readClock(date).slice(0, 10);

export const localTime = (date: Date): string => readClock(date).slice(11);

/** An ISO instant as "yyyy-MM-dd HH:mm" on the device's clock. */
export const localDayAndTime = (instant: string): string =>
  readClock(new Date(instant));

/** The instant at which the device's clock shows this day and time. */
export const atLocalTime = (day: string, time = "00:00"): Date => {
  // Parsed as text, since the constructor turns the year 99 into 1999.
  const text = `${day}T${time.padStart(5, "0")}:00`;
  return new Date(zone ? zone.toInstant(Date.parse(`${text}Z`)) : text);
};

/** Orders ISO instants, also those past the year 9999, which start with a sign. */
export const compareInstants = (a: string, b: string): number =>
  a.length === b.length
    ? Number(a > b) - Number(a < b)
    : Date.parse(a) - Date.parse(b);
