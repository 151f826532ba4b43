import difference from "lodash/difference";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import { parseJson, setAside, wholeObjectsIn } from "@/core/storage/damage";
import { isFromLaterVersion, isManifest, partKey } from "@/core/storage/layout";
import { partsByList } from "@/core/storage/leftovers";
import type { StoredList, Snapshot } from "@/core/storage/types";
import { logError } from "@/utils/services/logger";
import type { KeyValueStore } from "@/utils/services/storage/types";

const findParts = async (store: KeyValueStore, list: string) => {
  const keys = (await store.keys()).filter((key) => key.startsWith(list));
  return sortBy(partsByList(keys).get(list));
};

/** Reads all that can be read of one list. It never rejects: `health` says what went wrong. */
export const readList = async <Item>(
  store: KeyValueStore,
  { key, isRecord }: StoredList<Item>,
): Promise<Snapshot<Item>> => {
  const badTexts: string[] = [];
  let hasFailed = false;
  const noteFailure = (error: unknown) => {
    logError("read a stored list", error);
    hasFailed = true;
    return null;
  };

  const recordsIn = (value: unknown, text: string): readonly Item[] => {
    if (Array.isArray(value) && value.every(isRecord)) return value;
    badTexts.push(text);
    return (Array.isArray(value) ? value : wholeObjectsIn(text)).filter(
      isRecord,
    );
  };

  const readPart = async (number: number) => {
    const text = await store.getItem(partKey(key, number)).catch(noteFailure);
    const badBefore = badTexts.length;
    const items = text === null ? [] : recordsIn(parseJson(text), text);
    return {
      part: { number, items, length: text?.length ?? 0 },
      isThere: text !== null,
      isWhole: items.length > 0 && badTexts.length === badBefore,
    };
  };

  const head = await store.getItem(key).catch(noteFailure);
  const value = head === null ? undefined : parseJson(head);
  if (isFromLaterVersion(value)) {
    return { records: [], head, parts: [], listed: [], health: "unreadable" };
  }
  const inHead =
    head === null || isManifest(value) ? [] : recordsIn(value, head);
  const listed = isManifest(value) ? uniq(value.parts) : [];
  const read = await Promise.all(listed.map(readPart));

  // A head that is gone, bad or lists a part that is gone may have had others.
  const isHeadRight = isManifest(value)
    ? read.filter(({ isThere }) => isThere).length === value.parts.length
    : Array.isArray(value);
  const unlisted = isHeadRight
    ? []
    : difference(await findParts(store, key).catch(noteFailure), listed);
  read.push(...(await Promise.all(unlisted.map(readPart))));

  let health: Snapshot<Item>["health"] = "sound";
  if (unlisted.length > 0) health = "salvaged";
  else if (badTexts.length > 0 || (head !== null && !isHeadRight))
    health = "damaged";
  // Another browser tab's save, met halfway, is no damage.
  if (
    health !== "sound" &&
    head !== (await store.getItem(key).catch(noteFailure))
  )
    hasFailed = true;
  for (const text of badTexts)
    await setAside(store, key, text).catch(noteFailure);

  return {
    records: inHead.concat(...read.map(({ part }) => part.items)),
    head,
    parts: read.filter(({ isWhole }) => isWhole).map(({ part }) => part),
    listed: [...listed, ...unlisted],
    health: hasFailed ? "unreadable" : health,
  };
};
