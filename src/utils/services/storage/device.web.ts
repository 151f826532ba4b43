import { createStore, del, get, set } from "idb-keyval";
import once from "lodash/once";
import type { Device } from "@/utils/services/storage/types";

const NAME = "personal-diary-todo";
const store = createStore(NAME, "values");
const otherTabs = new BroadcastChannel(NAME);

// Without this a browser may drop the data when its disk runs low.
const askToPersist = once(() => void navigator.storage?.persist());

/** AsyncStorage is localStorage on web, which holds only 5 MB. */
export const device: Device = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => {
    askToPersist();
    return set(key, value, store);
  },
  removeItem: (key) => del(key, store),
  sharing: {
    // Locks exist only on localhost and HTTPS.
    exclusively: async (job) =>
      navigator.locks ? await navigator.locks.request(NAME, job) : job(),
    announceChange: () => otherTabs.postMessage(undefined),
    onChange: (listener) => otherTabs.addEventListener("message", listener),
  },
};
