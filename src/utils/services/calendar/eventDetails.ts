import type { Event } from "expo-calendar/legacy";
import pickBy from "lodash/pickBy";
import { Platform } from "react-native";
import { atLocalTime } from "@/utils/functions/dates";
import { DAY_MS } from "@/utils/functions/zone";
import type { CalendarEvent, When } from "@/utils/services/calendar/types";

const TODO_MS = 30 * 60 * 1000;
const isAndroid = Platform.OS === "android";

export const markOf = (recordId: string): string => `[pk:${recordId}]`;

export const timesOf = (when: When) => {
  if ("instant" in when) {
    const startDate = new Date(when.instant);
    const endDate = new Date(startDate.getTime() + TODO_MS);
    return { startDate, endDate, allDay: false };
  }
  if (!isAndroid) {
    const startDate = atLocalTime(when.day);
    return { startDate, endDate: atLocalTime(when.day, "23:59"), allDay: true };
  }
  const startDate = new Date(`${when.day}T00:00:00Z`);
  const endDate = new Date(startDate.getTime() + DAY_MS);
  return { startDate, endDate, allDay: true, timeZone: "UTC" };
};

/** A new event, as expo-calendar takes it. */
export const detailsOf = (
  recordId: string,
  { title, notes, when }: CalendarEvent,
) => ({
  title,
  notes: `${notes}\n\n${markOf(recordId)}`.trim(),
  ...timesOf(when),
});

/** An update of `existing` that keeps what the user set on it in the calendar. */
export const updateOf = (
  existing: Event,
  { startDate, endDate, ...details }: ReturnType<typeof detailsOf>,
): Partial<Event> => {
  const { alarms, location, availability, recurrenceRule } = existing;
  // An update erases these unless they are passed back.
  const kept = { ...pickBy({ alarms, location, availability }), ...details };
  if (+new Date(existing.startDate) === +startDate) return kept;
  // Android stores a repeating event's end as a length, if it is given the rule.
  const rule = isAndroid && recurrenceRule ? { recurrenceRule } : {};
  return { ...kept, ...rule, startDate, endDate };
};
