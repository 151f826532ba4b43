import type { RecordRules, StoredRecord } from "@/core/records/types";
import { FIELD_END, fold } from "@/core/search/fold";
import type { Haystack, SearchIndex } from "@/core/search/searchIndex";
import { wholeWordOffsets, type Words } from "@/core/search/words";
import { cleanAndTrim } from "@/utils/functions/text";

/** What is looked for when the user types `query`. */
export const toNeedle = (query: string): string =>
  fold(cleanAndTrim(query)).trim();

/** The matches that are listed before the rest, in this order. */
type Leaders<Item> = { exact: Item[]; starting: Item[]; wholeWord: Item[] };

/**
 * Writes the matches that do not join `leaders` to `rest`, and counts them.
 * Without `words`, none joins the leaders.
 */
const scan = <Item>(
  { text, starts }: Haystack,
  words: Words | undefined,
  items: readonly Item[],
  needle: string,
  rest: Item[],
  leaders: Leaders<Item>,
): number => {
  let at = text.indexOf(needle);
  if (at < 0) return 0;
  const wholeWords = words && wholeWordOffsets(text, words, needle);
  let passed = 0;
  let wordAt = -1;
  let count = 0;
  let index = 0;
  let end = starts[1] as number;
  for (; at >= 0; at = text.indexOf(needle, end)) {
    while (at >= end) end = starts[++index + 1] as number;
    const item = items[index] as Item;
    if (!wholeWords) rest[count++] = item;
    else if (at !== starts[index]) {
      while (wordAt < at) wordAt = wholeWords[passed++] ?? text.length;
      if (wordAt < end) leaders.wholeWord.push(item);
      else rest[count++] = item;
    } else if (text[at + needle.length] === FIELD_END) leaders.exact.push(item);
    else leaders.starting.push(item);
  }
  return count;
};

const find = <Item>(
  blocks: SearchIndex<Item>,
  part: "fields" | "tags",
  needle: string,
): Item[] => {
  const leaders: Leaders<Item> = { exact: [], starting: [], wholeWord: [] };
  // Written over for each block: in Hermes, growing one long array by `push`
  // costs twice as much as the search itself.
  const scratch: Item[] = [];
  const rest = blocks.map((block) => {
    const haystack = block[part];
    if (!haystack) return [];
    const words = part === "fields" ? block.words : undefined;
    const count = scan(haystack, words, block.items, needle, scratch, leaders);
    return scratch.slice(0, count);
  });
  return leaders.exact.concat(leaders.starting, leaders.wholeWord, ...rest);
};

/**
 * The records that match a needle from `toNeedle`, which must not be empty.
 * Ranked, the exact key comes first, then keys that start so, then records that
 * hold the needle as a whole word, then the rest.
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
  return find(index, "fields", needle);
};
