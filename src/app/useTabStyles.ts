import { StyleSheet } from "react-native";
import { createStyleHook } from "@/common/styles/createStyleHook";
import { FONT } from "@/utils/constants/fonts";

/** For the tab bar. */
export const useTabStyles = createStyleHook(({ colors, isNarrow }) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.tabBar },
    indicator: { backgroundColor: "#0f172a55" },
    slimIndicator: { width: 36 },
    label: {
      fontFamily: FONT.bold,
      fontSize: isNarrow ? 10 : 12,
      lineHeight: 16,
      textAlign: "center",
      color: colors.onTabBar,
    },
  }),
);
