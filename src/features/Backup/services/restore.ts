import { database } from "@/common/services/database";
import { type Backup, readBackup } from "@/core/formats/backup/backupFile";
import { checkFileSize, decodeFile } from "@/core/formats/decode";
import { applyRevision } from "@/core/records/revise";
import {
  type MergePreview,
  previewMerge,
} from "@/features/Backup/services/merge";
import { forEachSection } from "@/features/Backup/services/sections";
import { MAX_BACKUP_MEGABYTES } from "@/utils/constants/limits";
import { problemOf } from "@/utils/functions/problem";
import { reportFailure, showToast, tell } from "@/utils/services/feedback";
import { files } from "@/utils/services/files/files";
import type { PickedFile } from "@/utils/services/files/types";
import { logError } from "@/utils/services/logger";
import { runPaced } from "@/utils/services/pacing";
import { describeProblem, t } from "@/utils/translates/i18n";

/** A valid backup, and what merging it would do. */
export type RestoreOffer = { backup: Backup; merge: MergePreview };

/** Lets the user pick a backup. Resolves to nothing on cancel or a bad file. */
export const pickBackup = async (): Promise<RestoreOffer | undefined> => {
  let file: PickedFile | undefined;
  try {
    [file] = await files.pick(false);
    if (!file) return undefined;
    checkFileSize(file.size, MAX_BACKUP_MEGABYTES);
    const backup = await runPaced(readBackup(decodeFile(await file.read())));
    return { backup, merge: await previewMerge(backup) };
  } catch (error) {
    logError("read a backup", error);
    const problem = problemOf(error, "notABackup");
    const isTooLarge = problem.code === "fileTooLarge";
    void tell(
      t("restore.invalid"),
      describeProblem(isTooLarge ? problem : { code: "notABackup" }),
    );
    return undefined;
  } finally {
    file?.release();
  }
};

/** Puts a backup in the place of all sections, or of none. Resolves to whether it did. */
export const replaceWithBackup = async (backup: Backup): Promise<boolean> => {
  const isRestored = await reportFailure(
    database.transact(async ({ write }) => {
      const writes = await forEachSection(backup, async (section, added) => {
        const { records } = await runPaced(
          applyRevision([], { added }, section.definition),
        );
        return section.replaceWrites(records);
      });
      await write(writes.flat());
      return true;
    }),
  );
  if (isRestored) showToast({ message: t("restore.done") });
  return !!isRestored;
};
