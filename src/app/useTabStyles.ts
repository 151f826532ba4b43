import { StyleSheet } from "react-native";
import { defineSheet } from "@/common/styles/defineSheet";
import { FONT } from "@/utils/constants/fonts";

export const useTabStyles = defineSheet(({ colors, isNarrow }) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.tabBar },
    indicator: { backgroundColor: "#0f172a55" },
    label: {
      fontFamily: FONT.bold,
      fontSize: isNarrow ? 10 : 12,
      lineHeight: 16,
      textAlign: "center",
      color: colors.onTabBar,
    },
  }),
);
