import range from "lodash/range";
import { isFromLaterVersion, isManifest, partKey } from "@/core/storage/layout";
import type { Part, StoredList, Snapshot } from "@/core/storage/types";
import { logAs, logError } from "@/utils/services/logger";
import type { KeyValueStore } from "@/utils/services/storage/types";

type Store = Pick<KeyValueStore, "getItem" | "setItem">;

/** A rewrite leaves a gap in the part numbers as wide as the list was long. */
const SALVAGE_GAP = 2048;

export const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch (error) {
    logError("parse stored text", error);
    return undefined;
  }
};

/** Keeps bad text under the first free "-corrupt" key, unless it is there. */
export const setAside = async (store: Store, key: string, text: string) => {
  for (let copy = 1; ; copy++) {
    const corruptKey = `${key}-corrupt${copy === 1 ? "" : `-${copy}`}`;
    const kept = await store.getItem(corruptKey);
    if (kept === text) return;
    if (kept === null) return store.setItem(corruptKey, text);
  }
};

/** The numbers of all stored parts, for when their list is lost. */
const findParts = async (store: Store, key: string): Promise<number[]> => {
  const found: number[] = [];
  for (let from = 0; ; from += SALVAGE_GAP) {
    const numbers = range(from, from + SALVAGE_GAP);
    const texts = await Promise.all(
      numbers.map((number) => store.getItem(partKey(key, number))),
    );
    const present = numbers.filter((_, at) => texts[at] !== null);
    if (present.length === 0 && from > 0) return found;
    found.push(...present);
  }
};

/** Reads one list. It never rejects: `health` says what went wrong. */
export const readList = async <Item>(
  store: Store,
  { key, isRecord }: StoredList<Item>,
): Promise<Snapshot<Item>> => {
  const snapshot: Snapshot<Item> = {
    records: [],
    head: null,
    parts: [],
    listed: [],
    health: "sound",
  };
  const badTexts: string[] = [];
  let hasFailed = false;

  const recordsIn = (value: unknown, text: string): readonly Item[] => {
    if (Array.isArray(value) && value.every(isRecord)) return value;
    badTexts.push(text);
    return Array.isArray(value) ? value.filter(isRecord) : [];
  };

  const readPart = async (number: number) => {
    const text =
      (await store
        .getItem(partKey(key, number))
        .catch(logAs("read a stored part"))) ?? null;
    // A listed part that is missing was not read; it is not an empty one.
    if (text === null) hasFailed = true;
    const badBefore = badTexts.length;
    const items = text === null ? [] : recordsIn(parseJson(text), text);
    const isWhole = items.length > 0 && badTexts.length === badBefore;
    return { part: { number, items, length: text?.length ?? 0 }, isWhole };
  };

  try {
    const head = (snapshot.head = await store.getItem(key));
    if (head === null) return snapshot;
    const value = parseJson(head);
    if (isFromLaterVersion(value)) return { ...snapshot, health: "unreadable" };
    if (isManifest(value)) snapshot.listed = value.parts;
    else snapshot.records = recordsIn(value, head);
    if (!isManifest(value) && !head.startsWith("[")) {
      snapshot.listed = await findParts(store, key);
      snapshot.health = "salvaged";
    }
    if (snapshot.listed.length > 0) {
      const read = await Promise.all(snapshot.listed.map(readPart));
      snapshot.parts = read.flatMap<Part<Item>>(({ part, isWhole }) =>
        isWhole ? [part] : [],
      );
      snapshot.records = ([] as Item[]).concat(
        ...read.map(({ part }) => part.items),
      );
    }
    for (const text of badTexts) await setAside(store, key, text);
  } catch (error) {
    logError("read a stored list", error);
    hasFailed = true;
  }
  if (hasFailed) snapshot.health = "unreadable";
  else if (badTexts.length > 0 && snapshot.health === "sound") {
    snapshot.health = "damaged";
  }
  return snapshot;
};
