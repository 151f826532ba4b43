import { View } from "react-native";
import { ProgressBar, Text } from "react-native-paper";
import { type StoreApi, useStore } from "zustand";
import { useBaseStyles } from "@/common/styles/useBaseStyles";

export type ProgressProps = {
  label: string;
  /** A store, so that only the bar is drawn again as it moves. */
  fraction: StoreApi<number>;
};

/** A labelled bar for work under way. */
export const Progress = ({ label, fraction }: ProgressProps) => (
  <View>
    <Text style={useBaseStyles().muted}>{label}</Text>
    <View>
      <ProgressBar aria-label={label} animatedValue={useStore(fraction)} />
    </View>
  </View>
);
