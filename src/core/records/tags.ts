const TAG = /#([\p{L}\p{N}_][\p{L}\p{M}\p{N}_]*)?/gu;
// "C#", "page#top" and "/#section" hold no tag.
const BEFORE_NO_TAG = /[\p{Script=Latin}0-9/]/u;

/** A tag's place in a text, from its "#" on. A lone "#" has an empty `tag`. */
export type TagSpan = { tag: string; start: number; end: number };

const findTags = (text: string): TagSpan[] => {
  const spans: TagSpan[] = [];
  let lastEnd = 0;
  for (const { 1: tag = "", index: start } of text.matchAll(TAG)) {
    // One tag may follow another without a space.
    if (start !== lastEnd && BEFORE_NO_TAG.test(text.charAt(start - 1)))
      continue;
    lastEnd = start + 1 + tag.length;
    spans.push({ tag: tag.toLowerCase(), start, end: lastEnd });
  }
  return spans;
};

/** The `#tags` of a text: lowercased, each once, in order. */
export const parseTags = (text: string): string[] =>
  text.includes("#")
    ? [...new Set(findTags(text).map(({ tag }) => tag))].filter(Boolean)
    : [];

/** The tag, or the lone "#", that the cursor stands in or just after. */
export const tagAt = (text: string, cursor: number): TagSpan | undefined =>
  findTags(text).find(({ start, end }) => start < cursor && cursor <= end);
