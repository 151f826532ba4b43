import { parseTags } from "@/core/records/tags";
import { type DictEntry, entryChecks } from "@/core/sections/entry";
import { joinMeanings } from "@/core/sections/meanings";
import { DEFAULT_CATEGORY } from "@/utils/constants/limits";
import { abridge } from "@/utils/functions/text";
import { each, type Work } from "@/utils/functions/work";

/** Leaves room for a number within the limit on keys. */
const NUMBERED_KEY_LENGTH = 190;

/** Nothing if the two values are too long for one entry. */
const join = (first: DictEntry, second: DictEntry): DictEntry | undefined => {
  const value = joinMeanings(first.value, second.value);
  if (entryChecks.value(value)) return undefined;
  return {
    ...(second.updatedAt > first.updatedAt ? second : first),
    value,
    tags: parseTags(value),
    category:
      first.category === DEFAULT_CATEGORY ? second.category : first.category,
  };
};

/** One entry for each key, with every meaning. What does not fit gets "key (2)". */
export function* joinEqualKeys(
  entries: readonly DictEntry[],
): Work<readonly DictEntry[]> {
  const byKey = new Map<string, DictEntry>();
  const repeats: DictEntry[] = [];
  yield* each(entries, (entry) =>
    byKey.has(entry.key) ? repeats.push(entry) : byKey.set(entry.key, entry),
  );
  if (repeats.length === 0) return entries;

  const lastNumbers = new Map<string, number>();
  yield* each(repeats, (entry) => {
    let { key } = entry;
    const joined = join(byKey.get(key) as DictEntry, entry);
    while (!joined && byKey.has(key)) {
      const number = (lastNumbers.get(entry.key) ?? 1) + 1;
      lastNumbers.set(entry.key, number);
      key = `${abridge(entry.key, NUMBERED_KEY_LENGTH)} (${number})`;
    }
    byKey.set(key, joined ?? { ...entry, key });
  });
  return [...byKey.values()];
}
