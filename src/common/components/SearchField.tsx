import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconAction } from "@/common/components/ActionButton";
import { Field } from "@/common/components/Field";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useToolbarStyles } from "@/common/styles/useToolbarStyles";

type SearchFieldProps = { typed: string; onType: (text: string) => void };

/** The toolbar's search field, with Clear beside it once it holds text. */
export const SearchField = memo(function SearchField({
  typed,
  onType,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = useToolbarStyles();
  return (
    <View style={styles.search}>
      <View style={base.fill}>
        <Field
          label={t("field.search")}
          placeholder={t("field.search")}
          value={typed}
          onChangeText={onType}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      {typed !== "" && (
        <IconAction
          label={t("action.clear")}
          icon="close"
          onPress={() => onType("")}
        />
      )}
    </View>
  );
});
