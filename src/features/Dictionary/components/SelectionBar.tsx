import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import Animated from "react-native-reanimated";
import { ActionButton, IconAction } from "@/common/components/ActionButton";
import { ButtonRow } from "@/common/components/ButtonRow";
import { RISE_IN } from "@/common/styles/fade";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useToolbarStyles } from "@/common/styles/useToolbarStyles";
import { useAppearance } from "@/context/AppearanceProvider";
import type { DictEntry } from "@/core/sections/entry";
import { MoveDialog } from "@/features/Dictionary/components/MoveDialog";
import { deleteEntries } from "@/features/Dictionary/services/store";
import { useDictionaryStyles } from "@/features/Dictionary/styles/useDictionaryStyles";

type SelectionBarProps = {
  entries: readonly DictEntry[];
  onSelectAll: () => void;
  onExport: () => void;
  onEnd: () => void;
};

/** Under the list while entries are being selected: what can be done with them. */
export const SelectionBar = ({
  entries,
  onSelectAll,
  onExport,
  onEnd,
}: SelectionBarProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const toolbar = useToolbarStyles();
  const styles = useDictionaryStyles();
  const { isCramped } = useAppearance();
  const [isMoving, setIsMoving] = useState(false);
  const SelectAll = isCramped ? IconAction : ActionButton;
  const buttons = [
    {
      label: t("action.move"),
      icon: "folder-move-outline",
      onPress: () => setIsMoving(true),
    },
    { label: t("action.export"), icon: "tray-arrow-up", onPress: onExport },
    {
      label: t("action.delete"),
      icon: "delete-outline",
      onPress: async () => (await deleteEntries(entries)) && onEnd(),
    },
  ];
  return (
    <Animated.View
      role="toolbar"
      aria-label={t("selection.title")}
      style={[toolbar.controls, styles.selectionBar, RISE_IN]}
    >
      <View style={styles.selectionCount}>
        <IconAction label={t("selection.end")} icon="close" onPress={onEnd} />
        <Text aria-live="polite" style={[base.text, base.fill]}>
          {t("selection.count", { count: entries.length })}
        </Text>
        <SelectAll
          label={t("selection.all")}
          icon="check-all"
          onPress={onSelectAll}
        />
      </View>
      <ButtonRow buttons={buttons} isDisabled={entries.length === 0} />
      {isMoving && (
        <MoveDialog
          entries={entries}
          onClose={() => setIsMoving(false)}
          onMoved={onEnd}
        />
      )}
    </Animated.View>
  );
};
