import type { SectionName } from "@/utils/functions/problem";

export type StoredRecord = {
  id: string;
  createdAt: string;
  updatedAt: string;
  /** When its category last changed. */
  refiledAt?: string;
  /** When its other fields last changed, if `updatedAt` has moved on since. */
  textEditedAt?: string;
};

/** A record's own fields, without its id and times. */
export type Fields<Item> = Omit<Item, keyof StoredRecord>;

/** What the shared list, search and storage code needs to know of a section. */
export type RecordRules<Item extends StoredRecord> = {
  name: SectionName;
  /** A quick test of a stored value's shape. */
  isRecord: (value: unknown) => value is Item;
  /** List order. Different records never tie. */
  compare: (a: Item, b: Item) => number;
  /** The text that `compare` orders A–Z, so that the order follows the locale. */
  alphabeticalKeyOf?: (record: Item) => string;
  /** What no two records may share. */
  uniqueKeyOf?: (record: Item) => string;
  /** Whether a search lists its best matches first, not in list order. */
  isRanked?: boolean;
  /** The searched fields, joined with `FIELD_END`. */
  searchText: (record: Item) => string;
  tagsOf?: (record: Item) => readonly string[];
};

/** One all-or-nothing change to a section. */
export type Revision<Item> = {
  added?: readonly Item[];
  /** Each takes the place of the stored record with its id. */
  updated?: readonly Item[];
  removed?: readonly Item[];
};

/** A revision that was applied, from which it can be taken back. */
export type Change<Item> = Required<Revision<Item>> & {
  stamp: string;
  /** The records that `updated` took the place of. */
  replaced: readonly Item[];
};
