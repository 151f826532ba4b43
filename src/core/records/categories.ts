import { compareAlphabetically } from "@/utils/functions/collation";

export type CategoryCount = { name: string; count: number };
export type Categorised = { category: string };

const countsByList = new WeakMap<readonly Categorised[], CategoryCount[]>();

/** Categories A–Z with their sizes. Counted once for each list. */
export const countCategories = (
  records: readonly Categorised[],
): CategoryCount[] => {
  const known = countsByList.get(records);
  if (known) return known;
  const byName = new Map<string, CategoryCount>();
  let current: CategoryCount | undefined;
  records.forEach(({ category: name }) => {
    if (current?.name !== name) {
      current = byName.get(name) ?? { name, count: 0 };
      byName.set(name, current);
    }
    current.count++;
  });
  const counts = [...byName.values()].sort((a, b) =>
    compareAlphabetically(a.name, b.name),
  );
  countsByList.set(records, counts);
  return counts;
};

/**
 * Returns a function that spells a category as it was first seen, so that
 * "food" joins "Food".
 */
export const createCategorySpeller = (
  existing: readonly { name: string }[],
): ((name: string) => string) => {
  const exact = new Map(existing.map(({ name }) => [name, name]));
  const anyCase = new Map(
    existing.map(({ name }) => [name.toLowerCase(), name]),
  );
  return (name) => {
    const known = exact.get(name);
    if (known !== undefined) return known;
    const lowercase = name.toLowerCase();
    const spelling = anyCase.get(lowercase) ?? name;
    anyCase.set(lowercase, spelling);
    exact.set(name, spelling);
    return spelling;
  };
};

/** One category name as the records already spell it. */
export const spellCategory = (
  records: readonly Categorised[],
  name: string,
): string => createCategorySpeller(countCategories(records))(name);
