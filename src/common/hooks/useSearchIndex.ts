import { useEffect, useState } from "react";
import { createStore, useStore } from "zustand";
import type { RecordRules, StoredRecord } from "@/core/records/types";
import { buildIndex, type SearchIndex } from "@/core/search/searchIndex";
import { nextTask } from "@/utils/services/nextTask";
import { Cancelled, runPaced } from "@/utils/services/pacing";

const NO_INDEX: SearchIndex<never> = [];

/**
 * Keeps the records' search index ready. It is handed out only `isInUse`, so
 * that a list is not drawn again for an index that nothing reads.
 */
export const useSearchIndex = <Item extends StoredRecord>(
  records: readonly Item[],
  rules: RecordRules<Item>,
  isInUse: boolean,
): SearchIndex<Item> => {
  const [store] = useState(() =>
    createStore<SearchIndex<Item>>(() => NO_INDEX),
  );
  // Folded after the rows are drawn, and then only where they changed.
  useEffect(() => {
    const stop = new AbortController();
    const build = buildIndex(records, rules, store.getState());
    nextTask()
      .then(() => runPaced(build, { signal: stop.signal }))
      .then(
        (built) => store.setState(built, true),
        (error: unknown) => {
          if (!(error instanceof Cancelled)) throw error;
        },
      );
    return () => stop.abort();
  }, [store, records, rules]);
  return useStore(store, (index) => (isInUse ? index : NO_INDEX));
};
