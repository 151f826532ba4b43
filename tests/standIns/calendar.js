import { Platform } from "react-native";

const isAndroid = Platform.OS === "android";

/** The system's side of expo-calendar/legacy. */
export const agenda = {
  reset() {
    this.permission = "undetermined";
    /** The answer to the prompt, or a promise of it. */
    this.userAllows = true;
    this.promptCount = 0;
    /** While true, a new event is made and its call never answers. */
    this.hangsOnCreate = false;
    this.callCount = 0;
    this.calendars = [
      { id: "holidays", allowsModifications: false },
      { id: "personal", allowsModifications: true },
    ];
    this.events = new Map();
    this.rowCount = 0;
  },
  /** Stores an event under an id of the platform's own form. */
  add(event) {
    const id = isAndroid ? String(++this.rowCount) : `7A1C-${++this.rowCount}`;
    this.events.set(id, { ...event, id });
    return id;
  },
};
agenda.reset();

const notFound = (id) =>
  Object.assign(new Error(`Event with id ${id} could not be found`), {
    code: isAndroid ? "E_EVENT_NOT_FOUND" : "ERR_EVENT_NOT_FOUND",
  });

const find = (id) => {
  if (isAndroid && !/^\d+$/.test(id)) {
    throw new Error(`java.lang.NumberFormatException: For input string: ${id}`);
  }
  return agenda.events.get(id);
};

const checkWritable = (calendarId) => {
  const target = agenda.calendars.find(({ id }) => id === calendarId);
  if (!target?.allowsModifications) throw new Error("Calendar is read-only");
};

const native =
  (call) =>
  async (...args) => {
    agenda.callCount++;
    if (agenda.permission !== "granted") {
      throw new Error("CALENDAR permission is required");
    }
    // Dates come back as text.
    return JSON.parse(JSON.stringify((await call(...args)) ?? null));
  };

export const EntityTypes = { EVENT: "event" };

export const getCalendarPermissionsAsync = async () => ({
  granted: agenda.permission === "granted",
});

export const requestCalendarPermissionsAsync = async () => {
  if (agenda.permission === "undetermined") {
    agenda.promptCount++;
    agenda.permission = (await agenda.userAllows) ? "granted" : "denied";
  }
  return getCalendarPermissionsAsync();
};

export const getCalendarsAsync = native((type) => {
  if (!isAndroid && !type) throw new Error("REMINDERS permission is required");
  return agenda.calendars;
});

export const getDefaultCalendarAsync = native(() => {
  if (isAndroid) throw new Error("Android has no default calendar");
  return agenda.calendars.find((one) => one.allowsModifications);
});

export const createEventAsync = native((calendarId, details) => {
  checkWritable(calendarId);
  const id = agenda.add({ ...details, calendarId });
  return agenda.hangsOnCreate ? new Promise(() => undefined) : id;
});

export const getEventAsync = native((id) => {
  if (!find(id)) throw notFound(id);
  return find(id);
});

export const getEventsAsync = native((calendarIds, from, to) => {
  if (calendarIds.length === 0) throw new Error("calendarIds is empty");
  return [...agenda.events.values()].filter(
    ({ calendarId, startDate, endDate }) =>
      calendarIds.includes(calendarId) && startDate >= from && endDate <= to,
  );
});

/** What an update erases unless it is passed back. */
const ERASED = isAndroid
  ? { alarms: [] }
  : { alarms: [], location: "", availability: "notSupported" };

// With the event gone, Android's update reports success and its delete throws.
// iOS does the opposite.
export const updateEventAsync = native((id, details) => {
  const event = find(id);
  if (!event && !isAndroid) throw notFound(id);
  if (event) {
    checkWritable(event.calendarId);
    agenda.events.set(id, { ...event, ...ERASED, ...details });
  }
  return id;
});

export const deleteEventAsync = native((id, { futureEvents } = {}) => {
  const event = find(id);
  if (!event && isAndroid) {
    throw new Error(`Event with id ${id} could not be deleted`);
  }
  // Of a repeating event, iOS otherwise removes only the first day.
  if (isAndroid || futureEvents || !event?.recurrenceRule) {
    agenda.events.delete(id);
  }
});
