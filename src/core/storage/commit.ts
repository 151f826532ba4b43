import { parseJson, setAside } from "@/core/storage/damage";
import { logAs, logError } from "@/utils/services/logger";
import type { KeyValueStore } from "@/utils/services/storage/types";

/**
 * Holds the new heads of a change to several lists. Once it is written the
 * change has happened, and whoever finds it finishes the job.
 */
const JOURNAL_KEY = "journal";
const CALLS_AT_ONCE = 64;

export type Journal = Record<string, string>;

export type Commit = {
  heads: { key: string; before: string | null; after: string }[];
  newParts: [key: string, json: string][];
  oldParts: string[];
};

/** Waits for every call that it started, even after one has failed. */
const callForEach = async <Item>(
  items: readonly Item[],
  call: (item: Item) => Promise<void>,
) => {
  for (let at = 0; at < items.length; at += CALLS_AT_ONCE) {
    const calls = items.slice(at, at + CALLS_AT_ONCE).map(call);
    await Promise.all(
      calls.map((call) => call.catch(logAs("write to storage"))),
    );
    await Promise.all(calls);
  }
};

/** Leftovers cost only room, so a failure here fails nothing. */
export const discard = (
  keyValueStore: KeyValueStore,
  keys: readonly string[],
) =>
  callForEach(keys, (key) =>
    keyValueStore.removeItem(key).catch(logAs("remove a stored part")),
  );

const isJournal = (value: unknown): value is Journal =>
  typeof value === "object" &&
  value !== null &&
  Object.values(value).every((head) => typeof head === "string");

export const readJournal = async (
  keyValueStore: KeyValueStore,
): Promise<Journal | undefined> => {
  const text = await keyValueStore.getItem(JOURNAL_KEY);
  if (text === null) return undefined;
  const journal = parseJson(text);
  if (isJournal(journal)) return journal;
  await setAside(keyValueStore, JOURNAL_KEY, text);
  return {};
};

export const finishJournal = async (
  keyValueStore: KeyValueStore,
  journal: Journal,
) => {
  for (const [key, head] of Object.entries(journal)) {
    await keyValueStore.setItem(key, head);
  }
  await keyValueStore.removeItem(JOURNAL_KEY);
};

/** A failed change may have landed after all, and could not be taken back. */
export class OutcomeUnknown extends Error {}

/** A write that reported failure may have landed, as small ones do on iOS. */
const switchBack = async (
  keyValueStore: KeyValueStore,
  key: string,
  before: string | null,
) => {
  try {
    if ((await keyValueStore.getItem(key)) === before) return;
    if (before === null) await keyValueStore.removeItem(key);
    else await keyValueStore.setItem(key, before);
  } catch (error) {
    throw new OutcomeUnknown("A failed write stays.", { cause: error });
  }
};

/**
 * Writes new parts, switches to them with one call, then removes the old ones.
 * Rejects if nothing changed. Resolves to a journal that is still to be finished.
 */
export const commit = async (
  keyValueStore: KeyValueStore,
  { heads, newParts, oldParts }: Commit,
): Promise<Journal | undefined> => {
  const [onlyHead] = heads.length === 1 ? heads : [];
  const journal = Object.fromEntries(
    heads.map(({ key, after }) => [key, after]),
  );
  const { key, before, after } = onlyHead ?? {
    key: JOURNAL_KEY,
    before: null,
    after: JSON.stringify(journal),
  };

  let isSwitching = false;
  try {
    await callForEach(newParts, (part) => keyValueStore.setItem(...part));
    isSwitching = true;
    await keyValueStore.setItem(key, after);
  } catch (error) {
    if (isSwitching) await switchBack(keyValueStore, key, before);
    await discard(
      keyValueStore,
      newParts.map(([partKey]) => partKey),
    );
    throw error;
  }

  const unfinished = onlyHead
    ? undefined
    : await finishJournal(keyValueStore, journal).catch((error: unknown) => {
        logError("finish the journal", error);
        return journal;
      });
  await discard(keyValueStore, oldParts);
  return unfinished ?? undefined;
};
