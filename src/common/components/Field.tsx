import { View } from "react-native";
import { Text, TextInput, type TextInputProps } from "react-native-paper";
import { directionOf } from "@/common/styles/direction";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useControlStyles } from "@/common/styles/useControlStyles";

export type FieldProps = Omit<TextInputProps, "error" | "label" | "ref"> & {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  inputRef?: (input: unknown) => void;
};

/** A labelled text field with its hint or error under it. */
export const Field = ({
  label,
  error,
  hint,
  inputRef,
  ...props
}: FieldProps) => {
  const styles = useControlStyles();
  const base = useBaseStyles();
  return (
    <View>
      <TextInput
        ref={inputRef}
        mode="outlined"
        label={label}
        aria-label={label}
        error={!!error}
        outlineStyle={styles.inputOutline}
        style={props.multiline ? styles.roomyInput : styles.input}
        contentStyle={directionOf(props.value)}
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
