import { type ReactNode, useEffect } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { create } from "zustand";

const DOUBLE_TAP_MS = 400;
/** How far from the first tap the second may land. */
const REACH = 32;

type Spot = { left: number; top: number };

const styles = StyleSheet.create({
  app: { flex: 1, overflow: "hidden" },
  shield: { position: "absolute", width: 2 * REACH, height: 2 * REACH },
});

let lastTap: Spot | undefined;
const useShield = create<{ spot?: Spot }>(() => ({}));

const noteTap = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
  lastTap = { left: pageX - REACH, top: pageY - REACH };
  return false;
};

/**
 * Covers the place of the last tap for a moment. Call it when something else
 * comes to lie there, which the second tap of a double tap would hit.
 */
export const absorbSecondTap = (): void => {
  if (lastTap) useShield.setState({ spot: lastTap });
  lastTap = undefined;
};

const Shield = () => {
  const { spot } = useShield();
  useEffect(() => {
    if (!spot) return undefined;
    const lift = () => useShield.setState({ spot: undefined });
    const timer = setTimeout(lift, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  return (
    spot && (
      <View
        testID="tap-shield"
        collapsable={false}
        style={[styles.shield, spot]}
      />
    )
  );
};

type TapGuardProps = { children: ReactNode };

/** Notes where each tap lands, for `absorbSecondTap`. */
export const TapGuard = ({ children }: TapGuardProps) => (
  <View style={styles.app} onStartShouldSetResponderCapture={noteTap}>
    {children}
    <Shield />
  </View>
);
