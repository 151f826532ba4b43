import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton, IconAction } from "@/common/components/ActionButton";
import { Field } from "@/common/components/Field";
import { Pills } from "@/common/components/Pills";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useLook } from "@/context/LookProvider";
import { toNeedle } from "@/utils/functions/search/search";
import { countTags } from "@/utils/functions/search/tagCounts";

export type ToolbarProps = {
  title: string;
  count: string;
  onSearch: (text: string) => void;
  onAdd: () => void;
  onImport: () => void;
  onExport: () => void;
  /** Tags to suggest once the query starts with "#". */
  tagged?: readonly { tags: readonly string[] }[];
};

/** The same on every list tab: count, search, Add, Import and Export. */
export const Toolbar = ({
  title,
  count,
  onSearch,
  onAdd,
  onImport,
  onExport,
  tagged,
}: ToolbarProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const { isNarrow } = useLook();
  const [typed, setTyped] = useState("");
  const handleType = (text: string) => {
    setTyped(text);
    onSearch(text);
  };
  const needle = toNeedle(typed);
  const isTag = needle.startsWith("#");
  const tagCounts = useMemo(
    () => (isTag && tagged ? countTags(tagged) : []),
    [isTag, tagged],
  );
  const suggestions = tagCounts
    .filter((one) => one.needle.startsWith(needle))
    .map(({ tag, count: total }) => ({
      value: `#${tag}`,
      label: t("categories.chip", { name: `#${tag}`, total }),
    }));
  const buttons = [
    { label: t("action.add"), icon: "plus", mode: "contained", onPress: onAdd },
    {
      label: t("action.import"),
      icon: "tray-arrow-down",
      mode: "contained-tonal",
      onPress: onImport,
    },
    {
      label: t("action.export"),
      icon: "tray-arrow-up",
      mode: "contained-tonal",
      onPress: onExport,
    },
  ] as const;
  return (
    <View style={base.gutter}>
      <View style={base.titleRow}>
        <Text role="heading" style={base.title}>
          {title}
        </Text>
        <Text style={base.badge}>{count}</Text>
      </View>
      <View style={base.row}>
        <View style={base.fill}>
          <Field
            label={t("field.search")}
            value={typed}
            onChangeText={handleType}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
          />
        </View>
        {typed !== "" && (
          <IconAction
            label={t("action.clear")}
            icon="close"
            onPress={() => handleType("")}
          />
        )}
      </View>
      <View style={base.row}>
        {buttons.map(({ icon, ...button }) => (
          <View key={icon} style={base.fill}>
            <ActionButton
              isTight
              icon={isNarrow ? undefined : icon}
              {...button}
            />
          </View>
        ))}
      </View>
      {suggestions.length > 0 && (
        <Pills
          isScrolling
          isMenu
          label={t("field.search")}
          options={suggestions}
          onChoose={handleType}
        />
      )}
    </View>
  );
};
