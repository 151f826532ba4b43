import { useEffect, useState } from "react";
import { createStore, useStore } from "zustand";
import { startWork } from "@/common/services/startWork";
import type { RecordRules, StoredRecord } from "@/core/records/types";
import { buildIndex, type SearchIndex } from "@/core/search/searchIndex";

/** An index, and the records that it was built from. */
type Indexed<Item> = { index: SearchIndex<Item>; basis?: readonly Item[] };

const NO_INDEX: Indexed<never> = { index: [] };

/**
 * Keeps the records' search index ready. It is handed out only `isInUse`, so
 * that a list is not drawn again for an index that nothing reads.
 */
export const useSearchIndex = <Item extends StoredRecord>(
  records: readonly Item[],
  rules: RecordRules<Item>,
  isInUse: boolean,
): Indexed<Item> => {
  const [store] = useState(() => createStore<Indexed<Item>>(() => NO_INDEX));
  // Folded after the rows are drawn, and then only where they changed.
  useEffect(
    () =>
      startWork(buildIndex(records, rules, store.getState().index), (index) =>
        store.setState({ index, basis: records }),
      ),
    [store, records, rules],
  );
  return useStore(store, (indexed) => (isInUse ? indexed : NO_INDEX));
};
