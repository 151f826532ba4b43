import type { StoredRecord } from "@/core/records/types";
import { compareNames } from "@/utils/functions/collation";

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
    compareNames(a.name, b.name),
  );
  countsByList.set(records, counts);
  return counts;
};

/** None for a section that has no categories. */
export const categoriesOf = (
  records: readonly StoredRecord[],
): CategoryCount[] =>
  records[0] && "category" in records[0]
    ? countCategories(records as readonly (StoredRecord & Categorised)[])
    : [];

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

type Filed = readonly { id: string; category?: string }[];

/** A category, and the records as they were when it had this name. */
export type CategoryMark = { name: string; records: Filed };

/** What a category is called now: by its name, or else by where its records went. */
export const followCategory = (
  mark: CategoryMark | undefined,
  records: Filed,
): string | undefined => {
  if (!mark) return undefined;
  const isInIt = ({ category }: Filed[number]) => category === mark.name;
  if (records.some(isInIt)) return mark.name;
  const ids = new Set(mark.records.filter(isInIt).map(({ id }) => id));
  return records.find(({ id }) => ids.has(id))?.category;
};
