import type { Section } from "@/common/services/section/createSection";
import { type PrepareUndo, undo } from "@/common/services/section/undo";
import type { Decisions } from "@/core/merge/decide";
import type { ImportPlan } from "@/core/merge/types";
import { sizeOfRevision } from "@/core/records/revise";
import type { StoredRecord } from "@/core/records/types";
import { reportFailure, showToast } from "@/utils/services/feedback";
import type { Pacing } from "@/utils/services/pacing";
import { t } from "@/utils/translates/i18n";

export const undoOfLastImport =
  <Item extends StoredRecord>({ storage }: Section<Item>): PrepareUndo =>
  (transaction) =>
    storage.prepareUndoOfLast(transaction, "import");

/** Stores a confirmed plan. Resolves to whether it was saved. */
export const saveImport = async <Item extends StoredRecord>(
  section: Section<Item>,
  plan: ImportPlan<Item>,
  decisions: Decisions,
  pacing: Pacing,
): Promise<boolean> => {
  const change = await reportFailure(
    section.importRecords(plan, decisions, pacing),
  );
  if (!change) return false;
  const counts = {
    added: change.added.length,
    updated: change.updated.length,
    removed: change.removed.length,
  };
  showToast(
    sizeOfRevision(change) === 0
      ? { message: t("import.nothingChanged") }
      : {
          message: t(
            counts.removed > 0 ? "import.doneWithRemoved" : "import.done",
            counts,
          ),
          action: {
            label: t("import.undo"),
            onPress: () => void undo(undoOfLastImport(section), "import"),
          },
        },
  );
  return true;
};
