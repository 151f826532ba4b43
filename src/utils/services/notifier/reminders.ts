import { create } from "zustand";
import { createQueue } from "@/utils/functions/serial";
import { logError } from "@/utils/services/logger";
import { notifier } from "@/utils/services/notifier/notifier";
import type {
  Notice,
  NotifierPermission,
} from "@/utils/services/notifier/types";

export type Reminder = Notice & ({ at: number } | { dayOfMonth: number });

/** iOS keeps only 64 pending notifications. */
const MAX_SCHEDULED = 60;

export const useReminderPermission = create<NotifierPermission>(() => ({
  isGranted: true,
  isExact: true,
}));

export const refreshReminderPermission = async (): Promise<void> =>
  useReminderPermission.setState(await notifier.permission());

/** Prompts if the system still allows that. The answer shows as a warning. */
export const requestReminderPermission = async (): Promise<void> => {
  try {
    await notifier.requestPermission();
    await refreshReminderPermission();
  } catch (error) {
    logError("ask for notifications", error);
    useReminderPermission.setState({ isGranted: false });
  }
};

const enqueue = createQueue();
/** What this launch has scheduled, by id. */
const scheduled = new Map<string, string>();

const timeOf = (reminder: Reminder) => ("at" in reminder ? reminder.at : 0);

/**
 * Makes the device's scheduled set the soonest of `reminders`. With `isRenewal`
 * all are set again, since Android's own list can outlive its real alarms.
 */
export const syncReminders = (
  reminders: readonly Reminder[],
  isRenewal: boolean,
): Promise<void> =>
  enqueue(async () => {
    if (isRenewal) scheduled.clear();
    const now = Date.now();
    const isPast = (reminder: Reminder) =>
      "at" in reminder && reminder.at <= now;
    const wanted = reminders
      .filter((reminder) => !isPast(reminder))
      .sort((a, b) => timeOf(a) - timeOf(b))
      .slice(0, MAX_SCHEDULED);
    // One that is past may be an inexact alarm still on its way.
    const kept = new Set(
      [...wanted, ...reminders.filter(isPast)].map(({ id }) => id),
    );

    for (const id of await notifier.scheduledIds()) {
      if (kept.has(id)) continue;
      await notifier.cancel(id);
      scheduled.delete(id);
    }
    for (const reminder of wanted) {
      const content = JSON.stringify(reminder);
      if (scheduled.get(reminder.id) === content) continue;
      const id = await ("at" in reminder
        ? notifier.schedule(new Date(reminder.at), reminder)
        : notifier.scheduleMonthly(reminder.dayOfMonth, reminder));
      if (id === null) return;
      scheduled.set(id, content);
    }
  });
