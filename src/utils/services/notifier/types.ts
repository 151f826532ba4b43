export type Notice = { id: string; title: string; body: string };

export type NotifierPermission = {
  isGranted: boolean;
  /** False where the user has set Android's channel to silent. */
  isAudible: boolean;
  /** False where Android may deliver a reminder up to an hour late. */
  isExact: boolean;
};

/** Reminders that the device itself delivers. Nothing goes to a server. */
export type Notifier = {
  /** True in a browser, which has no scheduler. */
  needsOpenPage: boolean;
  /**
   * Resolves to the id, or to null without permission. An id is replaced, and a
   * time that has come shows the notice at once.
   */
  schedule: (at: Date, notice: Notice) => Promise<string | null>;
  scheduleMonthly: (day: number, notice: Notice) => Promise<string | null>;
  cancel: (id: string) => Promise<void>;
  scheduledIds: () => Promise<string[]>;
  permission: () => Promise<NotifierPermission>;
  requestPermission: () => Promise<void>;
  requestExactTiming: () => Promise<void>;
  /** Reports a tapped reminder, also one that launched the app. */
  onOpen: (listener: (id: string) => void) => () => void;
};

export const MONTHLY_HOUR = 10;
