import { AppState } from "react-native";
import { keepEventsInStep } from "@/common/services/section/calendarLink";
import { useSettings } from "@/common/services/settings";
import { backupReminders } from "@/features/Backup/services/backup";
import { memories, memoryEvent } from "@/features/Memories/services/store";
import {
  todoEvent,
  todoReminders,
  todos,
} from "@/features/Todos/services/store";
import { useClock, watchClock } from "@/utils/services/clock";
import { showToast } from "@/utils/services/feedback";
import { logAs, logError } from "@/utils/services/logger";
import {
  refreshReminderPermission,
  syncReminders,
  useReminderPermission,
} from "@/utils/services/notifier/reminders";
import { runAt } from "@/utils/services/timers";
import { t } from "@/utils/translates/i18n";

let cancelRefill: (() => void) | undefined;

const updateReminders = async (isRenewal: boolean) => {
  const { records, status } = todos.useStore.getState();
  // To-dos that were not read must not lose their reminders.
  if (status !== "ready") return;
  try {
    const refillAt = await syncReminders(
      [...backupReminders(useSettings.getState()), ...todoReminders(records)],
      isRenewal,
    );
    cancelRefill?.();
    if (refillAt) cancelRefill = runAt(refillAt, () => updateReminders(false));
  } catch (error) {
    logError("schedule reminders", error);
    showToast({ message: t("reminders.failed") });
  }
};

const renewReminders = async () => {
  await refreshReminderPermission().catch(
    logAs("read the notification permission"),
  );
  void updateReminders(true);
};

/** Keeps the clock, reminders and calendar events up to date, until stopped. */
export const keepDeviceInStep = async (): Promise<() => void> => {
  const links = [
    keepEventsInStep(todos, todoEvent),
    keepEventsInStep(memories, memoryEvent),
  ];
  const catchUp = () => {
    links.forEach((link) => link?.catchUp());
    return renewReminders();
  };
  await catchUp();
  const appState = AppState.addEventListener(
    "change",
    (state) => state === "active" && catchUp(),
  );
  const stops = [
    () => links.forEach((link) => link?.stop()),
    () => appState.remove(),
    () => cancelRefill?.(),
    todos.useStore.subscribe(() => updateReminders(false)),
    useSettings.subscribe(() => updateReminders(false)),
    useReminderPermission.subscribe(
      (now, before) =>
        (now.isGranted !== before.isGranted ||
          now.isExact !== before.isExact) &&
        updateReminders(true),
    ),
    // A reminder's text names a time, and Android fixes the monthly one's instant.
    useClock.subscribe(
      (now, before) => now.zone !== before.zone && updateReminders(true),
    ),
    watchClock(),
  ];
  return () => stops.forEach((stop) => stop());
};
