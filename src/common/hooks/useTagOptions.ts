import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { PillOption } from "@/common/components/Pills";
import { toNeedle } from "@/core/search/search";
import { countTags } from "@/core/search/tagCounts";

export type Tagged = readonly { tags: readonly string[] }[];

/** The tags in use that start as `typed` does, if that starts with "#". */
export const useTagOptions = (
  records: Tagged | undefined,
  typed: string,
): PillOption<string>[] => {
  const { t } = useTranslation();
  const needle = toNeedle(typed);
  const isTag = needle.startsWith("#");
  const counts = useMemo(
    () => (isTag && records ? countTags(records) : []),
    [isTag, records],
  );
  return counts
    .filter((one) => one.needle.startsWith(needle))
    .map(({ tag, count: total }) => ({
      value: `#${tag}`,
      label: t("categories.chip", { name: `#${tag}`, total }),
    }));
};
