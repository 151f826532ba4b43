import { StyleSheet } from "react-native";
import { createStyleHook } from "@/common/styles/createStyleHook";
import { FONT } from "@/utils/constants/fonts";

/** For the Delete that a swipe reveals. */
export const useEntryRowStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    reveal: { width: 104 },
    action: {
      position: "absolute",
      top: 0,
      bottom: 0,
      right: 0,
      width: 96,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: 16,
      backgroundColor: colors.error,
    },
    actionLabel: { fontFamily: FONT.bold, color: colors.onPrimary },
  }),
);
