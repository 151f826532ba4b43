import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBaseStyles } from "@/common/styles/useBaseStyles";

type ScreenFrameProps = { children: ReactNode };

/** Keeps a screen centred and clear of the status bar. */
export const ScreenFrame = ({ children }: ScreenFrameProps) => {
  const base = useBaseStyles();
  const { top, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View role="main" style={[base.screen, insets]}>
      <View style={base.centred}>{children}</View>
    </View>
  );
};
