import {
  type Categorised,
  type CategoryCount,
  countCategories,
} from "@/core/records/categories";
import type { StoredRecord } from "@/core/records/types";

/** None for a section that has no categories. */
export const categoriesOf = (
  records: readonly StoredRecord[],
): CategoryCount[] =>
  records[0] && "category" in records[0]
    ? countCategories(records as readonly (StoredRecord & Categorised)[])
    : [];
