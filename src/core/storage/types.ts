/** A list of records under one storage key. */
export type StoredList<Item> = {
  key: string;
  isRecord: (value: unknown) => value is Item;
};

/** One stored JSON array of a list that is too large for a single value. */
export type Part<Item> = {
  number: number;
  items: readonly Item[];
  length: number;
};

/** A list as it was last read or written. */
export type Snapshot<Item> = {
  records: readonly Item[];
  /** The text under the list's own key. */
  head: string | null;
  parts: readonly Part<Item>[];
  /** The numbers of its parts, readable or not. */
  listed: readonly number[];
  /**
   * "damaged": bad JSON was set aside or a part is gone, and `records` is the rest.
   * "salvaged": parts were found that the head lacks, so `records` may be unordered and repeat.
   * "unreadable": a read failed, so `records` may also be incomplete.
   */
  health: "sound" | "damaged" | "salvaged" | "unreadable";
};
