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
  /** The part numbers that the head lists, readable or not. */
  listed: readonly number[];
  /**
   * "damaged": bad JSON was set aside, and `records` is the rest.
   * "salvaged": the head was bad, so `records` may be unordered and repeat.
   * "unreadable": a read failed, so `records` may be incomplete.
   */
  health: "sound" | "damaged" | "salvaged" | "unreadable";
};
