import type { Section } from "@/common/services/section/createSection";
import { offerUndo } from "@/common/services/section/undo";
import { createIdSource } from "@/core/records/identity";
import { editedRecord, lastChange, newRecord } from "@/core/records/record";
import type { Fields, UndoRecord, StoredRecord } from "@/core/records/types";
import type { Target } from "@/core/sections/types";
import { Refusal } from "@/utils/functions/problem";
import { abridge, firstLine } from "@/utils/functions/text";
import { ask, reportFailure } from "@/utils/services/feedback";
import { t } from "@/utils/translates/i18n";

export const findRecord = <Item extends StoredRecord>(
  records: readonly Item[],
  id: string | undefined,
): Item | undefined =>
  id === undefined ? undefined : records.find((record) => record.id === id);

type Draft<Item> = {
  fields: Fields<Item>;
  /** Another record that this one takes the place of. */
  displaced?: Item;
};

/**
 * Saves what an editor holds over the record it `opened`, or as a new record.
 * Resolves to the stored record, or to nothing if it was not saved.
 */
export const saveRecord = async <Item extends StoredRecord>(
  section: Section<Item>,
  opened: Item | undefined,
  toDraft: (target: Target<Item>, records: readonly Item[]) => Draft<Item>,
): Promise<Item | undefined> => {
  const seen = findRecord(section.useStore.getState().records, opened?.id);
  if (opened && seen && lastChange(seen) !== lastChange(opened)) {
    const title = t("editor.changedElsewhere");
    if (!(await ask({ title, confirmLabel: t("action.overwrite") }))) return;
  }
  let saved: Item | undefined;
  const change = section.change((records, stamp) => {
    const current = findRecord(records, opened?.id);
    if (current && seen && lastChange(current) !== lastChange(seen)) {
      throw new Refusal({ code: "changedMeanwhile" });
    }
    const id = current?.id ?? createIdSource(stamp)();
    const { fields, displaced } = toDraft({ id, stamp, current }, records);
    const kept = current ?? displaced;
    saved = kept
      ? editedRecord(kept, fields, stamp)
      : newRecord(id, fields, stamp);
    return {
      [kept ? "updated" : "added"]: [saved],
      removed: current && displaced ? [displaced] : [],
    };
  });
  return (await reportFailure(change)) && saved;
};

/** Asks first. Resolves to its undo record once the record is gone. */
export const deleteRecord = async <Item extends StoredRecord>(
  section: Section<Item>,
  id: string,
  name: string,
): Promise<UndoRecord<Item> | undefined> => {
  const isConfirmed = await ask({
    title: t(`${section.definition.name}.deleteQuestion`),
    detail: abridge(firstLine(name), 200),
    confirmLabel: t("action.delete"),
    isDestructive: true,
  });
  if (!isConfirmed) return undefined;
  return reportFailure(
    section.change((records) => ({
      removed: records.filter((record) => record.id === id),
    })),
  );
};

/** `deleteRecord`, with Undo on its toast. */
export const deleteWithUndo: typeof deleteRecord = async (
  section,
  id,
  name,
) => {
  const undoRecord = await deleteRecord(section, id, name);
  if (undoRecord) offerUndo(section, undoRecord, t("list.deleted"));
  return undoRecord;
};
