import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useStore } from "zustand";
import { CategoryField } from "@/common/components/CategoryField";
import { SwitchRow } from "@/common/components/SwitchRow";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import type { CategoryCount } from "@/core/records/categories";
import type { StoredRecord } from "@/core/records/types";
import type { PreviewProps } from "@/features/Transfer/components/previewProps";
import { usePreviewStyles } from "@/features/Transfer/styles/usePreviewStyles";
import { DEFAULT_CATEGORY } from "@/utils/constants/limits";
import { cleanAndTrim } from "@/utils/functions/text";
import { describeProblem } from "@/utils/translates/i18n";

type PreviewOptionsProps<Item extends StoredRecord> = PreviewProps<Item> & {
  categories: readonly CategoryCount[];
};

/** The choices that apply to the whole file, below its result. */
export const PreviewOptions = <Item extends StoredRecord>({
  session,
  plan,
  categories,
}: PreviewOptionsProps<Item>) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = usePreviewStyles();
  const { checkCategory } = session.definition;
  const isAddingOnly = useStore(
    session.store,
    ({ decisions }) => !!decisions.isAddingOnly,
  );
  const [typed, setTyped] = useState(session.store.getState().targetCategory);
  const problem = checkCategory?.(cleanAndTrim(typed));
  const handleCategory = (text: string) => {
    setTyped(text);
    void session.setTargetCategory(cleanAndTrim(text));
  };
  const canAddOnly =
    isAddingOnly ||
    plan.conflicts.length + plan.renamed.length + plan.changed.length > 0;
  if (!canAddOnly && !checkCategory) return null;
  return (
    <View style={[base.gutter, styles.heading]}>
      <Text role="heading" style={base.heading}>
        {t("import.options")}
      </Text>
      {canAddOnly && (
        <SwitchRow
          label={t("import.addOnly")}
          hint={t("import.addOnlyHint")}
          isOn={isAddingOnly}
          onChange={(isOn) => session.decide({ isAddingOnly: isOn })}
        />
      )}
      {checkCategory && (
        <CategoryField
          label={t("field.category")}
          categories={categories}
          value={typed}
          onChangeText={handleCategory}
          error={problem && describeProblem(problem)}
          hint={t("import.categoryHint", {
            name: session.defaultCategory ?? DEFAULT_CATEGORY,
          })}
        />
      )}
    </View>
  );
};
