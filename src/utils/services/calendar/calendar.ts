import { requireOptionalNativeModule } from "expo";
import type { Event } from "expo-calendar/legacy";
import { openURL } from "expo-linking";
import uniqBy from "lodash/uniqBy";
import { Platform } from "react-native";
import { Refusal } from "@/utils/functions/problem";
import { DAY_MS } from "@/utils/functions/zone";
import {
  detailsOf,
  markOf,
  timesOf,
  updateOf,
} from "@/utils/services/calendar/eventDetails";
import type { DeviceCalendar, Trace } from "@/utils/services/calendar/types";

type CalendarModule = typeof import("expo-calendar/legacy");

const ANSWER_MS = 15_000;
const NOT_FOUND = /not.?found|could not be found/i;
/** Of an event that the user made repeat, iOS would change only the first day. */
const WHOLE_SERIES = { futureEvents: true };
const isAndroid = Platform.OS === "android";

// The same calls throw from "expo-calendar" itself.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const load = (): CalendarModule => require("expo-calendar/legacy");

const inTime = <Result>(call: Promise<Result>) =>
  new Promise<Result>((resolve, reject) => {
    const giveUp = () => reject(new Refusal({ code: "calendarSilent" }));
    const timer = setTimeout(giveUp, ANSWER_MS);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });

// Without the type, iOS wants access to Reminders too.
const listCalendars = () => load().getCalendarsAsync(load().EntityTypes.EVENT);

const findById = async ({ eventId }: Trace): Promise<Event[]> => {
  // Android's ids are row numbers, and any other makes it throw.
  if (isAndroid && !/^\d{1,18}$/.test(eventId)) return [];
  try {
    return [await load().getEventAsync(eventId)];
  } catch (error) {
    const { code } = error as { code?: string };
    if (NOT_FOUND.test(`${code} ${String(error)}`)) return [];
    throw error;
  }
};

const findByTime = async ({ when }: Trace): Promise<Event[]> => {
  const ids = (await listCalendars()).map(({ id }) => id);
  if (ids.length === 0) return [];
  const { startDate, endDate } = timesOf(when);
  const [from, to] = [+startDate - DAY_MS, +endDate + DAY_MS];
  return load().getEventsAsync(ids, new Date(from), new Date(to));
};

/**
 * The events that carry the record's mark. An id from a backup may name a
 * stranger's event, while an account has brought the right one under another.
 */
const findOwn = async (trace: Trace): Promise<Event[]> => {
  const isOwn = ({ notes }: Event) => notes?.includes(markOf(trace.recordId));
  const named = (await findById(trace)).filter(isOwn);
  return named.length > 0 ? named : (await findByTime(trace)).filter(isOwn);
};

const findCalendarId = async (): Promise<string> => {
  if (!isAndroid) return (await load().getDefaultCalendarAsync()).id;
  const writable = (await listCalendars()).filter(
    ({ allowsModifications }) => allowsModifications,
  );
  const chosen = writable.find(({ isPrimary }) => isPrimary) ?? writable[0];
  if (!chosen) throw new Refusal({ code: "noCalendar" });
  return chosen.id;
};

// Looks first, as neither platform's update or delete says that an event is gone.
const settle: DeviceCalendar["settle"] = async (recordId, traces, event) => {
  const found: Event[] = [];
  for (const trace of traces) found.push(...(await findOwn(trace)));
  const own = uniqBy(found, "id");
  const kept = event && own.shift();
  for (const { id } of own) await load().deleteEventAsync(id, WHOLE_SERIES);
  if (!event) return undefined;
  const details = detailsOf(recordId, event);
  return kept
    ? load().updateEventAsync(kept.id, updateOf(kept, details), WHOLE_SERIES)
    : load().createEventAsync(await findCalendarId(), details);
};

const deviceCalendar: DeviceCalendar = {
  hasAccess: async () =>
    (await inTime(load().getCalendarPermissionsAsync())).granted,

  requestAccess: async () =>
    (await load().requestCalendarPermissionsAsync()).granted,

  settle: (...job) => inTime(settle(...job)),

  open: async () => {
    await openURL(
      isAndroid
        ? `content://com.android.calendar/time/${Date.now()}`
        : "calshow:",
    );
  },
};

/**
 * Missing on web, and where Expo Go lacks the native module. Loading it there
 * would end the app: Metro reports a failed `require` as fatal, caught or not.
 */
export const calendar = requireOptionalNativeModule("ExpoCalendar")
  ? deviceCalendar
  : undefined;
