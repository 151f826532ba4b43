import { create } from "zustand";
import {
  applyRevision,
  planUndo,
  sizeOfRevision,
} from "@/utils/functions/records/revise";
import type {
  Receipt,
  Revision,
  StoredRecord,
} from "@/utils/functions/records/types";
import type {
  ExportScope,
  FileFormat,
  PastExport,
} from "@/utils/functions/textFile/types";
import { stage } from "@/utils/functions/work";
import { nextStamp } from "@/utils/services/identity";
import { type Pacing, runPaced } from "@/utils/services/pacing";
import {
  fromReceiptLines,
  historyShelves,
  toReceiptLines,
} from "@/utils/services/section/history";
import { openSection } from "@/utils/services/section/open";
import type {
  Transaction,
  Write,
} from "@/utils/services/storage/createDatabase";
import { database } from "@/utils/services/storage/database";
import type { Shelf } from "@/utils/services/storage/types";

const REMEMBERED_EXPORTS = 100;

export type SectionState<Item> = {
  records: readonly Item[];
  status: "loading" | "ready" | "unreadable";
};

/** Decides on a change, given the records as they are at that moment. */
export type Reviser<Item> = (
  records: readonly Item[],
  stamp: string,
) => Revision<Item> | Promise<Revision<Item>>;

export type Section<Item extends StoredRecord> = ReturnType<
  typeof createSection<Item>
>;

/**
 * A section's store and the changes to it. The store changes only after the
 * write has succeeded, so a failed one leaves nothing to roll back.
 */
export const createSection = <Item extends StoredRecord>(
  format: FileFormat<Item>,
) => {
  const { rules } = format;
  const shelf: Shelf<Item> = { key: rules.name, isRecord: rules.isRecord };
  const history = historyShelves(format);
  const useStore = create<SectionState<Item>>(() => ({
    records: [],
    status: "loading",
  }));
  database.watch(shelf, ({ records, health }) =>
    useStore.setState({
      records,
      status: health === "unreadable" ? "unreadable" : "ready",
    }),
  );

  const revise = (
    reviser: Reviser<Item>,
    pacing: Pacing | undefined,
    alsoWrite: (receipt: Receipt<Item>) => Write[],
  ) =>
    database.transact(async ({ read, write }): Promise<Receipt<Item>> => {
      const { records: before } = await read(shelf);
      const stamp = nextStamp();
      const revision = await reviser(before, stamp);
      const work = stage(0.2, 0.8, applyRevision(before, revision, rules));
      const { records, replaced } = await runPaced(work, pacing);
      const receipt = { stamp, replaced, removed: revision.removed ?? [] };
      if (sizeOfRevision(revision) > 0) {
        await write([{ shelf, records }, ...alsoWrite(receipt)], {
          signal: pacing?.signal,
          onProgress: (done) => pacing?.onProgress?.(0.8 + done * 0.2),
        });
      }
      return receipt;
    });

  const takeBack = async (
    { read, write }: Transaction,
    receipt: Receipt<Item>,
    alsoWrite: Write[],
  ) => {
    const { records: before } = await read(shelf);
    const undo = await runPaced(planUndo(before, receipt, rules));
    const { records } = await runPaced(applyRevision(before, undo, rules));
    // An export made in between lacks what comes back now, with its old times,
    // so importing it must not offer to remove that.
    const pastExports = (await read(history.exports)).records.map((past) =>
      past.exportedAt > receipt.stamp ? { ...past, scope: "search" } : past,
    );
    await write([
      { shelf, records },
      { shelf: history.exports, records: pastExports },
      ...alsoWrite,
    ]);
    return true;
  };

  const forgetImport: Write = { shelf: history.lastImport, records: [] };

  return {
    format,
    shelf,
    useStore,
    /** Resolves to whether bad data was found and set aside. */
    open: () =>
      database.transact((transaction) =>
        openSection(transaction, shelf, rules),
      ),

    change: (reviser: Reviser<Item>) => revise(reviser, undefined, () => []),

    undo: (receipt: Receipt<Item>) =>
      database.transact((transaction) => takeBack(transaction, receipt, [])),

    /** A change that `undoLastImport` can take back, also after a restart. */
    importRecords: (reviser: Reviser<Item>, pacing?: Pacing) =>
      revise(reviser, pacing, (receipt) => [
        // An old undo record that cannot be read must not block new imports.
        { ...forgetImport, records: toReceiptLines(receipt), isForced: true },
      ]),

    undoLastImport: () =>
      database.transact(async (transaction) => {
        const { records } = await transaction.read(history.lastImport);
        const receipt = fromReceiptLines(records);
        return !!receipt && takeBack(transaction, receipt, [forgetImport]);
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
        const { records, health } = await read(shelf);
        const made: PastExport = {
          exportedAt: nextStamp(),
          // What could not be read is not in the file, and was not deleted.
          scope: health === "unreadable" ? "search" : scope,
          category,
        };
        const past = (await read(history.exports)).records;
        const recent = [made, ...past].slice(0, REMEMBERED_EXPORTS);
        // When storage is failing, an export is needed most.
        await write([{ shelf: history.exports, records: recent }]).catch(
          () => undefined,
        );
        return { records, made };
      }),

    /** The writes of a restore, after which the history no longer applies. */
    restoreWrites: (records: readonly Item[], isForced: boolean): Write[] =>
      [
        { shelf, records },
        { shelf: history.exports, records: [] },
        forgetImport,
      ].map((one) => ({ ...one, isForced })),
  };
};
