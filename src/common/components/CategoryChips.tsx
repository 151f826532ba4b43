import { memo, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconAction } from "@/common/components/ActionButton";
import { Field } from "@/common/components/Field";
import { Pills } from "@/common/components/Pills";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import type { CategoryCount } from "@/core/records/categories";
import { fold } from "@/core/search/fold";
import { toNeedle } from "@/core/search/search";

type CategoryChipsProps = {
  categories: readonly CategoryCount[];
  chosen: string | undefined;
  onChoose: (name: string | undefined) => void;
  hasAll?: boolean;
};

const MANY = 8;

/** Categories with their counts. Among many, a field narrows them. */
export const CategoryChips = memo(function CategoryChips({
  categories,
  chosen,
  onChoose,
  hasAll,
}: CategoryChipsProps) {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const [typed, setTyped] = useState<string>();
  const options = useMemo(() => {
    const needle = toNeedle(typed ?? "");
    const named = categories
      .filter(
        ({ name }) => !needle || name === chosen || fold(name).includes(needle),
      )
      .map(({ name, count }) => ({
        value: name,
        label: t("categories.chip", { name, total: count }),
      }));
    return hasAll
      ? [{ value: undefined, label: t("categories.all") }, ...named]
      : named;
  }, [categories, typed, chosen, hasAll, t]);
  return (
    <View>
      {typed !== undefined && (
        <Field
          dense
          autoFocus
          label={t("categories.find")}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      <View style={base.row}>
        {(categories.length > MANY || typed !== undefined) && (
          <IconAction
            label={t(typed === undefined ? "categories.find" : "action.close")}
            icon={typed === undefined ? "filter-outline" : "close"}
            onPress={() => setTyped(typed === undefined ? "" : undefined)}
          />
        )}
        <Pills<string | undefined>
          isScrolling
          label={t("categories.title")}
          options={options}
          chosen={chosen}
          onChoose={onChoose}
        />
      </View>
    </View>
  );
});
