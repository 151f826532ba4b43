import { Refusal } from "@/utils/functions/problem";
import type { StoredRecord } from "@/utils/functions/records/types";
import { type Decisions, toRevision } from "@/utils/functions/textFile/decide";
import type { ImportPlan } from "@/utils/functions/textFile/plan";
import { stage } from "@/utils/functions/work";
import { reportFailure, showToast } from "@/utils/services/feedback";
import { createIdSource } from "@/utils/services/identity";
import { type Pacing, runPaced } from "@/utils/services/pacing";
import type { Section } from "@/utils/services/section/createSection";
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
  let added = 0;
  const receipt = await reportFailure(
    section.importRecords(async (records, stamp) => {
      // What the user confirmed is no longer what would happen.
      if (records !== plan.basis)
        throw new Refusal({ code: "changedMeanwhile" });
      const work = toRevision(
        plan,
        decisions,
        section.format,
        stamp,
        createIdSource(stamp),
      );
      const revision = await runPaced(stage(0, 0.2, work), pacing);
      added = revision.added?.length ?? 0;
      return revision;
    }, pacing),
  );
  if (!receipt) return false;
  const counts = {
    added,
    updated: receipt.replaced.length,
    removed: receipt.removed.length,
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
