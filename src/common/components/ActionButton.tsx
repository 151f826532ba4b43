import { Button, IconButton } from "react-native-paper";
import { useControlStyles } from "@/common/styles/useControlStyles";
import { useLook } from "@/context/LookProvider";

type ActionButtonProps = {
  label: string;
  onPress: () => void;
  mode?: "text" | "outlined" | "contained" | "contained-tonal";
  icon?: string;
  isDisabled?: boolean;
  isDestructive?: boolean;
  isTight?: boolean;
};

export const ActionButton = ({
  label,
  onPress,
  mode = "text",
  icon,
  isDisabled,
  isDestructive,
  isTight,
}: ActionButtonProps) => {
  const styles = useControlStyles();
  const { colors } = useLook();
  return (
    <Button
      accessibilityLabel={label}
      mode={mode}
      icon={icon}
      disabled={isDisabled}
      compact={isTight}
      onPress={() => onPress()}
      textColor={isDestructive ? colors.error : undefined}
      style={styles.button}
      contentStyle={styles.buttonContent}
      labelStyle={isTight && !icon ? styles.tightLabel : undefined}
    >
      {label}
    </Button>
  );
};

type IconActionProps = { label: string; icon: string; onPress: () => void };

export const IconAction = ({ label, icon, onPress }: IconActionProps) => (
  <IconButton
    accessibilityLabel={label}
    icon={icon}
    onPress={() => onPress()}
    style={useControlStyles().iconButton}
  />
);
