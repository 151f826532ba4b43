import { database } from "@/common/services/database";
import type { Section } from "@/common/services/section/createSection";
import type { Change, StoredRecord } from "@/core/records/types";
import type { Transaction } from "@/core/storage/createDatabase";
import type {
  LastingChange,
  PreparedUndo,
  UndoCounts,
} from "@/core/storage/sectionStorage";
import { localDayAndTime } from "@/utils/functions/dates";
import { ask, reportFailure, showToast } from "@/utils/services/feedback";
import { t } from "@/utils/translates/i18n";

export type PrepareUndo = (
  transaction: Transaction,
) => Promise<PreparedUndo | undefined>;

const describeCounts = (counts: UndoCounts, tense: "would" | "did"): string =>
  (["takenOut", "reverted", "returned", "kept"] as const)
    .filter((name) => counts[name] > 0)
    .map((name) => t(`undo.${tense}.${name}`, { count: counts[name] }))
    .join(" ");

/** Takes a change back and says what that did. Resolves to whether it was saved. */
export const undo = async (
  prepare: PrepareUndo,
  kind: LastingChange | "change",
): Promise<boolean> => {
  const done = await reportFailure(
    database.transact(async (transaction) => {
      const prepared = await prepare(transaction);
      if (prepared) await transaction.write(prepared.writes);
      return { counts: prepared?.counts };
    }),
  );
  if (!done) return false;
  const { counts } = done;
  const isAnyUndone =
    counts && counts.takenOut + counts.reverted + counts.returned > 0;
  showToast({
    message: t(isAnyUndone ? `undo.done.${kind}` : "undo.nothing"),
    detail: counts && describeCounts(counts, "did"),
  });
  return true;
};

/** Says when the change was and what would go, and undoes it if the user agrees. */
export const askAndUndo = async (
  prepare: PrepareUndo,
  kind: LastingChange,
): Promise<boolean> => {
  const prepared = await reportFailure(database.transact(prepare));
  const isWanted =
    !!prepared &&
    (await ask({
      title: t(`undo.question.${kind}`, {
        when: localDayAndTime(prepared.stamp),
      }),
      detail: describeCounts(prepared.counts, "would") || t("undo.nothing"),
      confirmLabel: t("action.undo"),
      isDestructive: true,
    }));
  return isWanted && undo(prepare, kind);
};

/** Shows a toast from which a change can be taken back. */
export const offerUndo = <Item extends StoredRecord>(
  { storage }: Section<Item>,
  change: Change<Item>,
  message: string,
): void =>
  showToast({
    message,
    action: {
      label: t("action.undo"),
      onPress: () =>
        void undo(
          (transaction) => storage.prepareUndoOf(transaction, change),
          "change",
        ),
    },
  });
