import type { Section } from "@/common/services/section/createSection";
import { offerUndo } from "@/common/services/section/undo";
import { createIdSource } from "@/core/records/identity";
import { editedRecord, lastChange, newRecord } from "@/core/records/record";
import type { Fields, StoredRecord } from "@/core/records/types";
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

/** Returns a test of whether a record is one of these, in any version. */
export const isAmong = (records: readonly StoredRecord[]) => {
  const ids = new Set(records.map(({ id }) => id));
  return ({ id }: StoredRecord): boolean => ids.has(id);
};

type Draft<Item> = {
  fields: Fields<Item>;
  /** Another record that gets the fields, while the opened one is removed. */
  displaced?: Item;
  /** Where given, a toast says this and offers Undo. */
  undoMessage?: string;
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
  let undoMessage: string | undefined;
  const pending = section.change((records, stamp) => {
    const current = findRecord(records, opened?.id);
    if (current && seen && lastChange(current) !== lastChange(seen)) {
      throw new Refusal({ code: "changedMeanwhile" });
    }
    const id = current?.id ?? createIdSource(stamp)();
    const draft = toDraft({ id, stamp, current }, records);
    const { fields, displaced } = draft;
    undoMessage = draft.undoMessage;
    const kept = displaced ?? current;
    saved = kept
      ? editedRecord(kept, fields, stamp)
      : newRecord(id, fields, stamp);
    return {
      [kept ? "updated" : "added"]: [saved],
      removed: current && displaced ? [current] : [],
    };
  });
  const change = await reportFailure(pending);
  if (change && undoMessage) offerUndo(section, change, undoMessage);
  return change && saved;
};

/** Resolves to the change, or to nothing if it was not saved. */
export const removeChosen = <Item extends StoredRecord>(
  section: Section<Item>,
  isChosen: (record: Item) => boolean,
) =>
  reportFailure(
    section.change((records) => ({ removed: records.filter(isChosen) })),
  );

/** Asks first. Resolves to the change once the chosen records are gone. */
export const deleteChosen = async <Item extends StoredRecord>(
  section: Section<Item>,
  isChosen: (record: Item) => boolean,
  { title, detail }: { title: string; detail: string },
) => {
  const isConfirmed = await ask({
    title,
    detail: abridge(detail, 200),
    confirmLabel: t("action.delete"),
    isDestructive: true,
  });
  return isConfirmed ? removeChosen(section, isChosen) : undefined;
};

/** `deleteChosen` for one record, which the question calls by `name`. */
export const deleteRecord = <Item extends StoredRecord>(
  section: Section<Item>,
  id: string,
  name: string,
) =>
  deleteChosen(section, (record) => record.id === id, {
    title: t(`${section.definition.name}.deleteQuestion`),
    detail: firstLine(name),
  });

/** `deleteRecord`, with Undo on its toast. */
export const deleteWithUndo: typeof deleteRecord = async (
  section,
  id,
  name,
) => {
  const change = await deleteRecord(section, id, name);
  if (change) offerUndo(section, change, t("list.deleted"));
  return change;
};
