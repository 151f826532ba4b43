import { confirmImport } from "@/core/importing";
import type { Base } from "@/core/merge/base";
import type { Decisions } from "@/core/merge/decide";
import type { ImportPlan } from "@/core/merge/types";
import {
  planUndo,
  stampOfUndo,
  toUndoLines,
  type UndoLine,
} from "@/core/merge/undo";
import { nextStamp } from "@/core/records/identity";
import { applyRevision, sizeOfRevision } from "@/core/records/revise";
import type { Change, Revision, StoredRecord } from "@/core/records/types";
import type { SectionDefinition } from "@/core/sections/types";
import { createBaseStore } from "@/core/storage/baseStore";
import type { Transaction, Write } from "@/core/storage/createDatabase";
import type { StoredList } from "@/core/storage/types";
import { Refusal } from "@/utils/functions/problem";
import { type Pacing, runPaced } from "@/utils/services/pacing";

/** Decides on a change, given the records as they are at that moment. */
export type Reviser<Item> = (
  records: readonly Item[],
  stamp: string,
) => Revision<Item>;

/** The changes that can be undone after a restart. */
export type LastingChange = "import" | "merge";

export type UndoCounts = {
  takenOut: number;
  reverted: number;
  returned: number;
  kept: number;
};

/** An undo that is worked out, and not yet written. `stamp` is the change's time. */
export type PreparedUndo = {
  stamp: string;
  counts: UndoCounts;
  writes: Write[];
};

export type PreparedImport<Item> = {
  plan: ImportPlan<Item>;
  change: Change<Item>;
  writes: Write[];
  base: Base;
};

/** What each kind of change to a section reads and writes. */
export const createSectionStorage = <Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
) => {
  const { name, isRecord } = definition;
  const storedList: StoredList<Item> = { key: name, isRecord };
  const bases = createBaseStore(storedList);
  const undoList = (key: string): StoredList<UndoLine<Item>> => ({
    key,
    isRecord: (value): value is UndoLine<Item> => {
      const line = (value ?? {}) as Record<string, unknown>;
      return (
        typeof (line.stamp ?? line.added) === "string" ||
        isRecord(line.replaced ?? line.removed)
      );
    },
  });
  const undoLists = {
    import: undoList(`${name}-undo`),
    merge: undoList(`${name}-undo-merge`),
  };
  // An old undo list that cannot be read must not block a new change.
  const remember = (
    kind: LastingChange,
    records: readonly UndoLine<Item>[] = [],
  ): Write => ({
    storedList: undoLists[kind],
    records,
    isForced: true,
  });

  const prepareUndo = async (
    { read }: Transaction,
    lines: readonly UndoLine<Item>[],
  ): Promise<PreparedUndo | undefined> => {
    const stamp = stampOfUndo(lines);
    if (!stamp) return undefined;
    const { records: before } = await read(storedList);
    const undo = await runPaced(
      planUndo(definition, before, lines, nextStamp()),
    );
    const { records } = await runPaced(applyRevision(before, undo, definition));
    const counts = {
      takenOut: undo.removed.length,
      reverted: undo.updated.length,
      returned: undo.added.length,
      kept: undo.kept,
    };
    return { stamp, counts, writes: [{ storedList, records }] };
  };

  return {
    storedList,

    change: async (
      { read, write }: Transaction,
      reviser: Reviser<Item>,
    ): Promise<Change<Item>> => {
      const { records: before } = await read(storedList);
      const stamp = nextStamp();
      const { records, ...change } = await runPaced(
        applyRevision(before, reviser(before, stamp), definition),
      );
      if (sizeOfRevision(change) > 0) await write([{ storedList, records }]);
      return { ...change, stamp };
    },

    /** Works out all that an import writes. It stores nothing. */
    prepareImport: async (
      { rehearse }: Transaction,
      plan: ImportPlan<Item>,
      decisions: Decisions,
      pacing?: Pacing,
    ): Promise<PreparedImport<Item>> => {
      const stamp = nextStamp();
      const { records, noteBase, ...revised } = await runPaced(
        confirmImport(definition, plan, decisions, stamp),
        pacing,
      );
      const change = { ...revised, stamp };
      const writes: Write[] = [{ storedList, records }];
      if (sizeOfRevision(change) > 0)
        writes.push(
          remember(
            "import",
            await runPaced(toUndoLines(definition, change), pacing),
          ),
        );
      await rehearse(writes, pacing);
      return { plan, change, writes, base: await runPaced(noteBase(), pacing) };
    },

    /** Writes the records, the way back and the file's base, or none of them. */
    saveImport: async (
      { read, write }: Transaction,
      { plan, change, writes, base }: PreparedImport<Item>,
      pacing?: Pacing,
    ): Promise<Change<Item>> => {
      // What the user confirmed is no longer what would happen.
      if ((await read(storedList)).records !== plan.basis)
        throw new Refusal({ code: "changedMeanwhile" });
      const baseWrites = await bases.noteImport(
        read,
        base,
        plan.outdatedBases,
        sizeOfRevision(change) > 0,
      );
      await write([...writes, ...baseWrites], pacing);
      return change;
    },

    mergeWrites: async (
      before: readonly Item[],
      revision: Revision<Item>,
      stamp: string,
    ): Promise<Write[]> => {
      const { records, ...change } = await runPaced(
        applyRevision(before, revision, definition),
      );
      const lines = await runPaced(
        toUndoLines(definition, { ...change, stamp }),
      );
      return [{ storedList, records }, remember("merge", lines)];
    },

    /** Leaves nothing of what was there, version 1's list of exports included. */
    replaceWrites: (
      records: readonly Item[],
      storedKeys: readonly string[],
    ): Write[] => [
      { storedList, records, isForced: true },
      {
        storedList: {
          key: `${name}-exports`,
          isRecord: (_): _ is unknown => true,
        },
        records: [],
        isForced: true,
      },
      remember("import"),
      remember("merge"),
      ...bases.clear(storedKeys),
    ],

    prepareUndoOf: async (transaction: Transaction, change: Change<Item>) =>
      prepareUndo(transaction, await runPaced(toUndoLines(definition, change))),

    /** Half of an undo list would take back half of a change. */
    canUndo: async (
      { read }: Transaction,
      kind: LastingChange,
    ): Promise<boolean> => {
      const { records, health } = await read(undoLists[kind]);
      return health === "sound" && records.length > 0;
    },

    prepareUndoOfLast: async (
      transaction: Transaction,
      kind: LastingChange,
    ) => {
      const { records, health } = await transaction.read(undoLists[kind]);
      const undo = await prepareUndo(
        transaction,
        health === "sound" ? records : [],
      );
      undo?.writes.push(
        remember(kind),
        ...(kind === "import" ? await bases.undoImport(transaction.read) : []),
      );
      return undo;
    },

    readBases: ({ read }: Transaction) => bases.readAll(read),

    noteExport: async ({ read, write }: Transaction, base: Base) =>
      write(await bases.noteExport(read, base)),
  };
};
