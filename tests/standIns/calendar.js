import { Platform } from "react-native";

const isAndroid = Platform.OS === "android";

/** The system's side of expo-calendar/legacy. */
export const agenda = {
  reset() {
    this.isAllowed = true;
    this.calendars = [
      { id: "holidays", allowsModifications: false },
      { id: "personal", allowsModifications: true },
    ];
    this.events = new Map();
    this.rowCount = 0;
  },
};
agenda.reset();

const notFound = (id) =>
  Object.assign(new Error(`Event with id ${id} could not be found`), {
    code: "E_EVENT_NOT_FOUND",
  });

const withPermission =
  (call) =>
  async (...args) => {
    if (!agenda.isAllowed) throw new Error("CALENDAR permission is required");
    return call(...args);
  };

export const requestCalendarPermissionsAsync = async () => ({
  granted: agenda.isAllowed,
});

export const getCalendarsAsync = withPermission(() => agenda.calendars);

export const getDefaultCalendarAsync = withPermission(() => {
  if (isAndroid) throw new Error("Android has no default calendar");
  return agenda.calendars.find((one) => one.allowsModifications);
});

export const createEventAsync = withPermission((calendarId, details) => {
  const target = agenda.calendars.find(({ id }) => id === calendarId);
  if (!target?.allowsModifications) throw new Error("Calendar is read-only");
  const id = String(++agenda.rowCount);
  agenda.events.set(id, { ...details, id, calendarId });
  return id;
});

export const getEventAsync = withPermission((id) => {
  if (!agenda.events.has(id)) throw notFound(id);
  return agenda.events.get(id);
});

// With the event gone, Android's update reports success and its delete throws.
// iOS does the opposite.
export const updateEventAsync = withPermission((id, details) => {
  const event = agenda.events.get(id);
  if (!event && !isAndroid) throw notFound(id);
  if (event) {
    agenda.events.set(id, { ...details, id, calendarId: event.calendarId });
  }
  return id;
});

export const deleteEventAsync = withPermission((id) => {
  if (!agenda.events.delete(id) && isAndroid) {
    throw new Error(`Event with id ${id} could not be deleted`);
  }
});
