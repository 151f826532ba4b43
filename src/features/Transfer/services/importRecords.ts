import noop from "lodash/noop";
import type { Section } from "@/common/services/section/createSection";
import { type PrepareUndo, undo } from "@/common/services/section/undo";
import type { Decisions } from "@/core/merge/decide";
import type { ImportPlan } from "@/core/merge/types";
import { sizeOfRevision } from "@/core/records/revise";
import type { Change, StoredRecord } from "@/core/records/types";
import type { PreparedImport } from "@/core/storage/sectionStorage";
import { reportFailure, showToast } from "@/utils/services/feedback";
import type { Pacing } from "@/utils/services/pacing";
import { t } from "@/utils/translates/i18n";

const LARGE_IMPORT = 2000;

export const undoOfLastImport =
  <Item extends StoredRecord>({ storage }: Section<Item>): PrepareUndo =>
  (transaction) =>
    storage.prepareUndoOfLast(transaction, "import");

const announce = <Item extends StoredRecord>(
  section: Section<Item>,
  change: Change<Item>,
) => {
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
};

/** Saves one import. A large one gets ready while its preview is being read. */
export const createImportSaver = <Item extends StoredRecord>(
  section: Section<Item>,
) => {
  let ahead:
    | {
        plan: ImportPlan<Item>;
        decisions: Decisions;
        stop: AbortController;
        prepared: Promise<PreparedImport<Item>>;
      }
    | undefined;
  let onProgress: Pacing["onProgress"];

  const cancel = () => {
    ahead?.stop.abort();
    ahead = undefined;
  };

  const prepare = (plan: ImportPlan<Item>, decisions: Decisions) => {
    if (ahead?.plan === plan && ahead.decisions === decisions)
      return ahead.prepared;
    cancel();
    const stop = new AbortController();
    const pacing: Pacing = {
      signal: stop.signal,
      onProgress: (done) => onProgress?.(done),
    };
    ahead = {
      plan,
      decisions,
      stop,
      prepared: section.prepareImport(plan, decisions, pacing),
    };
    return ahead.prepared;
  };

  return {
    cancel,

    /** A failure here is reported by `save`, which waits for the same work. */
    getReady: (plan: ImportPlan<Item>, decisions: Decisions) => {
      if (plan.lines.length >= LARGE_IMPORT)
        prepare(plan, decisions).catch(noop);
    },

    /** Resolves to whether it was saved. */
    save: async (
      plan: ImportPlan<Item>,
      decisions: Decisions,
      pacing: Pacing,
    ): Promise<boolean> => {
      ({ onProgress } = pacing);
      const change = await reportFailure(
        prepare(plan, decisions).then((prepared) =>
          section.saveImport(prepared, pacing),
        ),
      );
      cancel();
      if (change) announce(section, change);
      return !!change;
    },
  };
};
