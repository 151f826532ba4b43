import sumBy from "lodash/sumBy";
import { database } from "@/common/services/database";
import { type Backup, readBackup } from "@/core/formats/backup/backupFile";
import { checkFileSize, decodeFile } from "@/core/formats/decode";
import { planMerge } from "@/core/merge/mergeBackup";
import { applyRevision } from "@/core/records/revise";
import { forEachSection, readWhole } from "@/features/Backup/services/sections";
import { MAX_BACKUP_MEGABYTES } from "@/utils/constants/limits";
import { problemOf } from "@/utils/functions/problem";
import { reportFailure, showToast, tell } from "@/utils/services/feedback";
import { files } from "@/utils/services/files/files";
import type { PickedFile } from "@/utils/services/files/types";
import { logError } from "@/utils/services/logger";
import { runPaced } from "@/utils/services/pacing";
import { describeProblem, t } from "@/utils/translates/i18n";

export type RestoreMode = "merge" | "replace";

/** A valid backup, and what merging it would do. */
export type RestoreOffer = { backup: Backup; added: number; replaced: number };

/** Lets the user pick a backup. Resolves to nothing on cancel or a bad file. */
export const pickBackup = async (): Promise<RestoreOffer | undefined> => {
  let file: PickedFile | undefined;
  try {
    [file] = await files.pick(false);
    if (!file) return undefined;
    checkFileSize(file.size, MAX_BACKUP_MEGABYTES);
    const backup = await runPaced(readBackup(decodeFile(await file.read())));
    const merges = await forEachSection(backup, async (section, records) => {
      const stored = section.useStore.getState().records;
      const plan = await runPaced(
        planMerge(stored, records, section.definition),
      );
      return {
        added: plan.added.length,
        replaced: plan.updated.length + plan.removed.length,
      };
    });
    return {
      backup,
      added: sumBy(merges, "added"),
      replaced: sumBy(merges, "replaced"),
    };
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

/** Restores all sections or none. Resolves to whether it did. */
export const restore = async (
  backup: Backup,
  mode: RestoreMode,
): Promise<boolean> => {
  const isRestored = await reportFailure(
    database.transact(async (transaction) => {
      const writes = await forEachSection(backup, async (section, added) => {
        const { definition } = section;
        const isMerge = mode === "merge";
        const stored = isMerge ? await readWhole(transaction, section) : [];
        const revision = isMerge
          ? await runPaced(planMerge(stored, added, definition))
          : { added };
        const { records } = await runPaced(
          applyRevision(stored, revision, definition),
        );
        return section.restoreWrites(records, !isMerge);
      });
      await transaction.write(writes.flat());
      return true;
    }),
  );
  if (isRestored) showToast({ message: t("restore.done") });
  return !!isRestored;
};
