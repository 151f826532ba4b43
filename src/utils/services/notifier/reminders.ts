import partition from "lodash/partition";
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
/** Time for the system to deliver a reminder, and so to free its place. */
const DELIVERY_MS = 2000;
/** How late a reminder that found no place is still shown. */
const LATEST_MS = 10 * 60_000;

export const useReminderPermission = create<NotifierPermission>(() => ({
  isGranted: true,
  isAudible: true,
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
/** The ids of those that found no place. */
let waiting = new Set<string>();

const timeOf = (reminder: Reminder) => ("at" in reminder ? reminder.at : 0);
const idsOf = (reminders: Reminder[]) => new Set(reminders.map(({ id }) => id));

/**
 * Makes the device's scheduled set the soonest of `reminders`. With `isRenewal`
 * all are set again, since Android's own list can outlive its real alarms.
 * If some found no place, resolves to the time at which to call this again.
 */
export const syncReminders = (
  reminders: readonly Reminder[],
  isRenewal: boolean,
): Promise<number | undefined> =>
  enqueue(async () => {
    if (isRenewal) scheduled.clear();
    const now = Date.now();
    const [past, coming] = partition(
      reminders,
      (reminder) => "at" in reminder && reminder.at <= now,
    );
    coming.sort((a, b) => timeOf(a) - timeOf(b));
    const wanted = coming.slice(0, MAX_SCHEDULED);
    const missed = past.filter(
      (reminder) =>
        waiting.has(reminder.id) && now - timeOf(reminder) < LATEST_MS,
    );
    waiting = idsOf(coming.slice(MAX_SCHEDULED));
    // One that is past may be an inexact alarm still on its way.
    const kept = idsOf([...wanted, ...past]);

    for (const id of await notifier.scheduledIds()) {
      if (kept.has(id)) continue;
      await notifier.cancel(id);
      scheduled.delete(id);
    }
    for (const reminder of [...missed, ...wanted]) {
      const content = JSON.stringify(reminder);
      if (scheduled.get(reminder.id) === content) continue;
      const id = await ("at" in reminder
        ? notifier.schedule(new Date(reminder.at), reminder)
        : notifier.scheduleMonthly(reminder.dayOfMonth, reminder));
      if (id === null) return undefined;
      scheduled.set(id, content);
    }
    const soonest = wanted.find((reminder) => "at" in reminder);
    return soonest && waiting.size > 0 ? soonest.at + DELIVERY_MS : undefined;
  });
