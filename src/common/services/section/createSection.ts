import { create } from "zustand";
import { database } from "@/common/services/database";
import type { ExportScope } from "@/core/formats/types";
import { confirmImport } from "@/core/importing";
import type { Decisions } from "@/core/merge/decide";
import type { ImportPlan, PastExport } from "@/core/merge/plan";
import { nextStamp } from "@/core/records/identity";
import {
  applyRevision,
  planUndo,
  type Revised,
  sizeOfRevision,
} from "@/core/records/revise";
import type { UndoRecord, Revision, StoredRecord } from "@/core/records/types";
import type { SectionDefinition } from "@/core/sections/types";
import type { Transaction, Write } from "@/core/storage/createDatabase";
import {
  fromUndoLines,
  historyLists,
  toUndoLines,
} from "@/core/storage/history";
import { openSection } from "@/core/storage/openSection";
import type { StoredList } from "@/core/storage/types";
import { Refusal } from "@/utils/functions/problem";
import type { Work } from "@/utils/functions/work";
import { logAs } from "@/utils/services/logger";
import { type Pacing, runPaced } from "@/utils/services/pacing";

const REMEMBERED_EXPORTS = 100;

export type SectionState<Item> = {
  records: readonly Item[];
  status: "loading" | "ready" | "unreadable";
};

/** Decides on a change, given the records as they are at that moment. */
export type Reviser<Item> = (
  records: readonly Item[],
  stamp: string,
) => Revision<Item>;

export type Section<Item extends StoredRecord> = ReturnType<
  typeof createSection<Item>
>;

/**
 * A section's store and the changes to it. The store changes only after the
 * write has succeeded, so a failed one leaves nothing to roll back.
 */
export const createSection = <Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
) => {
  const storedList: StoredList<Item> = {
    key: definition.name,
    isRecord: definition.isRecord,
  };
  const history = historyLists(definition);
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

  const revise = (
    toWork: (records: readonly Item[], stamp: string) => Work<Revised<Item>>,
    pacing: Pacing | undefined,
    alsoWrite: (undoRecord: UndoRecord<Item>) => Write[],
  ) =>
    database.transact(async ({ read, write }) => {
      const { records: before } = await read(storedList);
      const stamp = nextStamp();
      const { records, replaced, revision } = await runPaced(
        toWork(before, stamp),
        pacing,
      );
      const undoRecord = { stamp, replaced, removed: revision.removed ?? [] };
      if (sizeOfRevision(revision) > 0) {
        await write(
          [{ storedList, records }, ...alsoWrite(undoRecord)],
          pacing,
        );
      }
      return { ...undoRecord, added: revision.added ?? [] };
    });

  const takeBack = async (
    { read, write }: Transaction,
    undoRecord: UndoRecord<Item>,
    alsoWrite: Write[],
  ) => {
    const { records: before } = await read(storedList);
    const undo = await runPaced(planUndo(before, undoRecord, definition));
    const { records } = await runPaced(applyRevision(before, undo, definition));
    // An export made in between lacks what comes back now, with its old times,
    // so importing it must not offer to remove that.
    const pastExports = (await read(history.exports)).records.map((past) =>
      past.exportedAt > undoRecord.stamp
        ? { ...past, offersNoRemoval: true }
        : past,
    );
    await write([
      { storedList, records },
      { storedList: history.exports, records: pastExports },
      ...alsoWrite,
    ]);
    return true;
  };

  const forgetImport: Write = { storedList: history.lastImport, records: [] };

  return {
    definition,
    storedList,
    useStore,
    /** Resolves to whether bad data was found and set aside. */
    open: () =>
      database.transact((transaction) =>
        openSection(transaction, storedList, definition),
      ),

    change: (reviser: Reviser<Item>) =>
      revise(
        (records, stamp) =>
          applyRevision(records, reviser(records, stamp), definition),
        undefined,
        () => [],
      ),

    undo: (undoRecord: UndoRecord<Item>) =>
      database.transact((transaction) => takeBack(transaction, undoRecord, [])),

    /** A change that `undoLastImport` can take back, also after a restart. */
    importRecords: (
      plan: ImportPlan<Item>,
      decisions: Decisions,
      pacing?: Pacing,
    ) =>
      revise(
        (records, stamp) => {
          // What the user confirmed is no longer what would happen.
          if (records !== plan.basis)
            throw new Refusal({ code: "changedMeanwhile" });
          return confirmImport(definition, plan, decisions, stamp);
        },
        pacing,
        (undoRecord) => [
          // An old undo record that cannot be read must not block new imports.
          { ...forgetImport, records: toUndoLines(undoRecord), isForced: true },
        ],
      ),

    undoLastImport: () =>
      database.transact(async (transaction) => {
        const { records } = await transaction.read(history.lastImport);
        const undoRecord = fromUndoLines(records);
        return (
          !!undoRecord && takeBack(transaction, undoRecord, [forgetImport])
        );
      }),

    readHistory: () =>
      database.transact(async ({ read }) => {
        const { records, health } = await read(history.lastImport);
        return {
          // Half of an undo record would take back half of an import.
          canUndoImport: health === "sound" && records.length > 0,
          pastExports: (await read(history.exports)).records,
        };
      }),

    /** The records at one instant, which is remembered as an export's time. */
    beginExport: (scope: ExportScope, category?: string) =>
      database.transact(async ({ read, write }) => {
        const { records, health } = await read(storedList);
        const made: PastExport = {
          exportedAt: nextStamp(),
          // What could not be read is not in the file, and was not deleted.
          offersNoRemoval: health === "unreadable",
          scope,
          category,
        };
        const past = (await read(history.exports)).records;
        const recent = [made, ...past].slice(0, REMEMBERED_EXPORTS);
        // When storage is failing, an export is needed most.
        await write([{ storedList: history.exports, records: recent }]).catch(
          logAs("note an export"),
        );
        return { records, made };
      }),

    /** The writes of a restore, after which the history no longer applies. */
    replaceWrites: (records: readonly Item[], isForced = true): Write[] =>
      [
        { storedList, records },
        { storedList: history.exports, records: [] },
        forgetImport,
      ].map((one) => ({ ...one, isForced })),
  };
};
