import { regexes } from "zod/mini";

const STORED_FORM = regexes.datetime({ precision: 3 });
// The ranges are spelt out, since Hermes reads 25:00 as a time on the next day.
const DAY = /([+-]\d{6}|\d{4})-?(0[1-9]|1[0-2])-?(\d\d)/;
const TIME = /([01]\d|2[0-4])(?::?([0-5]\d)(?::?([0-5]\d)(?:[.,](\d+))?)?)?/;
const ZONE = /(Z)|([+-][01]\d)(?::?([0-5]\d))?/;
const ANY_FORM = new RegExp(
  `^${DAY.source}(?:[T ]${TIME.source}(?:${ZONE.source})?)?$`,
);

/**
 * An ISO 8601 day or time in the one form that the app stores, so that times
 * compare as text; "" if it is neither. Without a zone it is on the device's clock.
 */
export const toStoredTime = (text: string): string => {
  if (STORED_FORM.test(text)) return text;
  const parts = ANY_FORM.exec(text.trim().toUpperCase());
  if (!parts) return "";
  const [
    year,
    month,
    ofMonth,
    hour = "00",
    minute = "00",
    second = "00",
    fraction = "",
    utc = "",
    zoneHours,
    zoneMinutes = "00",
  ] = parts.slice(1);
  const day = `${year}-${month}-${ofMonth}`;
  // `Date` takes 30 February for a day in March.
  if (new Date(`${day}T00:00Z`).getUTCDate() !== Number(ofMonth)) return "";
  const time = `${hour}:${minute}:${second}.${`${fraction}000`.slice(0, 3)}`;
  const zone = zoneHours ? `${zoneHours}:${zoneMinutes}` : utc;
  return new Date(`${day}T${time}${zone}`).toJSON() ?? "";
};
