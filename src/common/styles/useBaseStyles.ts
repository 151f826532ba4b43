import { StyleSheet } from "react-native";
import { createStyleHook } from "@/common/styles/createStyleHook";
import { FONT } from "@/utils/constants/fonts";

/** The layout and type that every screen shares. */
export const useBaseStyles = createStyleHook(({ colors, isNarrow, isShort }) =>
  StyleSheet.create({
    fill: { flex: 1 },
    screen: { flex: 1, backgroundColor: colors.background },
    centred: { flex: 1, width: "100%", maxWidth: 1200, alignSelf: "center" },
    gutter: { paddingHorizontal: 16, gap: 8 },
    stack: { gap: 8 },
    form: {
      padding: 16,
      gap: 12,
      width: "100%",
      maxWidth: 768,
      alignSelf: "center",
    },
    row: { flexDirection: "row", alignItems: "center", gap: 8 },
    wrap: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      columnGap: 8,
      rowGap: 2,
    },
    actions: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "flex-end",
      gap: 8,
    },
    editorBar: {
      paddingVertical: 8,
      paddingLeft: 4,
      justifyContent: "space-between",
    },
    titledForm: { paddingTop: 8 },
    titleRow: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      justifyContent: "space-between",
      paddingTop: 8,
    },
    title: {
      fontFamily: FONT.light,
      fontSize: isShort ? 22 : isNarrow ? 30 : 44,
      lineHeight: isShort ? 30 : isNarrow ? 40 : 54,
    },
    heading: { fontFamily: FONT.bold, fontSize: 17, lineHeight: 24 },
    text: { fontSize: 15, lineHeight: 22 },
    muted: { fontSize: 14, lineHeight: 20, color: colors.muted },
    error: { fontSize: 14, lineHeight: 20, color: colors.error },
    match: {
      backgroundColor: colors.highlight,
      color: colors.text,
      fontFamily: FONT.bold,
    },
    badge: {
      fontFamily: FONT.bold,
      fontSize: 13,
      paddingHorizontal: 12,
      paddingVertical: isShort ? 2 : 6,
      maxWidth: "100%",
      borderRadius: 16,
      overflow: "hidden",
      backgroundColor: colors.highlight,
    },
    card: {
      paddingHorizontal: 16,
      paddingVertical: 12,
      minHeight: 48,
      gap: 2,
      borderRadius: 16,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    cardDetail: { flexGrow: 1, flexShrink: 1, flexBasis: "50%" },
    checkedCard: { borderColor: colors.primary },
    listRow: { marginHorizontal: 16, marginBottom: 8 },
    empty: {
      alignItems: "center",
      paddingHorizontal: 16,
      paddingVertical: isShort ? 8 : 16,
      gap: isShort ? 4 : 12,
    },
  }),
);
