import type { RecordRules, StoredRecord } from "@/core/records/types";
import { FIELD_END, fold } from "@/core/search/fold";
import type { Haystack, SearchIndex } from "@/core/search/searchIndex";
import { cleanAndTrim } from "@/utils/functions/text";

/** What is looked for when the user types `query`. */
export const toNeedle = (query: string): string =>
  fold(cleanAndTrim(query)).trim();

/** Writes the matches that do not join `leaders` to `rest`, and counts them. */
const scan = <Item>(
  { text, starts }: Haystack,
  items: readonly Item[],
  needle: string,
  rest: Item[],
  leaders: { exact: Item[]; starting: Item[] } | undefined,
): number => {
  let count = 0;
  let index = 0;
  let end = starts[1] as number;
  for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, end)) {
    while (at >= end) end = starts[++index + 1] as number;
    const item = items[index] as Item;
    if (at !== starts[index] || !leaders) rest[count++] = item;
    else if (text[at + needle.length] === FIELD_END) leaders.exact.push(item);
    else leaders.starting.push(item);
  }
  return count;
};

const find = <Item>(
  blocks: SearchIndex<Item>,
  part: "fields" | "tags",
  needle: string,
  isRanked = false,
): Item[] => {
  const exact: Item[] = [];
  const starting: Item[] = [];
  // Written over for each block: in Hermes, growing one long array by `push`
  // costs twice as much as the search itself.
  const scratch: Item[] = [];
  const rest = blocks.map((block) => {
    const haystack = block[part];
    if (!haystack) return [];
    const count = scan(
      haystack,
      block.items,
      needle,
      scratch,
      isRanked ? { exact, starting } : undefined,
    );
    return scratch.slice(0, count);
  });
  return exact.concat(starting, ...rest);
};

/**
 * The records that match a needle from `toNeedle`, which must not be empty.
 * Ranked, the exact key comes first, then keys that start so, then the rest.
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
  return find(index, "fields", needle, rules.isRanked);
};
