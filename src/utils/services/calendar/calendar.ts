import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { atLocalTime } from "@/utils/functions/dates";
import { Refusal } from "@/utils/functions/problem";
import type {
  CalendarEvent,
  DeviceCalendar,
} from "@/utils/services/calendar/types";

type CalendarModule = typeof import("expo-calendar/legacy");

const DAY_MS = 24 * 60 * 60 * 1000;
const TODO_MS = 30 * 60 * 1000;
const NOT_FOUND = /not.?found|could not be found/i;
const isAndroid = Platform.OS === "android";

// The same calls throw from "expo-calendar" itself. Loaded on first use, as
// Expo Go may lack the native module.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const load = (): CalendarModule => require("expo-calendar/legacy");

const markOf = (recordId: string) => `[pk:${recordId}]`;

const timesOf = (when: CalendarEvent["when"]) => {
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

/**
 * Whether the event exists and is this record's. Android's ids are row numbers,
 * so one from a backup may name a stranger's event; and neither platform's
 * update or delete says reliably that an event is gone.
 */
const isOurs = async (eventId: string, recordId: string): Promise<boolean> => {
  try {
    const event = await load().getEventAsync(eventId);
    return !!event?.notes?.includes(markOf(recordId));
  } catch (error) {
    const { code } = error as { code?: string };
    if (NOT_FOUND.test(`${code} ${String(error)}`)) return false;
    throw error;
  }
};

const findCalendarId = async (): Promise<string> => {
  if (!isAndroid) return (await load().getDefaultCalendarAsync()).id;
  const writable = (await load().getCalendarsAsync()).filter(
    ({ allowsModifications }) => allowsModifications,
  );
  const chosen = writable.find(({ isPrimary }) => isPrimary) ?? writable[0];
  if (!chosen) throw new Refusal({ code: "noCalendar" });
  return chosen.id;
};

/** Missing on web. */
export const calendar: DeviceCalendar | undefined = {
  requestAccess: async () =>
    (await load().requestCalendarPermissionsAsync()).granted,

  put: async (eventId, { recordId, title, notes, when }) => {
    const details = {
      title,
      notes: `${notes}\n\n${markOf(recordId)}`.trim(),
      ...timesOf(when),
    };
    if (eventId !== null && (await isOurs(eventId, recordId))) {
      await load().updateEventAsync(eventId, details);
      return eventId;
    }
    return load().createEventAsync(await findCalendarId(), details);
  },

  remove: async (eventId, recordId) => {
    if (await isOurs(eventId, recordId)) await load().deleteEventAsync(eventId);
  },

  open: async () => {
    await openURL(
      isAndroid
        ? `content://com.android.calendar/time/${Date.now()}`
        : "calshow:",
    );
  },
};
