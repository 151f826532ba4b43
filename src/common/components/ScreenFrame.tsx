import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FocusView } from "@/common/components/FocusView";
import { useBaseStyles } from "@/common/styles/useBaseStyles";

type ScreenFrameProps = {
  /** Takes the focus when it opens, and gives it back when it closes. */
  isOnTop?: boolean;
  children: ReactNode;
};

/** Keeps a screen centred and clear of the status bar. */
export const ScreenFrame = ({ isOnTop, children }: ScreenFrameProps) => {
  const base = useBaseStyles();
  const { top, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };
  const Frame = isOnTop ? FocusView : View;
  return (
    <Frame role="main" style={[base.screen, insets]}>
      <View style={base.centred}>{children}</View>
    </Frame>
  );
};
