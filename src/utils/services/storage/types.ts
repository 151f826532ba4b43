/** The key-value store under the app: AsyncStorage, or IndexedDB on web. */
export type KeyValueStore = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  keys: () => Promise<readonly string[]>;
  /** Rejects where a browser's settings deny the page its storage. */
  checkAccess?: () => Promise<unknown>;
  /** iOS forgets a key that it failed to read, for good at the next write. */
  forgetsUnreadKeys?: boolean;
  /** Present where other browser tabs use the same store. */
  sharing?: {
    exclusively: <Result>(job: () => Promise<Result>) => Promise<Result>;
    announceChange: () => void;
    onChange: (listener: () => void) => void;
  };
};
