import { logError } from "@/utils/services/logger";
import type { KeyValueStore } from "@/utils/services/storage/types";

// A quote inside a string is escaped, so this never matches in the user's text.
const BEFORE_RECORD = /(?=\{\s*"\w+"\s*:)/;

export const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch (error) {
    logError("parse stored text", error);
    return undefined;
  }
};

/** The flat objects that are still whole in JSON that is cut off or spoilt. */
export const wholeObjectsIn = (text: string): unknown[] =>
  text
    .split(BEFORE_RECORD)
    .map((piece) => parseJson(piece.slice(0, piece.lastIndexOf("}") + 1)));

export const isSetAsideKey = (key: string): boolean =>
  /-corrupt(-\d+)?$/.test(key);

/** Keeps bad text under the first free "-corrupt" key, unless it is there. */
export const setAside = async (
  store: KeyValueStore,
  key: string,
  text: string,
) => {
  for (let copy = 1; ; copy++) {
    const corruptKey = `${key}-corrupt${copy === 1 ? "" : `-${copy}`}`;
    const kept = await store.getItem(corruptKey);
    if (kept === text) return;
    if (kept === null) return store.setItem(corruptKey, text);
  }
};

export type SetAsideText = { key: string; read: () => Promise<string | null> };

export const findSetAside = async (
  store: KeyValueStore,
): Promise<SetAsideText[]> =>
  (await store.keys())
    .filter(isSetAsideKey)
    .sort()
    .map((key) => ({ key, read: () => store.getItem(key) }));
