import { useMemo } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Padding that keeps content above the keyboard and the home bar. */
export const useClearance = () => {
  const keyboard = useKeyboardState((state) => state.height);
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({ marginBottom: Math.max(keyboard, bottom) }),
    [keyboard, bottom],
  );
};
