import { StyleSheet } from "react-native";
import { createStyleHook } from "@/common/styles/createStyleHook";

/** For the rows of an import's preview. */
export const usePreviewStyles = createStyleHook(({ isCramped, colors }) =>
  StyleSheet.create({
    sides: { flexDirection: isCramped ? "column" : "row", gap: 8 },
    side: isCramped ? {} : { flex: 1 },
    heading: { marginTop: 8 },
    undecided: { borderColor: colors.primary },
    compact: { paddingVertical: 4, paddingRight: 4 },
    leftOut: { textDecorationLine: "line-through" },
  }),
);
