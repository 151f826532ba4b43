import { useState } from "react";
import { useTranslation } from "react-i18next";
import { countCategories } from "@/core/records/categories";
import { dictionary } from "@/features/Dictionary/services/store";
import { notes } from "@/features/Notes/services/store";

const NAMES = ["dictionary", "notes"] as const;

/** Which section's categories to change, and the props of the pills that choose it. */
export const useSectionChoice = () => {
  const { t } = useTranslation();
  const [name, setName] = useState<(typeof NAMES)[number]>("dictionary");
  const stored = {
    dictionary: dictionary.useStore().records,
    notes: notes.useStore().records,
  };
  return {
    name,
    categories: countCategories(stored[name]),
    pills: {
      label: t("categories.section"),
      options: NAMES.map((value) => ({ value, label: t(`${value}.title`) })),
      chosen: name,
      onChoose: (value: typeof name) => setName(value),
    },
  };
};
