import { type Categorised, spellCategory } from "@/utils/functions/categories";
import type { StoredRecord } from "@/utils/functions/records/types";
import { reportFailure } from "@/utils/services/feedback";
import { offerUndo } from "@/utils/services/section/actions";
import type { Section } from "@/utils/services/section/createSection";
import { t } from "@/utils/translates/i18n";

/**
 * Moves the chosen records to a category, in one change with Undo. Renaming,
 * merging and splitting are all this. Resolves to whether it was saved.
 */
export const moveToCategory = async <Item extends StoredRecord & Categorised>(
  section: Section<Item>,
  isChosen: (record: Item) => boolean,
  target: string,
): Promise<boolean> => {
  // Notes are listed by `updatedAt`, and filing them anew must not shuffle them.
  const timeField = section.format.rules.keyOf ? "updatedAt" : "refiledAt";
  let category = target;
  const receipt = await reportFailure(
    section.change((records, stamp) => {
      const staying = records.filter((record) => !isChosen(record));
      category = spellCategory(staying, target);
      return {
        updated: records
          .filter((record) => record.category !== category && isChosen(record))
          .map((record) => ({ ...record, category, [timeField]: stamp })),
      };
    }),
  );
  if (!receipt) return false;
  const count = receipt.replaced.length;
  offerUndo(section, receipt, t("categories.moved", { count, category }));
  return true;
};
