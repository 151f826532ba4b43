import type {
  RecordRules,
  StoredRecord,
} from "@/utils/functions/records/types";
import { FIELD_END, fold } from "@/utils/functions/search/fold";
import type {
  Haystack,
  SearchIndex,
} from "@/utils/functions/search/searchIndex";
import { cleanAndTrim } from "@/utils/functions/text";

/** The records whose first field is the needle, and those where it starts so. */
type Leaders<Item> = { exact: Item[]; starting: Item[] };

/** What is looked for when the user types `query`. */
export const toNeedle = (query: string): string =>
  fold(cleanAndTrim(query)).trim();

/** A block's records that hold the needle, less those that join `leaders`. */
const scan = <Item>(
  { text, starts }: Haystack,
  items: readonly Item[],
  needle: string,
  leaders: Leaders<Item> | undefined,
): Item[] => {
  let at = text.indexOf(needle);
  if (at < 0) return [];
  // Written over, since in Hermes a `push` costs as much as the `indexOf`.
  const found = items.slice();
  let count = 0;
  let index = 0;
  let end = starts[1] as number;
  for (; at >= 0; at = text.indexOf(needle, end)) {
    while (at >= end) end = starts[++index + 1] as number;
    const item = items[index] as Item;
    if (at !== starts[index] || !leaders) found[count++] = item;
    else if (text[at + needle.length] === FIELD_END) leaders.exact.push(item);
    else leaders.starting.push(item);
  }
  found.length = count;
  return found;
};

const find = <Item>(
  index: SearchIndex<Item>,
  part: "fields" | "tags",
  needle: string,
  isRanked = false,
): Item[] => {
  const leaders: Leaders<Item> = { exact: [], starting: [] };
  const rest = index.map(({ [part]: haystack, items }) =>
    haystack
      ? scan(haystack, items, needle, isRanked ? leaders : undefined)
      : [],
  );
  return leaders.exact.concat(leaders.starting, ...rest);
};

/**
 * The records that match a needle from `toNeedle`, which must not be empty.
 * With keys, the exact key comes first, then keys that start so, then the rest.
 */
export const search = <Item extends StoredRecord>(
  index: SearchIndex<Item>,
  needle: string,
  rules: RecordRules<Item>,
): Item[] => {
  if (rules.tagsOf && needle.startsWith("#")) {
    const withWholeTag = find(index, "tags", `${needle} `);
    return withWholeTag.length > 0 ? withWholeTag : find(index, "tags", needle);
  }
  return find(index, "fields", needle, !!rules.keyOf);
};
