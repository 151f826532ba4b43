import { AppState } from "react-native";
import { removeEventsWithRecords } from "@/common/services/section/calendarLink";
import { useSettings } from "@/common/services/settings";
import { backupReminders } from "@/features/Backup/services/backup";
import { memories } from "@/features/Memories/services/store";
import { todoReminders, todos } from "@/features/Todos/services/store";
import { showToast } from "@/utils/services/feedback";
import { logAs, logError } from "@/utils/services/logger";
import {
  refreshReminderPermission,
  syncReminders,
  useReminderPermission,
} from "@/utils/services/notifier/reminders";
import { t } from "@/utils/translates/i18n";

const updateReminders = (isRenewal: boolean) => {
  const { records, status } = todos.useStore.getState();
  // To-dos that were not read must not lose their reminders.
  if (status !== "ready") return;
  syncReminders(
    [...backupReminders(useSettings.getState()), ...todoReminders(records)],
    isRenewal,
  ).catch((error: unknown) => {
    logError("schedule reminders", error);
    showToast({ message: t("reminders.failed") });
  });
};

const renewReminders = async () => {
  await refreshReminderPermission().catch(
    logAs("read the notification permission"),
  );
  updateReminders(true);
};

/** Keeps reminders and calendar events in step with the records, until stopped. */
export const keepDeviceInStep = async (): Promise<() => void> => {
  await renewReminders();
  const appState = AppState.addEventListener(
    "change",
    (state) => state === "active" && renewReminders(),
  );
  const stops = [
    () => appState.remove(),
    todos.useStore.subscribe(() => updateReminders(false)),
    useSettings.subscribe(() => updateReminders(false)),
    useReminderPermission.subscribe(
      (now, before) =>
        (now.isGranted !== before.isGranted ||
          now.isExact !== before.isExact) &&
        updateReminders(true),
    ),
    removeEventsWithRecords(todos),
    removeEventsWithRecords(memories),
  ];
  return () => stops.forEach((stop) => stop());
};
