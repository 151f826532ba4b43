export type CalendarEvent = {
  /** Written into the event, which is how the app knows it as its own. */
  recordId: string;
  title: string;
  notes: string;
  /** "yyyy-MM-dd" for a whole day, or an ISO instant. */
  when: { day: string } | { instant: string };
};

export type DeviceCalendar = {
  requestAccess: () => Promise<boolean>;
  /** Updates the record's event, or creates one. Resolves to the event's id. */
  put: (eventId: string | null, event: CalendarEvent) => Promise<string>;
  remove: (eventId: string, recordId: string) => Promise<void>;
  open: () => Promise<void>;
};
