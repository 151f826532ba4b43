import { Button, IconButton, Text, TouchableRipple } from "react-native-paper";
import { useControlStyles } from "@/common/styles/useControlStyles";
import { useAppearance } from "@/context/AppearanceProvider";

type ActionButtonProps = {
  label: string;
  onPress: () => void;
  mode?: "text" | "outlined" | "contained" | "contained-tonal";
  icon?: string;
  isDisabled?: boolean;
  isDestructive?: boolean;
  isTight?: boolean;
};

/** Paper's button cuts its label to one line, which large text overflows. */
const WrappingButton = ({
  label,
  onPress,
  mode = "text",
  isDisabled,
  isDestructive,
}: ActionButtonProps) => {
  const styles = useControlStyles();
  const { colors } = useAppearance();
  const inks = {
    text: colors.primary,
    outlined: colors.primary,
    contained: colors.onPrimary,
    "contained-tonal": colors.text,
  };
  const ink = { color: isDestructive ? colors.error : inks[mode] };
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.wrappingButton,
        styles[mode],
        isDisabled && styles.disabled,
      ]}
    >
      <Text style={[styles.wrappingLabel, ink]}>{label}</Text>
    </TouchableRipple>
  );
};

const OneLineButton = ({
  label,
  onPress,
  mode = "text",
  icon,
  isDisabled,
  isDestructive,
  isTight,
}: ActionButtonProps) => {
  const styles = useControlStyles();
  const { colors } = useAppearance();
  return (
    <Button
      accessibilityLabel={label}
      mode={mode}
      icon={icon}
      disabled={isDisabled}
      compact={isTight}
      onPress={() => onPress()}
      buttonColor={mode === "contained" ? colors.fill : undefined}
      textColor={isDestructive ? colors.error : undefined}
      style={styles.button}
      contentStyle={styles.buttonContent}
      labelStyle={isTight && !icon ? styles.tightLabel : undefined}
    >
      {label}
    </Button>
  );
};

/** A labelled button, at least 48 high, whose label is never cut. */
export const ActionButton = (props: ActionButtonProps) =>
  useAppearance().isCramped ? (
    <WrappingButton {...props} />
  ) : (
    <OneLineButton {...props} />
  );

type IconActionProps = { label: string; icon: string; onPress: () => void };

/** A 48 by 48 icon button. Its label is for screen readers. */
export const IconAction = ({ label, icon, onPress }: IconActionProps) => (
  <IconButton
    accessibilityLabel={label}
    icon={icon}
    onPress={() => onPress()}
    style={useControlStyles().iconButton}
  />
);
