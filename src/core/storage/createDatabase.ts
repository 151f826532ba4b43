import { nextStamp } from "@/core/records/identity";
import {
  commit,
  discard,
  finishJournal,
  type Journal,
  OutcomeUnknown,
  readJournal,
} from "@/core/storage/commit";
import { findSetAside, type SetAsideText } from "@/core/storage/damage";
import { planWrite, type WritePlan } from "@/core/storage/layout";
import { findLeftovers } from "@/core/storage/leftovers";
import { withLongValues } from "@/core/storage/longValues";
import { readList } from "@/core/storage/readList";
import type { StoredList, Snapshot } from "@/core/storage/types";
import { Refusal } from "@/utils/functions/problem";
import { createQueue } from "@/utils/functions/serial";
import { logError } from "@/utils/services/logger";
import { type Pacing, runPaced } from "@/utils/services/pacing";
import type { KeyValueStore } from "@/utils/services/storage/types";

export type Write = {
  storedList: StoredList<unknown>;
  records: readonly unknown[];
  /** Allows writing over a list that could not be read. */
  isForced?: boolean;
};

export type Transaction = {
  read: <Item>(storedList: StoredList<Item>) => Promise<Snapshot<Item>>;
  /** Stores all of the lists or, if it rejects, none. */
  write: (writes: readonly Write[], pacing?: Pacing) => Promise<void>;
  /** Does the slow part of a `write` that is likely to follow, and stores nothing. */
  rehearse: (writes: readonly Write[], pacing?: Pacing) => Promise<void>;
  listKeys: () => Promise<readonly string[]>;
  findSetAside: () => Promise<SetAsideText[]>;
  /** Deletes set-aside text, and the parts that no head lists. */
  removeLeftovers: () => Promise<void>;
};

const STORAGE_FULL = /\bfull\b|quota|no space|enospc|out of space/i;

const describeFailure = (error: unknown) =>
  new Refusal(
    {
      code: STORAGE_FULL.test(String(error)) ? "storageFull" : "storageFailed",
    },
    { cause: error },
  );

/** Lists of records over a key-value store, changed all or nothing. */
export const createDatabase = (deviceStore: KeyValueStore) => {
  const keyValueStore = withLongValues(deviceStore);
  const enqueue = createQueue();
  const snapshots = new Map<string, Snapshot<unknown>>();
  const listeners = new Map<string, (snapshot: Snapshot<unknown>) => void>();
  let journal: Journal | "unknown" | "unreadable" | undefined = "unknown";
  let hasReadFailed = false;
  let listedKeys: Promise<readonly string[]> | undefined;
  const wouldLoseUnreadKeys = () =>
    hasReadFailed && keyValueStore.forgetsUnreadKeys;

  /** The store as a list is read from it, with the journal's heads in place. */
  const store: KeyValueStore = {
    ...keyValueStore,
    getItem: async (key: string) => {
      if (journal === "unreadable") throw new Error("The journal is unread.");
      if (typeof journal === "object" && key in journal) {
        return journal[key] ?? null;
      }
      return keyValueStore.getItem(key).catch((error: unknown) => {
        hasReadFailed = true;
        throw error;
      });
    },
    setItem: async (key, text) => {
      if (wouldLoseUnreadKeys()) throw new Refusal({ code: "storageUnread" });
      await keyValueStore.setItem(key, text);
    },
    // Each list that is not stored asks.
    keys: () => (listedKeys ??= keyValueStore.keys()),
  };

  const publish = (key: string, snapshot: Snapshot<unknown>) => {
    snapshots.set(key, snapshot);
    listeners.get(key)?.(snapshot);
  };

  const read = async <Item>(
    storedList: StoredList<Item>,
  ): Promise<Snapshot<Item>> => {
    const known = snapshots.get(storedList.key) as Snapshot<Item> | undefined;
    if (known && (!keyValueStore.sharing || known.health === "unreadable")) {
      return known;
    }
    if (known && known.head === (await store.getItem(storedList.key)))
      return known;
    const snapshot = await readList(store, storedList);
    publish(storedList.key, snapshot);
    return snapshot;
  };

  const planned = new WeakMap<
    readonly unknown[],
    { current: Snapshot<unknown>; plan: WritePlan<unknown> }
  >();

  const planWrites = async (writes: readonly Write[], pacing?: Pacing) => {
    const plans = [];
    for (const { storedList: list, records, isForced } of writes) {
      const current = await read(list);
      const isUnsafe = current.health === "unreadable" || wouldLoseUnreadKeys();
      if (isUnsafe && !isForced) throw new Refusal({ code: "storageUnread" });
      const known = planned.get(records);
      const plan =
        known?.current === current
          ? known.plan
          : await runPaced(
              planWrite(list.key, current, records, nextStamp()),
              pacing,
            );
      plans.push({ key: list.key, before: current.head, current, plan });
    }
    return plans;
  };

  const rehearse: Transaction["write"] = async (writes, pacing) => {
    for (const { current, plan } of await planWrites(writes, pacing)) {
      planned.set(plan.snapshot.records, { current, plan });
    }
  };

  const write: Transaction["write"] = async (writes, pacing) => {
    const plans = await planWrites(writes, pacing);
    writes.forEach(({ records }) => planned.delete(records));
    try {
      // Left in place, an old journal would undo this change at the next launch.
      if (journal !== undefined) {
        await finishJournal(
          keyValueStore,
          typeof journal === "object" ? journal : {},
        );
        journal = undefined;
      }
      journal = await commit(keyValueStore, {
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
    keyValueStore.sharing?.announceChange();
  };

  const removeLeftovers = async () => {
    listedKeys = undefined;
    await discard(keyValueStore, await findLeftovers(store));
  };

  /** Runs a job with the storage to itself. */
  const transact = <Result>(
    job: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> => {
    const run = async () => {
      if (journal === "unknown" || keyValueStore.sharing) {
        journal = await readJournal(keyValueStore).catch((error: unknown) => {
          logError("read the journal", error);
          return "unreadable" as const;
        });
      }
      listedKeys = undefined;
      return job({
        read,
        write,
        rehearse,
        listKeys: store.keys,
        findSetAside: () => findSetAside(store),
        removeLeftovers,
      });
    };
    return enqueue(() => keyValueStore.sharing?.exclusively(run) ?? run());
  };

  return {
    transact,
    /** Tells a list's owner whenever the list has been read or written. */
    watch: <Item>(
      storedList: StoredList<Item>,
      listener: (snapshot: Snapshot<Item>) => void,
    ) => {
      listeners.set(storedList.key, (snapshot) =>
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
