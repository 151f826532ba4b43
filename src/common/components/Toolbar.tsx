import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Pills } from "@/common/components/Pills";
import { SearchField } from "@/common/components/SearchField";
import {
  ToolbarButtons,
  type ToolbarButtonsProps,
} from "@/common/components/ToolbarButtons";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useToolbarStyles } from "@/common/styles/useToolbarStyles";
import { toNeedle } from "@/core/search/search";
import { countTags } from "@/core/search/tagCounts";

export type ToolbarProps = ToolbarButtonsProps & {
  title: string;
  count: string;
  onSearch: (text: string) => void;
  /** Tags to suggest once the query starts with "#". */
  tagged?: readonly { tags: readonly string[] }[];
};

/** The same on every list tab: count, search, Add, Import and Export. */
export const Toolbar = ({
  title,
  count,
  onSearch,
  tagged,
  ...actions
}: ToolbarProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = useToolbarStyles();
  const [typed, setTyped] = useState("");
  const handleType = useCallback(
    (text: string) => {
      setTyped(text);
      onSearch(text);
    },
    [onSearch],
  );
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
  return (
    <View style={base.gutter}>
      <View style={base.titleRow}>
        <Text role="heading" maxFontSizeMultiplier={1.3} style={base.title}>
          {title}
        </Text>
        <Text maxFontSizeMultiplier={1.5} style={base.badge}>
          {count}
        </Text>
      </View>
      <View style={styles.controls}>
        <SearchField typed={typed} onType={handleType} />
        <ToolbarButtons {...actions} />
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
