import { database } from "@/common/services/database";
import { changeSettings, type Settings } from "@/common/services/settings";
import { writeBackup } from "@/core/formats/backup/backupFile";
import { readWhole, SECTIONS } from "@/features/Backup/services/sections";
import { datedFileName } from "@/utils/functions/fileNames";
import { ask, reportFailure, showToast } from "@/utils/services/feedback";
import { type Destination, handOver } from "@/utils/services/files/handOver";
import type { OutgoingFile } from "@/utils/services/files/types";
import type { Reminder } from "@/utils/services/notifier/reminders";
import { runPaced } from "@/utils/services/pacing";
import { t } from "@/utils/translates/i18n";

export const BACKUP_REMINDER_ID = "backup";

const createBackup = async (exportedAt: string): Promise<OutgoingFile> => {
  const records = await database.transact(async (transaction) => ({
    dictionary: await readWhole(transaction, SECTIONS.dictionary),
    memories: await readWhole(transaction, SECTIONS.memories),
    todos: await readWhole(transaction, SECTIONS.todos),
    notes: await readWhole(transaction, SECTIONS.notes),
  }));
  return {
    name: datedFileName("backup", "json", new Date(exportedAt)),
    content: await runPaced(writeBackup({ ...records, exportedAt })),
    mimeType: "application/json",
  };
};

const askIfKept = () =>
  ask({
    title: t("backup.keptQuestion"),
    detail: t("backup.keptDetail"),
    confirmLabel: t("backup.keptYes"),
    cancelLabel: t("backup.keptNo"),
  });

/** Hands over a backup, and counts it as made once it is known to be kept. */
export const makeBackup = async (destination: Destination): Promise<void> => {
  const exportedAt = new Date().toISOString();
  const sent = await handOver(
    createBackup(exportedAt),
    destination,
    t("backup.failed"),
  );
  if (!sent || (sent.how === "offered" && !(await askIfKept()))) return;
  showToast({ message: t("backup.done") });
  await reportFailure(changeSettings({ lastBackupAt: exportedAt }));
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
