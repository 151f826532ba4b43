import { changeSettings, type Settings } from "@/common/services/settings";
import { type Backup, writeBackup } from "@/core/formats/backup/backupFile";
import { gatherBackup } from "@/features/Backup/services/sections";
import { useSetAside } from "@/features/Backup/services/setAside";
import { sendExport } from "@/features/Transfer/services/sendExport";
import { datedFileName } from "@/utils/functions/fileNames";
import type { SectionName } from "@/utils/functions/problem";
import { ask, reportFailure, showToast } from "@/utils/services/feedback";
import { type Destination, handOver } from "@/utils/services/files/handOver";
import type { OutgoingFile } from "@/utils/services/files/types";
import type { Reminder } from "@/utils/services/notifier/reminders";
import { runPaced } from "@/utils/services/pacing";
import { t } from "@/utils/translates/i18n";

export const BACKUP_REMINDER_ID = "backup";

const toFile = async (backup: Backup, kind: string): Promise<OutgoingFile> => ({
  name: datedFileName(kind, "json", new Date(backup.exportedAt)),
  content: await runPaced(writeBackup(backup)),
  mimeType: "application/json",
});

/** Says what would be missing first. It never counts as the last backup. */
const makePartialBackup = async (
  backup: Backup,
  unread: SectionName[],
  destination: Destination,
) => {
  const isWanted = await ask({
    title: t("backup.partialQuestion"),
    detail: unread
      .map((name) =>
        t("backup.partialDetail", {
          section: t(`${name}.title`),
          total: backup[name].length,
        }),
      )
      .join("\n"),
    confirmLabel: t("action.continue"),
  });
  if (isWanted) await sendExport(toFile(backup, "partial-backup"), destination);
};

/** Counts a backup as made, once it is known to be kept. */
export const countBackup = async (exportedAt: string): Promise<void> => {
  showToast({
    message: t("backup.done"),
    detail: useSetAside.getState().hasText
      ? t("setAside.notInBackup")
      : undefined,
  });
  await reportFailure(changeSettings({ lastBackupAt: exportedAt }));
};

/** Hands over a backup. Resolves to its time if only the user can tell whether it was kept. */
export const makeBackup = async (
  destination: Destination,
): Promise<string | void> => {
  const { backup, unread } = await gatherBackup();
  if (unread.length > 0) return makePartialBackup(backup, unread, destination);
  const sent = await handOver(
    toFile(backup, "backup"),
    destination,
    t("backup.failed"),
  );
  if (sent?.how === "offered") return backup.exportedAt;
  if (sent) await countBackup(backup.exportedAt);
};

export const backupReminders = (settings: Settings): Reminder[] =>
  settings.backupReminderOn
    ? [
        {
          id: BACKUP_REMINDER_ID,
          dayOfMonth: settings.backupDay,
          title: t("backup.reminderTitle"),
          body: t("backup.reminderBody"),
        },
      ]
    : [];
