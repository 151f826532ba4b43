/** The key-value store under the app: AsyncStorage, or IndexedDB on web. */
export type Device = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  /** iOS forgets a key that it failed to read, for good at the next write. */
  forgetsUnreadKeys?: boolean;
  /** Present where other browser tabs use the same store. */
  sharing?: {
    exclusively: <Result>(job: () => Promise<Result>) => Promise<Result>;
    announceChange: () => void;
    onChange: (listener: () => void) => void;
  };
};

/** A list of records under one storage key. */
export type Shelf<Item> = {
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
