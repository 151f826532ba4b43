import { StyleSheet } from "react-native";
import { createStyleHook } from "@/common/styles/createStyleHook";

/** For dialogs, sheets and the toast. */
export const useOverlayStyles = createStyleHook(
  ({ colors, isCramped, isShort }) =>
    StyleSheet.create({
      layer: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
      scrim: {
        position: "absolute",
        top: 0,
        right: 0,
        bottom: 0,
        left: 0,
        backgroundColor: "#020617aa",
      },
      dialogPlace: {
        flex: 1,
        justifyContent: "center",
        padding: isCramped ? 8 : 20,
        pointerEvents: "box-none",
      },
      dialog: {
        width: "100%",
        maxWidth: 480,
        maxHeight: "90%",
        alignSelf: "center",
        padding: isCramped ? 12 : 20,
        gap: 12,
        borderRadius: 24,
        borderWidth: 1,
        borderColor: colors.accent,
        backgroundColor: colors.background,
      },
      dialogBody: { flexGrow: 0 },
      sheet: {
        borderRadius: 24,
        borderBottomLeftRadius: 0,
        borderBottomRightRadius: 0,
        backgroundColor: colors.background,
      },
      sheetBody: { flex: 1, width: "100%", maxWidth: 768, alignSelf: "center" },
      sheetEdge: {
        paddingHorizontal: 16,
        paddingVertical: isShort ? 8 : 16,
        gap: 8,
      },
      toastOverSheet: {
        position: "absolute",
        left: 0,
        right: 0,
        bottom: 72,
        pointerEvents: "box-none",
      },
      toastPlace: {
        position: "relative",
        maxWidth: 576,
        alignSelf: "center",
        paddingBottom: 0,
      },
      toast: {
        borderRadius: 12,
        borderWidth: 1,
        borderColor: colors.primary,
        backgroundColor: colors.surface,
      },
      toastContent: { marginVertical: 0, marginRight: 4 },
      toastRow: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "flex-end",
      },
      toastText: {
        flexGrow: 1,
        flexBasis: isCramped ? "100%" : 110,
        paddingVertical: isShort ? 4 : 12,
      },
    }),
);
