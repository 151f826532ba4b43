import type { Fields, StoredRecord } from "@/core/records/types";

/** When the record last changed in any way. */
export const lastChange = ({ updatedAt, refiledAt }: StoredRecord): string =>
  refiledAt !== undefined && refiledAt > updatedAt ? refiledAt : updatedAt;

export const newRecord = <Item extends StoredRecord>(
  id: string,
  fields: Fields<Item>,
  stamp: string,
): Item => ({ id, ...fields, createdAt: stamp, updatedAt: stamp }) as Item;

export const editedRecord = <Item extends StoredRecord>(
  record: Item,
  fields: Partial<Fields<Item>>,
  stamp: string,
): Item => ({ ...record, ...fields, updatedAt: stamp });

/** The record in another category, at the place in its list that it had. */
export const refiledRecord = <Item extends StoredRecord & { category: string }>(
  record: Item,
  category: string,
  stamp: string,
): Item => ({ ...record, category, refiledAt: stamp });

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
