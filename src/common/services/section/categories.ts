import { removeChosen } from "@/common/services/section/actions";
import type { Section } from "@/common/services/section/createSection";
import { offerUndo } from "@/common/services/section/undo";
import {
  type Categorised,
  type CategoryCount,
  spellCategory,
} from "@/core/records/categories";
import { refiledRecord } from "@/core/records/record";
import type { StoredRecord } from "@/core/records/types";
import { DEFAULT_CATEGORY } from "@/utils/constants/limits";
import { askWhich, reportFailure } from "@/utils/services/feedback";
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
  let category = target;
  const change = await reportFailure(
    section.change((records, stamp) => {
      const staying = records.filter((record) => !isChosen(record));
      category = spellCategory(staying, target);
      return {
        updated: records
          .filter((record) => record.category !== category && isChosen(record))
          .map((record) => refiledRecord(record, category, stamp)),
      };
    }),
  );
  if (!change) return false;
  const count = change.replaced.length;
  offerUndo(section, change, t("categories.moved", { count, category }));
  return true;
};

/** Asks whether its records go with it or to General. Either has Undo. */
export const deleteCategory = async <Item extends StoredRecord & Categorised>(
  section: Section<Item>,
  { name, count }: CategoryCount,
): Promise<void> => {
  const holds = section.definition.name === "notes" ? "Notes" : "Entries";
  const answer = await askWhich({
    title: t("categories.deleteQuestion", { name }),
    detail: t(`categories.holds${holds}`, { count }),
    otherLabel:
      name === DEFAULT_CATEGORY
        ? undefined
        : t("categories.moveTo", { name: DEFAULT_CATEGORY }),
    confirmLabel: t(`categories.delete${holds}`, { count }),
    isDestructive: true,
  });
  const isInIt = ({ category }: Item) => category === name;
  if (answer === "other")
    await moveToCategory(section, isInIt, DEFAULT_CATEGORY);
  if (answer !== "confirm") return;
  const change = await removeChosen(section, isInIt);
  if (change) offerUndo(section, change, t("categories.deleted", { name }));
};
