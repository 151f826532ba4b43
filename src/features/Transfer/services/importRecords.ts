import type { Section } from "@/common/services/section/createSection";
import type { Decisions } from "@/core/merge/decide";
import type { ImportPlan } from "@/core/merge/plan";
import type { StoredRecord } from "@/core/records/types";
import { reportFailure, showToast } from "@/utils/services/feedback";
import type { Pacing } from "@/utils/services/pacing";
import { t } from "@/utils/translates/i18n";

export const undoLastImport = async <Item extends StoredRecord>(
  section: Section<Item>,
): Promise<boolean> => {
  const isUndone = await reportFailure(section.undoLastImport());
  if (isUndone) showToast({ message: t("import.undone") });
  return !!isUndone;
};

/** Stores a confirmed plan. Resolves to whether it was saved. */
export const saveImport = async <Item extends StoredRecord>(
  section: Section<Item>,
  plan: ImportPlan<Item>,
  decisions: Decisions,
  pacing: Pacing,
): Promise<boolean> => {
  const undoRecord = await reportFailure(
    section.importRecords(plan, decisions, pacing),
  );
  if (!undoRecord) return false;
  const added = undoRecord.added.length;
  const counts = {
    added,
    updated: undoRecord.replaced.length,
    removed: undoRecord.removed.length,
  };
  showToast(
    added + counts.updated + counts.removed === 0
      ? { message: t("import.nothingChanged") }
      : {
          message: t(
            counts.removed > 0 ? "import.doneWithRemoved" : "import.done",
            counts,
          ),
          action: {
            label: t("import.undo"),
            onPress: () => void undoLastImport(section),
          },
        },
  );
  return true;
};
