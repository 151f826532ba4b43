import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import Animated from "react-native-reanimated";
import { type StoreApi, useStore } from "zustand";
import { Pills } from "@/common/components/Pills";
import { SearchField } from "@/common/components/SearchField";
import {
  ToolbarButtons,
  type ToolbarButtonsProps,
} from "@/common/components/ToolbarButtons";
import { type Tagged, useTagOptions } from "@/common/hooks/useTagOptions";
import { FOLD_AWAY } from "@/common/styles/fade";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useToolbarStyles } from "@/common/styles/useToolbarStyles";

export type ToolbarProps = ToolbarButtonsProps & {
  title: string;
  count: string;
  /** The search field's text. */
  typed: StoreApi<string>;
  /** Tags to suggest once the query starts with "#". */
  tagged?: Tagged;
  hasTitle: boolean;
  hasButtons: boolean;
};

/** The same on every list tab: count, search, Add, Import and Export. */
export const Toolbar = ({
  title,
  count,
  typed,
  tagged,
  hasTitle,
  hasButtons,
  ...actions
}: ToolbarProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = useToolbarStyles();
  const text = useStore(typed);
  const suggestions = useTagOptions(tagged, text);
  return (
    <View style={base.gutter}>
      <Animated.View
        style={[styles.title, !hasTitle && styles.titleAway, FOLD_AWAY]}
      >
        <View style={base.titleRow}>
          <Text role="heading" maxFontSizeMultiplier={1.3} style={base.title}>
            {title}
          </Text>
          <Text maxFontSizeMultiplier={1.5} style={base.badge}>
            {count}
          </Text>
        </View>
      </Animated.View>
      <View style={styles.controls}>
        <SearchField typed={text} onType={typed.setState} />
        {hasButtons && <ToolbarButtons {...actions} />}
      </View>
      {suggestions.length > 0 && (
        <Pills
          isScrolling
          isMenu
          label={t("field.search")}
          options={suggestions}
          onChoose={typed.setState}
        />
      )}
    </View>
  );
};
