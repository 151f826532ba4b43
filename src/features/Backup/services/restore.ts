import { database } from "@/common/services/database";
import { type Backup, readBackup } from "@/core/formats/backup/backupFile";
import { BadRecord } from "@/core/formats/backup/readRecords";
import { checkFileSize, decodeFile, startOf } from "@/core/formats/decode";
import { applyRevision } from "@/core/records/revise";
import {
  type MergePreview,
  previewMerge,
} from "@/features/Backup/services/merge";
import { restartSafetyCopy } from "@/features/Backup/services/safetyCopy";
import { forEachSection } from "@/features/Backup/services/sections";
import { lookForSetAside } from "@/features/Backup/services/setAside";
import { MAX_BACKUP_MEGABYTES } from "@/utils/constants/limits";
import { problemOf, Refusal } from "@/utils/functions/problem";
import {
  explainError,
  reportFailure,
  showToast,
  tell,
} from "@/utils/services/feedback";
import { files } from "@/utils/services/files/files";
import type { PickedFile } from "@/utils/services/files/types";
import { logAs } from "@/utils/services/logger";
import { runPaced } from "@/utils/services/pacing";
import { t } from "@/utils/translates/i18n";

/** A valid backup, and what merging it would do. */
export type RestoreOffer = { backup: Backup; merge: MergePreview };

const readText = async (file: PickedFile): Promise<string> => {
  checkFileSize(file.size, MAX_BACKUP_MEGABYTES);
  const bytes = await file.read();
  // Android does not know the size of every file that it offers.
  checkFileSize(bytes.length, MAX_BACKUP_MEGABYTES);
  try {
    return decodeFile(bytes);
  } catch (cause) {
    // The advice for an import, to save the file as text, is no help here.
    const isSpoilt =
      problemOf(cause, "notABackup").code === "notUtf8" &&
      startOf(bytes).includes("{");
    throw new Refusal(
      { code: isSpoilt ? "backupCutOff" : "notABackup" },
      { cause },
    );
  }
};

const explainRefusal = (error: unknown): string => {
  const lines = [explainError(error, "fileNotRead"), t("restore.unchanged")];
  if (error instanceof BadRecord) {
    const { section, number, name } = error.place;
    lines.unshift(
      t(name ? "restore.namedRecord" : "restore.record", {
        section: t(`${section}.title`),
        number,
        name,
      }),
    );
  }
  return lines.join("\n");
};

/** Lets the user pick a backup. Resolves to nothing on cancel or a bad file. */
export const pickBackup = async (): Promise<RestoreOffer | undefined> => {
  let file: PickedFile | undefined;
  try {
    [file] = await files.pick(false);
    if (!file) return undefined;
    const backup = await runPaced(readBackup(await readText(file)));
    return { backup, merge: await previewMerge(backup) };
  } catch (error) {
    void tell(t("restore.invalid"), explainRefusal(error));
    return undefined;
  } finally {
    file?.release();
  }
};

/** Puts a backup in the place of all sections, or of none. Resolves to whether it did. */
export const replaceWithBackup = async (backup: Backup): Promise<boolean> => {
  const isRestored = await reportFailure(
    database.transact(async ({ write, listKeys, removeLeftovers }) => {
      const writes = await forEachSection(backup, async (section, added) => {
        const { records } = await runPaced(
          applyRevision([], { added }, section.definition),
        );
        return section.storage.replaceWrites(records, await listKeys());
      });
      await write(writes.flat());
      await removeLeftovers().catch(logAs("remove leftovers"));
      return true;
    }),
  );
  if (!isRestored) return false;
  await restartSafetyCopy();
  await lookForSetAside();
  showToast({ message: t("restore.done") });
  return true;
};
