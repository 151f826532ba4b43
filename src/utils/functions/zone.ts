import memoize from "lodash/memoize";

export const DAY_MS = 86_400_000;
/** No offset changed before this, and phones print far older days as Julian. */
const EARLIEST = Date.UTC(1800, 0);
const NUMBERS: Intl.DateTimeFormatOptions = {
  year: "numeric",
  month: "numeric",
  day: "numeric",
  hour: "numeric",
  minute: "numeric",
  second: "numeric",
  hourCycle: "h23",
};

/** Both sides are milliseconds; a clock's time is counted as if it were UTC. */
export type Zone = {
  toClock: (instant: number) => number;
  toInstant: (clock: number) => number;
};

/** The clock of a named zone, such as "Asia/Tokyo". */
export const createZone = (timeZone: string): Zone => {
  const formatter = new Intl.DateTimeFormat("en-US", { ...NUMBERS, timeZone });
  const askOffset = (instant: number) => {
    const at = Math.max(EARLIEST, Math.floor(instant / 1000) * 1000);
    // Not formatToParts, which mislabels parts on iOS.
    const [month = 1, day, year = 0, hour = 0, ...rest] = formatter
      .format(at)
      .split(/\D+/)
      .map(Number);
    // Android may call the hour after midnight 24, whatever `hourCycle` says.
    return Date.UTC(year, month - 1, day, hour % 24, ...rest) - at;
  };
  // Each question is a native call, so days without a change share the answer.
  const offsetOnDay = memoize((day: number) => askOffset(day * DAY_MS));
  const offsetAt = (instant: number) => {
    if (Number.isNaN(instant)) return NaN;
    const day = Math.floor(instant / DAY_MS);
    const offset = offsetOnDay(day);
    return offset === offsetOnDay(day + 1) ? offset : askOffset(instant);
  };
  return {
    toClock: (instant) => instant + offsetAt(instant),
    // As with Date, a repeated time is its first, and a skipped one moves on.
    toInstant: (clock) => {
      const before = offsetAt(clock - DAY_MS);
      const fitting = [before, offsetAt(clock + DAY_MS)].find(
        (offset) => offsetAt(clock - offset) === offset,
      );
      return clock - (fitting ?? before);
    },
  };
};
