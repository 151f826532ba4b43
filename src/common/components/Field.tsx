import { PixelRatio, View } from "react-native";
import { Text, TextInput, type TextInputProps } from "react-native-paper";
import { directionOf } from "@/common/styles/direction";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import {
  inputHeight,
  useControlStyles,
} from "@/common/styles/useControlStyles";
import { useAppearance } from "@/context/AppearanceProvider";

export type FieldProps = Omit<TextInputProps, "error" | "label" | "ref"> & {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  inputRef?: (input: unknown) => void;
  /** The lines that a multiline field has room for before it grows. */
  numberOfLines?: number;
  /** The lines past which a multiline field scrolls instead of growing. */
  maxLines?: number;
};

/** A labelled text field with its hint or error under it. */
export const Field = ({
  label,
  error,
  hint,
  inputRef,
  numberOfLines = 6,
  maxLines,
  ...props
}: FieldProps) => {
  const styles = useControlStyles();
  const base = useBaseStyles();
  // A label in the outline has one low line, which large text overflows.
  const { isCramped } = useAppearance();
  const fontScale = PixelRatio.getFontScale();
  const heights = {
    minHeight: inputHeight(numberOfLines),
    maxHeight: maxLines && inputHeight(maxLines * fontScale),
  };
  return (
    <View style={styles.field}>
      {isCramped && props.placeholder !== label && (
        <Text style={base.muted}>{label}</Text>
      )}
      <TextInput
        ref={inputRef}
        mode="outlined"
        label={isCramped ? undefined : label}
        aria-label={label}
        error={!!error}
        outlineStyle={styles.inputOutline}
        style={styles.input}
        contentStyle={[
          directionOf(props.value),
          props.multiline && [styles.inputLines, heights],
        ]}
        {...props}
      />
      {error ? (
        <Text role="alert" style={base.error}>
          {error}
        </Text>
      ) : hint ? (
        <Text style={base.muted}>{hint}</Text>
      ) : null}
    </View>
  );
};
