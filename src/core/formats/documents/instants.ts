import { toDay, toTime } from "@/utils/functions/dates";

const WRITTEN =
  /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:(?:T|,? +)(\d\d?):(\d\d)(?::(\d\d)(?:\.(\d+))?)? *([ap]m)? *(?:(Z|UTC|GMT)|([+-]\d\d):?(\d\d)?)?)?$/i;
const UNIX_TIME = /^1\d{9}(\d{3})?$/;

/** Nothing for 0, which programs write where they know no time. */
export const toInstant = (milliseconds = 0): string | undefined =>
  milliseconds > 0 ? (new Date(milliseconds).toJSON() ?? undefined) : undefined;

/** A date as note apps write it. Without a zone, it is on the device's clock. */
export const readInstant = (text: string): string | undefined => {
  if (text.endsWith("Z") && new Date(text).toJSON() === text) return text;
  if (UNIX_TIME.test(text)) return toInstant(Number(text.padEnd(13, "0")));
  const parts = WRITTEN.exec(text);
  if (!parts) return undefined;
  const [, year, month, dayOfMonth, hour = "0", minute = "0"] = parts;
  const [second = "00", fraction = "", half, utc, hours, minutes = "00"] =
    parts.slice(6);
  const day = toDay(Number(year), Number(month), Number(dayOfMonth));
  const time = toTime(
    half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour),
    Number(minute),
  );
  if (!day || !time) return undefined;
  const zone = utc ? "Z" : hours ? `${hours}:${minutes}` : "";
  const seconds = `${second}.${fraction.padEnd(3, "0").slice(0, 3)}`;
  return new Date(`${day}T${time}:${seconds}${zone}`).toJSON() ?? undefined;
};
