import { Pressable, View } from "react-native";
import { Switch, Text } from "react-native-paper";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useControlStyles } from "@/common/styles/useControlStyles";

type SwitchRowProps = {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** A switch that its label also flips. */
export const SwitchRow = ({ label, hint, isOn, onChange }: SwitchRowProps) => {
  const styles = useControlStyles();
  const base = useBaseStyles();
  return (
    <View style={styles.switchRow}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        style={base.fill}
      >
        <Text style={base.text}>{label}</Text>
        {hint ? <Text style={base.muted}>{hint}</Text> : null}
      </Pressable>
      <Switch
        aria-label={label}
        hitSlop={12}
        value={isOn}
        onValueChange={onChange}
      />
    </View>
  );
};
