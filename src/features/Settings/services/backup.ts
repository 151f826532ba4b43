import { writeBackup } from "@/features/Settings/services/backupFile";
import { readWhole, SECTIONS } from "@/features/Settings/services/sections";
import { datedFileName } from "@/utils/functions/fileNames";
import { problemOf } from "@/utils/functions/problem";
import { ask, reportFailure, showToast, tell } from "@/utils/services/feedback";
import { files } from "@/utils/services/files";
import type { OutgoingFile } from "@/utils/services/fileTypes";
import { runPaced } from "@/utils/services/pacing";
import type { Reminder } from "@/utils/services/reminders";
import { changeSettings, type Settings } from "@/utils/services/settings";
import { database } from "@/utils/services/storage/database";
import { describeProblem, t } from "@/utils/translates/i18n";

export const BACKUP_REMINDER_ID = "backup";
export type BackupRoute = "folder" | "share";

/** Resolves to whether the file is known to have been kept. */
const deliver = async (file: OutgoingFile, route: BackupRoute) => {
  if (route === "folder") return !!(await files.saveToFolder?.(file));
  if ((await files.share(file)) === "downloaded") return true;
  return ask({
    title: t("backup.keptQuestion"),
    detail: t("backup.keptDetail"),
    confirmLabel: t("backup.keptYes"),
    cancelLabel: t("backup.keptNo"),
  });
};

export const makeBackup = async (route: BackupRoute): Promise<void> => {
  const now = new Date();
  const exportedAt = now.toISOString();
  try {
    const records = await database.transact(async (transaction) => ({
      dictionary: await readWhole(transaction, SECTIONS.dictionary),
      memories: await readWhole(transaction, SECTIONS.memories),
      todos: await readWhole(transaction, SECTIONS.todos),
      notes: await readWhole(transaction, SECTIONS.notes),
    }));
    const file = {
      name: datedFileName("backup", "json", now),
      text: await runPaced(writeBackup({ ...records, exportedAt })),
      mimeType: "application/json",
    };
    if (!(await deliver(file, route))) return;
  } catch (error) {
    const cause = describeProblem(problemOf(error, "fileNotWritten"));
    return void tell(t("backup.failed"), cause);
  }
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
