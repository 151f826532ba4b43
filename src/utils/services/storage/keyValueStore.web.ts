import { createStore, delMany, get, keys, setMany } from "idb-keyval";
import once from "lodash/once";
import { logAs } from "@/utils/services/logger";
import type { KeyValueStore } from "@/utils/services/storage/types";

const NAME = "personal-diary-todo";
const store = createStore(NAME, "values");
// Made late, since a browser that blocks site data may refuse it.
const otherTabs = once(() => new BroadcastChannel(NAME));

// Without this a browser may drop the data when its disk runs low.
const askToPersist = once(
  () =>
    void navigator.storage?.persist().catch(logAs("ask to keep the storage")),
);

/** Calls made together share a transaction, which halves the time of many. */
const inBatches = <Item>(run: (items: Item[]) => Promise<void>) => {
  let waiting: Item[] = [];
  let done = Promise.resolve();
  return (item: Item) => {
    if (waiting.push(item) === 1) {
      done = Promise.resolve().then(() => {
        const items = waiting;
        waiting = [];
        return run(items);
      });
    }
    return done;
  };
};

const put = inBatches<[string, string]>((entries) => setMany(entries, store));

/** AsyncStorage is localStorage on web, which holds only 5 MB. */
export const keyValueStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => {
    askToPersist();
    return put([key, value]);
  },
  removeItem: inBatches((keys) => delMany(keys, store)),
  keys: () => keys<string>(store),
  checkAccess: async () => get("", store),
  sharing: {
    // Locks exist only on localhost and HTTPS.
    exclusively: async (job) =>
      navigator.locks ? await navigator.locks.request(NAME, job) : job(),
    announceChange: () => otherTabs().postMessage(undefined),
    onChange: (listener) => otherTabs().addEventListener("message", listener),
  },
};
