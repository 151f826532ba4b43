import { AppState } from "react-native";
import { memories } from "@/features/Memories/services/store";
import { backupReminders } from "@/features/Settings/services/backup";
import { SECTIONS } from "@/features/Settings/services/sections";
import { todoReminders, todos } from "@/features/Todos/services/store";
import type { StoredRecord } from "@/utils/functions/records/types";
import { showToast, tell } from "@/utils/services/feedback";
import { files } from "@/utils/services/files";
import {
  refreshReminderPermission,
  syncReminders,
  useReminderPermission,
} from "@/utils/services/reminders";
import { removeEventsWithRecords } from "@/utils/services/section/calendarLink";
import { readSettings, useSettings } from "@/utils/services/settings";
import { database } from "@/utils/services/storage/database";
import { t } from "@/utils/translates/i18n";
import { device } from "@/utils/services/storage/device";

const updateReminders = (isRenewal: boolean) => {
  const { records, status } = todos.useStore.getState();
  // To-dos that were not read must not lose their reminders.
  if (status !== "ready") return;
  syncReminders(
    [...backupReminders(useSettings.getState()), ...todoReminders(records)],
    isRenewal,
  ).catch(() => showToast({ message: t("reminders.failed") }));
};

const renewReminders = async () => {
  await refreshReminderPermission().catch(() => undefined);
  updateReminders(true);
};

const readAgain = () =>
  database
    .transact(async ({ read }) => {
      for (const { shelf } of Object.values(SECTIONS))
        await read<StoredRecord>(shelf);
    })
    .then(readSettings);

/** Loads what is stored and keeps reminders and the calendar in step with it. */
export const launch = async (): Promise<() => void> => {
  await database.reset();
  for (const section of Object.values(SECTIONS)) {
    const name = t(`${section.format.rules.name}.title`);
    if (await section.open())
      void tell(
        t("storage.damagedTitle"),
        t("storage.damaged", { section: name }),
      );
  }
  await readSettings();
  files.clearShared();
  device.sharing?.onChange(readAgain);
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
