import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useToolbarStyles } from "@/common/styles/useToolbarStyles";
import { useAppearance } from "@/context/AppearanceProvider";

export type ToolbarButtonsProps = {
  onAdd: () => void;
  onImport: () => void;
  onExport: () => void;
};

/** Add, Import and Export in one row: as icons where their labels do not fit. */
export const ToolbarButtons = memo(function ToolbarButtons({
  onAdd,
  onImport,
  onExport,
}: ToolbarButtonsProps) {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = useToolbarStyles();
  const { colors, isNarrow, isCramped, isShort } = useAppearance();
  const buttons = [
    { label: t("action.add"), icon: "plus", isMain: true, onPress: onAdd },
    { label: t("action.import"), icon: "tray-arrow-down", onPress: onImport },
    { label: t("action.export"), icon: "tray-arrow-up", onPress: onExport },
  ];
  return (
    <View style={styles.buttons}>
      {buttons.map(({ label, icon, isMain, onPress }) => (
        <View key={icon} style={base.fill}>
          {isCramped || isShort ? (
            <IconButton
              accessibilityLabel={label}
              icon={icon}
              iconColor={isMain ? colors.onPrimary : colors.text}
              containerColor={isMain ? colors.fill : colors.highlight}
              style={styles.icon}
              onPress={() => onPress()}
            />
          ) : (
            <ActionButton
              isTight
              mode={isMain ? "contained" : "contained-tonal"}
              label={label}
              icon={isNarrow ? undefined : icon}
              onPress={onPress}
            />
          )}
        </View>
      ))}
    </View>
  );
});
