import { useCallback, useMemo, useState } from "react";
import { useQuery } from "@/common/hooks/useQuery";
import { useSearchIndex } from "@/common/hooks/useSearchIndex";
import type { Section } from "@/common/services/section/createSection";
import {
  categoriesOf,
  type CategoryMark,
  followCategory,
} from "@/core/records/categories";
import { newestFirst } from "@/core/records/newestFirst";
import type { StoredRecord } from "@/core/records/types";
import { search, toNeedle } from "@/core/search/search";

/** The chosen chip, which follows its category through a rename. */
const useChosenCategory = (records: readonly StoredRecord[]) => {
  const [mark, setMark] = useState<CategoryMark>();
  const category = useMemo(
    () => followCategory(mark, records),
    [mark, records],
  );
  const setCategory = useCallback(
    (name: string | undefined) =>
      setMark(name === undefined ? undefined : { name, records }),
    [records],
  );
  if (category !== mark?.name) setCategory(category);
  return { category, setCategory };
};

export type RecordList<Item extends StoredRecord> = ReturnType<
  typeof useRecordList<Item>
>;

/** A section's records, narrowed by the search field and the category chips. */
export const useRecordList = <Item extends StoredRecord>(
  section: Section<Item>,
) => {
  const rules = section.definition;
  const { records, status } = section.useStore();
  const { typed, query } = useQuery();
  const { category, setCategory } = useChosenCategory(records);
  const [isNewestFirst, setIsNewestFirst] = useState(false);

  const categories = useMemo(() => categoriesOf(records), [records]);
  const ordered = useMemo(
    () => (isNewestFirst ? newestFirst(records) : records),
    [records, isNewestFirst],
  );
  const needle = useMemo(() => toNeedle(query), [query]);
  const { index, basis } = useSearchIndex(ordered, rules, needle !== "");
  const found = useMemo(
    () => (needle ? search(index, needle, rules) : undefined),
    [index, needle, rules],
  );
  const results = useMemo(() => {
    const all = found ?? ordered;
    return category === undefined
      ? all
      : all.filter(
          (record) => "category" in record && record.category === category,
        );
  }, [found, ordered, category]);
  const isLoading =
    status === "loading" ||
    (!!needle && index.length === 0 && records.length > 0);
  return {
    section,
    records,
    status,
    isLoading,
    results,
    /** False while the results are still of the records before a change. */
    isCurrent: !needle || basis === ordered,
    /** How many matches the chosen category hides. */
    elsewhere: found ? found.length - results.length : 0,
    index,
    typed,
    query,
    needle,
    isNewestFirst,
    setIsNewestFirst,
    categories,
    category,
    setCategory,
  };
};
