import { useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { FormField } from "@/common/components/FormField";
import { Pills } from "@/common/components/Pills";
import { AS_TYPED } from "@/common/hooks/useEditor";
import type { FieldFocus } from "@/common/hooks/useFieldFocus";
import { type Tagged, useTagOptions } from "@/common/hooks/useTagOptions";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { parseTags, tagAt } from "@/core/records/tags";
import { entryChecks } from "@/core/sections/entry";
import type { EntryForm } from "@/features/Dictionary/services/clash";

type ValueFieldProps = {
  form: UseFormReturn<EntryForm>;
  tagged: Tagged;
  field: FieldFocus;
};

/** An entry's value over its tags or, while one is typed, those in use to pick from. */
export const ValueField = ({ form, tagged, field }: ValueFieldProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const value = useWatch({ control: form.control, name: "value" });
  const [cursor, setCursor] = useState(0);
  const { start = 0, end = 0 } = tagAt(value, cursor) ?? {};
  const suggestions = useTagOptions(tagged, value.slice(start, end));
  const handleChoose = (tag: string) => {
    const rest = value.slice(end) || " ";
    form.setValue("value", value.slice(0, start) + tag + rest, AS_TYPED);
    setCursor(0);
    field.focus();
  };
  return (
    <View style={base.stack}>
      <FormField
        multiline
        control={form.control}
        name="value"
        inputRef={field.inputRef}
        label={t("field.value")}
        check={entryChecks.value}
        hint={suggestions.length > 0 ? undefined : t("dictionary.tagHint")}
        onSelectionChange={({ nativeEvent }) =>
          setCursor(nativeEvent.selection.end)
        }
      />
      {suggestions.length > 0 ? (
        <Pills
          isScrolling
          isMenu
          label={t("dictionary.tagsInUse")}
          options={suggestions}
          onChoose={handleChoose}
        />
      ) : (
        <View style={base.wrap}>
          {parseTags(value).map((tag) => (
            <Text key={tag} style={base.badge}>
              {["#", tag]}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
};
