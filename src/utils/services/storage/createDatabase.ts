import { Refusal } from "@/utils/functions/problem";
import { createQueue } from "@/utils/functions/serial";
import { nextStamp } from "@/utils/services/identity";
import { type Pacing, runPaced } from "@/utils/services/pacing";
import {
  commit,
  finishJournal,
  type Journal,
  OutcomeUnknown,
  readJournal,
} from "@/utils/services/storage/commit";
import { planWrite, type WritePlan } from "@/utils/services/storage/layout";
import { readShelf } from "@/utils/services/storage/readShelf";
import type { Device, Shelf, Snapshot } from "@/utils/services/storage/types";

export type Write = {
  shelf: Shelf<unknown>;
  records: readonly unknown[];
  /** Allows writing over a list that could not be read. */
  isForced?: boolean;
};

export type Transaction = {
  read: <Item>(shelf: Shelf<Item>) => Promise<Snapshot<Item>>;
  /** Stores all of the lists or, if it rejects, none. */
  write: (writes: readonly Write[], pacing?: Pacing) => Promise<void>;
};

const STORAGE_FULL = /\bfull\b|quota|no space|enospc|out of space/i;

const describeFailure = (error: unknown) =>
  new Refusal({
    code: STORAGE_FULL.test(String(error)) ? "storageFull" : "storageFailed",
  });

/** Lists of records over a key-value device, changed all or nothing. */
export const createDatabase = (device: Device) => {
  const enqueue = createQueue();
  const snapshots = new Map<string, Snapshot<unknown>>();
  const listeners = new Map<string, (snapshot: Snapshot<unknown>) => void>();
  let journal: Journal | "unknown" | "unreadable" | undefined = "unknown";
  let hasReadFailed = false;

  const store = {
    getItem: async (key: string) => {
      if (journal === "unreadable") throw new Error("The journal is unread.");
      if (typeof journal === "object" && key in journal) {
        return journal[key] ?? null;
      }
      return device.getItem(key).catch((error: unknown) => {
        hasReadFailed = true;
        throw error;
      });
    },
    setItem: device.setItem,
  };

  const publish = (key: string, snapshot: Snapshot<unknown>) => {
    snapshots.set(key, snapshot);
    listeners.get(key)?.(snapshot);
  };

  const read = async <Item>(shelf: Shelf<Item>): Promise<Snapshot<Item>> => {
    const known = snapshots.get(shelf.key) as Snapshot<Item> | undefined;
    if (known && (!device.sharing || known.health === "unreadable")) {
      return known;
    }
    if (known && known.head === (await store.getItem(shelf.key))) return known;
    const snapshot = await readShelf(store, shelf);
    publish(shelf.key, snapshot);
    return snapshot;
  };

  const write: Transaction["write"] = async (writes, pacing) => {
    const plans: {
      key: string;
      before: string | null;
      plan: WritePlan<unknown>;
    }[] = [];
    for (const { shelf, records, isForced } of writes) {
      const current = await read(shelf);
      const isUnsafe =
        current.health === "unreadable" ||
        (hasReadFailed && device.forgetsUnreadKeys);
      if (isUnsafe && !isForced) throw new Refusal({ code: "storageUnread" });
      const work = planWrite(shelf.key, current, records, nextStamp());
      const plan = await runPaced(work, pacing);
      plans.push({ key: shelf.key, before: current.head, plan });
    }
    try {
      // Left in place, an old journal would undo this change at the next launch.
      if (journal !== undefined) {
        await finishJournal(device, typeof journal === "object" ? journal : {});
        journal = undefined;
      }
      journal = await commit(device, {
        heads: plans.map(({ key, before, plan }) => ({
          key,
          before,
          after: plan.snapshot.head,
        })),
        newParts: plans.flatMap(({ plan }) => plan.newParts),
        oldParts: plans.flatMap(({ plan }) => plan.oldParts),
      });
    } catch (error) {
      if (error instanceof OutcomeUnknown) {
        snapshots.clear();
        journal = "unknown";
      }
      throw describeFailure(error);
    }
    if (writes.every(({ isForced }) => isForced)) hasReadFailed = false;
    plans.forEach(({ key, plan }) => publish(key, plan.snapshot));
    device.sharing?.announceChange();
  };

  /** Runs a job with the storage to itself. */
  const transact = <Result>(
    job: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> => {
    const run = async () => {
      if (journal === "unknown" || device.sharing) {
        journal = await readJournal(device).catch(() => "unreadable" as const);
      }
      return job({ read, write });
    };
    return enqueue(() => device.sharing?.exclusively(run) ?? run());
  };

  return {
    transact,
    /** Tells a list's owner whenever the list has been read or written. */
    watch: <Item>(
      shelf: Shelf<Item>,
      listener: (snapshot: Snapshot<Item>) => void,
    ) => {
      listeners.set(shelf.key, (snapshot) =>
        listener(snapshot as Snapshot<Item>),
      );
    },
    /** Drops all that is held in memory, as at launch. */
    reset: () =>
      enqueue(async () => {
        snapshots.clear();
        journal = "unknown";
        hasReadFailed = false;
      }),
  };
};
