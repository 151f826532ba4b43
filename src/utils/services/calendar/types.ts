/** "yyyy-MM-dd" for a whole day, or an ISO instant. */
export type When = { day: string } | { instant: string };

export type CalendarEvent = { title: string; notes: string; when: When };

/** Where a record's event may be: under an id that it had, or at a time. */
export type Trace = {
  /** Written into the event, which is how the app knows it as its own. */
  recordId: string;
  eventId: string;
  when: When;
};

export type DeviceCalendar = {
  hasAccess: () => Promise<boolean>;
  requestAccess: () => Promise<boolean>;
  /**
   * Leaves the record with `event` alone, or with none, wherever its traces lead.
   * Resolves to the event's id.
   */
  settle: (
    recordId: string,
    traces: readonly Trace[],
    event: CalendarEvent | undefined,
  ) => Promise<string | undefined>;
  open: () => Promise<void>;
};
