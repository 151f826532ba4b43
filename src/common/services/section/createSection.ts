import { create } from "zustand";
import { database } from "@/common/services/database";
import type { StoredRecord } from "@/core/records/types";
import type { SectionDefinition } from "@/core/sections/types";
import type { Transaction } from "@/core/storage/createDatabase";
import { openSection } from "@/core/storage/openSection";
import { createSectionStorage } from "@/core/storage/sectionStorage";

export type SectionState<Item> = {
  records: readonly Item[];
  status: "loading" | "ready" | "unreadable";
};

export type Section<Item extends StoredRecord> = ReturnType<
  typeof createSection<Item>
>;

const inOwnTransaction =
  <Args extends unknown[], Result>(
    job: (transaction: Transaction, ...args: Args) => Promise<Result>,
  ) =>
  (...args: Args) =>
    database.transact((transaction) => job(transaction, ...args));

/**
 * A section's store and the changes to it. The store changes only after the
 * write has succeeded, so a failed one leaves nothing to roll back.
 */
export const createSection = <Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
) => {
  const storage = createSectionStorage(definition);
  const { storedList } = storage;
  const useStore = create<SectionState<Item>>(() => ({
    records: [],
    status: "loading",
  }));
  database.watch(storedList, ({ records, health }) =>
    useStore.setState({
      records,
      status: health === "unreadable" ? "unreadable" : "ready",
    }),
  );
  return {
    definition,
    storedList,
    storage,
    useStore,
    open: inOwnTransaction((transaction) =>
      openSection(transaction, storedList, definition),
    ),
    change: inOwnTransaction(storage.change),
    prepareImport: inOwnTransaction(storage.prepareImport),
    saveImport: inOwnTransaction(storage.saveImport),
    canUndo: inOwnTransaction(storage.canUndo),
    readBases: inOwnTransaction(storage.readBases),
    noteExport: inOwnTransaction(storage.noteExport),
  };
};
