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

type Groups<Item> = { exact: Item[]; starting: Item[]; rest: Item[] };

/** What is looked for when the user types `query`. */
export const toNeedle = (query: string): string =>
  fold(cleanAndTrim(query)).trim();

/** Adds each record that holds the needle to its group, in list order. */
const scan = <Item>(
  { text, starts }: Haystack,
  items: readonly Item[],
  needle: string,
  { exact, starting, rest }: Groups<Item>,
) => {
  let index = 0;
  let end = starts[1] as number;
  for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, end)) {
    while (at >= end) end = starts[++index + 1] as number;
    const item = items[index] as Item;
    if (at !== starts[index]) rest.push(item);
    else if (text[at + needle.length] === FIELD_END) exact.push(item);
    else starting.push(item);
  }
};

const findInListOrder = <Item>(
  index: SearchIndex<Item>,
  part: "fields" | "tags",
  needle: string,
): Item[] => {
  const found: Item[] = [];
  const groups = { exact: found, starting: found, rest: found };
  index.forEach((block) => {
    const haystack = block[part];
    if (haystack) scan(haystack, block.items, needle, groups);
  });
  return found;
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
    const withWholeTag = findInListOrder(index, "tags", `${needle} `);
    return withWholeTag.length > 0
      ? withWholeTag
      : findInListOrder(index, "tags", needle);
  }
  if (!rules.keyOf) return findInListOrder(index, "fields", needle);
  const groups: Groups<Item> = { exact: [], starting: [], rest: [] };
  index.forEach(({ fields, items }) => scan(fields, items, needle, groups));
  return groups.exact.concat(groups.starting, groups.rest);
};
