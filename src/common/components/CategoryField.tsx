import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Field, type FieldProps } from "@/common/components/Field";
import { Pills } from "@/common/components/Pills";
import type { CategoryCount } from "@/core/records/categories";

type CategoryFieldProps = FieldProps & {
  categories: readonly CategoryCount[];
  onChangeText: (text: string) => void;
};

/** Type a category, or pick one of those that match what is typed. */
export const CategoryField = ({ categories, ...props }: CategoryFieldProps) => {
  const { t } = useTranslation();
  const typed = props.value.trim().toLowerCase();
  const matching = categories.filter(({ name }) =>
    name.toLowerCase().includes(typed),
  );
  const isPicked =
    matching.length === 0 ||
    categories.some(({ name }) => name === props.value);
  const options = (isPicked ? categories : matching).map(({ name }) => ({
    value: name,
    label: name,
  }));
  return (
    <View>
      <Field {...props} />
      {options.length > 0 && (
        <Pills
          isScrolling
          label={t("categories.title")}
          options={options}
          chosen={props.value}
          onChoose={props.onChangeText}
        />
      )}
    </View>
  );
};
