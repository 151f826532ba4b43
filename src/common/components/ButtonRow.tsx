import { View } from "react-native";
import { IconButton } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useToolbarStyles } from "@/common/styles/useToolbarStyles";
import { useAppearance } from "@/context/AppearanceProvider";

type ButtonRowProps = {
  buttons: {
    label: string;
    icon: string;
    isMain?: boolean;
    onPress: () => void;
  }[];
  isDisabled?: boolean;
};

/** Buttons of one width in a row: as icons where their labels do not fit. */
export const ButtonRow = ({ buttons, isDisabled }: ButtonRowProps) => {
  const base = useBaseStyles();
  const styles = useToolbarStyles();
  const { colors, isNarrow, isCramped, isShort } = useAppearance();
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
              disabled={isDisabled}
              onPress={() => onPress()}
            />
          ) : (
            <ActionButton
              isTight
              mode={isMain ? "contained" : "contained-tonal"}
              label={label}
              icon={isNarrow ? undefined : icon}
              isDisabled={isDisabled}
              onPress={onPress}
            />
          )}
        </View>
      ))}
    </View>
  );
};
