import groupBy from "lodash/groupBy";
import type { StoredRecord } from "@/core/records/types";

/** The latest added first. Records that were added together keep their order. */
export const newestFirst = <Item extends StoredRecord>(
  records: readonly Item[],
): Item[] => {
  // An import's records share one time, so there are few times to sort.
  const byTime = groupBy(records, ({ createdAt }) => createdAt);
  return Object.keys(byTime)
    .sort()
    .reverse()
    .flatMap((time) => byTime[time] ?? []);
};
