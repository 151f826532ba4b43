import sumBy from "lodash/sumBy";
import { database } from "@/common/services/database";
import { type PrepareUndo, undo } from "@/common/services/section/undo";
import type { Backup } from "@/core/formats/backup/backupFile";
import { planMerge } from "@/core/merge/mergeBackup";
import { nextStamp } from "@/core/records/identity";
import type { Cells } from "@/core/sections/types";
import type { PreparedUndo, UndoCounts } from "@/core/storage/sectionStorage";
import { forEachSection, SECTIONS } from "@/features/Backup/services/sections";
import type { ShownColumns } from "@/features/Transfer/services/shownCells";
import { reportFailure, showToast } from "@/utils/services/feedback";
import { runPaced } from "@/utils/services/pacing";
import { t } from "@/utils/translates/i18n";

export type Replacement = {
  definition: ShownColumns;
  before: Cells;
  after: Cells;
};
export type MergePreview = { added: number; replaced: Replacement[] };

/** What merging a backup would do. */
export const previewMerge = async (backup: Backup): Promise<MergePreview> => {
  const previews = await forEachSection(
    backup,
    async ({ definition, useStore }, records): Promise<MergePreview> => {
      const { added, updated, replaced } = await runPaced(
        planMerge(
          definition,
          useStore.getState().records,
          records,
          nextStamp(),
        ),
      );
      return {
        added: added.length,
        replaced: updated.map((record, at) => ({
          definition,
          before: definition.toCells(replaced[at] ?? record),
          after: definition.toCells(record),
        })),
      };
    },
  );
  return {
    added: sumBy(previews, "added"),
    replaced: previews.flatMap(({ replaced }) => replaced),
  };
};

export const undoOfLastMerge: PrepareUndo = async (transaction) => {
  const parts: PreparedUndo[] = [];
  for (const { storage } of Object.values(SECTIONS)) {
    const part = await storage.prepareUndoOfLast(transaction, "merge");
    if (part) parts.push(part);
  }
  const total = (name: keyof UndoCounts) =>
    sumBy(parts, ({ counts }) => counts[name]);
  return (
    parts[0] && {
      stamp: parts[0].stamp,
      counts: {
        takenOut: total("takenOut"),
        reverted: total("reverted"),
        returned: total("returned"),
        kept: total("kept"),
      },
      writes: parts.flatMap(({ writes }) => writes),
    }
  );
};

/** Merges all sections or none. Resolves to whether it did. */
export const mergeBackup = async (backup: Backup): Promise<boolean> => {
  const counts = await reportFailure(
    database.transact(async ({ read, write }) => {
      const stamp = nextStamp();
      const merges = await forEachSection(
        backup,
        async ({ definition, storedList, storage }, theirs) => {
          const { records: mine } = await read(storedList);
          const plan = await runPaced(
            planMerge(definition, mine, theirs, stamp),
          );
          const writes = await storage.mergeWrites(mine, plan, stamp);
          return {
            added: plan.added.length,
            replaced: plan.updated.length + plan.removed.length,
            writes,
          };
        },
      );
      const [added, replaced] = [
        sumBy(merges, "added"),
        sumBy(merges, "replaced"),
      ];
      // A merge that changes nothing leaves the one before it to be undone.
      if (added + replaced > 0)
        await write(merges.flatMap(({ writes }) => writes));
      return { added, replaced };
    }),
  );
  if (!counts) return false;
  showToast(
    counts.added + counts.replaced === 0
      ? { message: t("import.nothingChanged") }
      : {
          message: t("restore.done"),
          detail: t("merge.done", counts),
          action: {
            label: t("action.undo"),
            onPress: () => void undo(undoOfLastMerge, "merge"),
          },
        },
  );
  return true;
};
