const TAG = /#([\p{L}\p{N}_][\p{L}\p{M}\p{N}_]*)/gu;
// "C#", "page#top" and "/#section" hold no tag.
const BEFORE_NO_TAG = /[\p{Script=Latin}0-9/]/u;

/** The `#tags` of a text: lowercased, each once, in order. */
export const parseTags = (text: string): string[] => {
  if (!text.includes("#")) return [];
  const tags = new Set<string>();
  for (const { 1: tag = "", index } of text.matchAll(TAG)) {
    if (!BEFORE_NO_TAG.test(text.charAt(index - 1))) {
      tags.add(tag.toLowerCase());
    }
  }
  return [...tags];
};
