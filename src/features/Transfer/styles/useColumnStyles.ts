import { StyleSheet } from "react-native";
import { createStyleHook } from "@/common/styles/createStyleHook";
import { FONT } from "@/utils/constants/fonts";

/** For the table of a file's columns, and its summary. */
export const useColumnStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    reading: { flexGrow: 1, flexBasis: 130 },
    band: {
      flexDirection: "row",
      gap: 1,
      borderRadius: 12,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.border,
      overflow: "hidden",
    },
    column: { flex: 1, backgroundColor: colors.surface },
    leftOut: { backgroundColor: colors.background },
    head: {
      minHeight: 48,
      paddingTop: 6,
      alignItems: "center",
      justifyContent: "center",
      backgroundColor: colors.highlight,
    },
    headLabel: { fontFamily: FONT.bold, fontSize: 13, lineHeight: 18 },
    cell: {
      paddingHorizontal: 6,
      paddingVertical: 4,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    cellText: { fontSize: 13, lineHeight: 20 },
    name: { fontFamily: FONT.bold },
    faint: { color: colors.muted },
    entryTop: { justifyContent: "space-between" },
    entryTitle: { flexShrink: 1 },
  }),
);
