import debounce from "lodash/debounce";
import { useEffect, useMemo, useState } from "react";
import { useSearchIndex } from "@/common/hooks/useSearchIndex";
import type { Section } from "@/common/services/section/createSection";
import { type Categorised, countCategories } from "@/core/records/categories";
import type { StoredRecord } from "@/core/records/types";
import { search, toNeedle } from "@/core/search/search";

const SEARCH_DELAY_MS = 150;

export const categoriesOf = (records: readonly StoredRecord[]) =>
  countCategories(
    records[0] && "category" in records[0]
      ? (records as readonly (StoredRecord & Categorised)[])
      : [],
  );

export type RecordList<Item extends StoredRecord> = ReturnType<
  typeof useRecordList<Item>
>;

/** A section's records, narrowed by the search field and the category chips. */
export const useRecordList = <Item extends StoredRecord>(
  section: Section<Item>,
) => {
  const rules = section.definition;
  const { records, status } = section.useStore();
  const [query, setQuery] = useState("");
  const [chosenCategory, setCategory] = useState<string>();
  const searchSoon = useMemo(() => debounce(setQuery, SEARCH_DELAY_MS), []);
  useEffect(() => () => searchSoon.cancel(), [searchSoon]);

  const categories = useMemo(() => categoriesOf(records), [records]);
  const category = categories.find(({ name }) => name === chosenCategory)?.name;
  const needle = useMemo(() => toNeedle(query), [query]);
  const index = useSearchIndex(records, rules, needle !== "");
  const found = useMemo(
    () => (needle ? search(index, needle, rules) : undefined),
    [index, needle, rules],
  );
  const results = useMemo(() => {
    const all = found ?? records;
    return category === undefined
      ? all
      : all.filter(
          (record) => "category" in record && record.category === category,
        );
  }, [found, records, category]);
  const isLoading =
    status === "loading" ||
    (!!needle && index.length === 0 && records.length > 0);
  return {
    section,
    records,
    status,
    isLoading,
    results,
    query,
    needle,
    searchSoon,
    categories,
    category,
    setCategory,
  };
};
