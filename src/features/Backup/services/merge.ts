import sumBy from "lodash/sumBy";
import { database } from "@/common/services/database";
import type { Backup } from "@/core/formats/backup/backupFile";
import { planMerge } from "@/core/merge/mergeBackup";
import { applyRevision } from "@/core/records/revise";
import { forEachSection } from "@/features/Backup/services/sections";
import { reportFailure, showToast } from "@/utils/services/feedback";
import { runPaced } from "@/utils/services/pacing";
import { t } from "@/utils/translates/i18n";

export type MergePreview = { added: number; replaced: number };

/** What merging a backup would do. */
export const previewMerge = async (backup: Backup): Promise<MergePreview> => {
  const merges = await forEachSection(backup, async (section, records) => {
    const stored = section.useStore.getState().records;
    const plan = await runPaced(planMerge(stored, records, section.definition));
    return {
      added: plan.added.length,
      replaced: plan.updated.length + plan.removed.length,
    };
  });
  return { added: sumBy(merges, "added"), replaced: sumBy(merges, "replaced") };
};

/** Merges all sections or none. Resolves to whether it did. */
export const mergeBackup = async (backup: Backup): Promise<boolean> => {
  const isMerged = await reportFailure(
    database.transact(async ({ read, write }) => {
      const writes = await forEachSection(backup, async (section, theirs) => {
        const { definition, storedList } = section;
        const { records: mine } = await read(storedList);
        const revision = await runPaced(planMerge(mine, theirs, definition));
        const { records } = await runPaced(
          applyRevision(mine, revision, definition),
        );
        return section.replaceWrites(records, false);
      });
      await write(writes.flat());
      return true;
    }),
  );
  if (isMerged) showToast({ message: t("restore.done") });
  return !!isMerged;
};
