import type { Fields, StoredRecord } from "@/core/records/types";

/** When the record last changed in any way. */
export const lastChange = ({ updatedAt, refiledAt }: StoredRecord): string =>
  refiledAt !== undefined && refiledAt > updatedAt ? refiledAt : updatedAt;

export const newRecord = <Item extends StoredRecord>(
  id: string,
  fields: Fields<Item>,
  stamp: string,
): Item => ({ id, ...fields, createdAt: stamp, updatedAt: stamp }) as Item;

/** When a field other than the category last changed. */
export const lastTextEdit = ({
  updatedAt,
  textEditedAt,
}: StoredRecord): string => textEditedAt ?? updatedAt;

/** A change is later than the one before it, also on a clock that was set back. */
const stampAfter = (record: StoredRecord, stamp: string): string => {
  const last = lastChange(record);
  if (stamp > last) return stamp;
  const next = new Date(Date.parse(last) + 1).toJSON();
  return next > last ? next : stamp;
};

/** The record with new fields, noting whether its text or its category changed. */
export const editedRecord = <Item extends StoredRecord>(
  record: Item,
  fields: Partial<Fields<Item>>,
  stamp: string,
): Item => {
  const updatedAt = stampAfter(record, stamp);
  const edited: Item = { ...record, ...fields, updatedAt };
  const changed = (Object.keys(fields) as (keyof Item)[]).filter(
    (name) => name !== "tags" && edited[name] !== record[name],
  );
  if (changed.includes("category" as keyof Item)) edited.refiledAt = updatedAt;
  if (changed.every((name) => name === "category"))
    edited.textEditedAt = lastTextEdit(record);
  else delete edited.textEditedAt;
  return edited;
};

/** Another version of a record, linked to the calendar event that this device has. */
export const withLinkOf = <Item extends StoredRecord>(
  current: Item,
  version: Item,
): Item =>
  "calendarEventId" in current
    ? { ...version, calendarEventId: current.calendarEventId }
    : version;

/** The record in another category, at the place in its list that it had. */
export const refiledRecord = <Item extends StoredRecord>(
  record: Item,
  category: string,
  stamp: string,
): Item => ({ ...record, category, refiledAt: stampAfter(record, stamp) });

/** A stored value whose other fields are still to be checked. */
export const isStoredRecord = (
  value: unknown,
): value is StoredRecord & Record<string, unknown> => {
  const record = value as Partial<StoredRecord> | null;
  return (
    typeof record?.id === "string" &&
    typeof record.createdAt === "string" &&
    typeof record.updatedAt === "string"
  );
};
