import { foldAll } from "@/core/search/fold";
import { compareCodeUnits } from "@/utils/functions/text";

export type TagCount = { tag: string; needle: string; count: number };

/** Each tag with the number of records that a search for it finds, most first. */
export const countTags = (
  records: readonly { tags: readonly string[] }[],
): TagCount[] => {
  const tagged = records.filter(({ tags }) => tags.length > 0);
  const spellings = [...new Set(tagged.flatMap(({ tags }) => tags))];
  const folded = foldAll(spellings);
  const byNeedle = new Map<string, TagCount>();
  const bySpelling = new Map<string, TagCount>();
  spellings.forEach((tag, at) => {
    const needle = `#${folded[at]}`;
    const total = byNeedle.get(needle) ?? { tag, needle, count: 0 };
    byNeedle.set(needle, total);
    bySpelling.set(tag, total);
  });
  tagged.forEach(({ tags }) =>
    new Set(tags.map((tag) => bySpelling.get(tag))).forEach((total) => {
      if (total) total.count++;
    }),
  );
  return [...byNeedle.values()].sort(
    (a, b) => b.count - a.count || compareCodeUnits(a.needle, b.needle),
  );
};
