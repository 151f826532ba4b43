import { isSetAsideKey, parseJson } from "@/core/storage/damage";
import { isManifest, partKey } from "@/core/storage/layout";
import { isPieceKey } from "@/core/storage/longValues";
import type { KeyValueStore } from "@/utils/services/storage/types";

/** The numbers of the parts that are stored for each list, listed or not. */
export const partsByList = (keys: readonly string[]): Map<string, number[]> => {
  const parts = new Map<string, number[]>();
  for (const key of keys) {
    const [, list, number] = /^(.+)\.(\d+)$/.exec(key) ?? [];
    if (!list) continue;
    if (!parts.has(list)) parts.set(list, []);
    parts.get(list)?.push(Number(number));
  }
  return parts;
};

/** The keys of set-aside text, and of whatever no head lists any more. */
export const findLeftovers = async (
  store: KeyValueStore,
): Promise<string[]> => {
  const keys = await store.keys();
  const leftovers = keys.filter((key) => isSetAsideKey(key) || isPieceKey(key));
  for (const [list, numbers] of partsByList(keys)) {
    const head = parseJson((await store.getItem(list)) ?? "[]");
    const listed = new Set(isManifest(head) ? head.parts : []);
    for (const number of numbers) {
      if (!listed.has(number)) leftovers.push(partKey(list, number));
    }
  }
  return leftovers;
};
