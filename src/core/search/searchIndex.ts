import { findUntouched } from "@/core/records/chunks";
import type { RecordRules, StoredRecord } from "@/core/records/types";
import { FIELD_END, fold } from "@/core/search/fold";
import { findWords, type Words } from "@/core/search/words";
import type { Work } from "@/utils/functions/work";

/** Many records' folded text in one string, which one `indexOf` can skip. */
export type Haystack = {
  text: string;
  /** Where each record starts, and then where the last one ends. */
  starts: number[];
};

export type Block<Item> = {
  items: readonly Item[];
  fields: Haystack;
  /** Only in a ranked section. */
  words: Words | undefined;
  /** Each record's tags as "#one #two ". */
  tags: Haystack | undefined;
};

export type SearchIndex<Item> = readonly Block<Item>[];

const BLOCK_CHARACTERS = 16_000;

/** Joins and folds texts that each hold the same number of fields. */
const createHaystack = (texts: readonly string[]): Haystack => {
  const text = fold(texts.join(FIELD_END) + FIELD_END);
  const fieldCount = (texts[0] ?? "").split(FIELD_END).length;
  const starts = [0];
  let end = 0;
  for (let record = 0; record < texts.length; record++) {
    for (let field = 0; field < fieldCount; field++) {
      end = text.indexOf(FIELD_END, end) + 1;
    }
    starts.push(end);
  }
  return { text, starts };
};

const tagText = (tags: readonly string[]) =>
  tags.length === 0 ? "" : `#${tags.join(" #")} `;

const createBlock = <Item extends StoredRecord>(
  records: readonly Item[],
  from: number,
  { searchText, tagsOf, isRanked }: RecordRules<Item>,
): Block<Item> => {
  const texts: string[] = [];
  let to = from;
  for (let size = 0; to < records.length && size < BLOCK_CHARACTERS; to++) {
    const text = searchText(records[to] as Item);
    texts.push(text);
    size += text.length;
  }
  const items = records.slice(from, to);
  const hasTags = tagsOf && items.some((item) => tagsOf(item).length > 0);
  const fields = createHaystack(texts);
  return {
    items,
    fields,
    words: isRanked ? findWords(fields.text) : undefined,
    tags: hasTags
      ? createHaystack(items.map((item) => tagText(tagsOf(item))))
      : undefined,
  };
};

/** Folds the records' text, reusing every block of `previous` that it can. */
export function* buildIndex<Item extends StoredRecord>(
  records: readonly Item[],
  rules: RecordRules<Item>,
  previous: SearchIndex<Item> = [],
): Work<SearchIndex<Item>> {
  const blocks: Block<Item>[] = [];
  const hasRoom = (block: Block<Item>) =>
    block.fields.text.length < BLOCK_CHARACTERS / 2;
  for (const stretch of findUntouched(previous, records, hasRoom)) {
    if ("kept" in stretch) {
      blocks.push(stretch.kept);
      continue;
    }
    for (let from = 0; from < stretch.fresh.length;) {
      const block = createBlock(stretch.fresh, from, rules);
      blocks.push(block);
      from += block.items.length;
      yield from / records.length;
    }
  }
  return blocks;
}
