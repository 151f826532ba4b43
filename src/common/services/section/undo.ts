import type { Section } from "@/common/services/section/createSection";
import type { StoredRecord, UndoRecord } from "@/core/records/types";
import { reportFailure, showToast } from "@/utils/services/feedback";
import { t } from "@/utils/translates/i18n";

/** Shows a toast from which a change can be taken back. */
export const offerUndo = <Item extends StoredRecord>(
  section: Section<Item>,
  undoRecord: UndoRecord<Item>,
  message: string,
): void =>
  showToast({
    message,
    action: {
      label: t("action.undo"),
      onPress: () => void reportFailure(section.undo(undoRecord)),
    },
  });
