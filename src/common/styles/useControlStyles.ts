import { StyleSheet } from "react-native";
import { createStyleHook } from "@/common/styles/createStyleHook";
import { FONT } from "@/utils/constants/fonts";

const INPUT_LINE = 22;
const INPUT_PADDING = 13;

/** The height of a multiline field that shows so many lines. */
export const inputHeight = (lines: number): number =>
  lines * INPUT_LINE + 2 * INPUT_PADDING;

/** For buttons, fields, pills and switches. */
export const useControlStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    button: { borderRadius: 12, maxWidth: "100%" },
    buttonContent: { minHeight: 48 },
    wrappingButton: {
      minHeight: 48,
      minWidth: 48,
      maxWidth: "100%",
      justifyContent: "center",
      paddingHorizontal: 12,
      paddingVertical: 4,
      borderRadius: 12,
    },
    wrappingLabel: { fontFamily: FONT.bold, fontSize: 14, textAlign: "center" },
    text: {},
    outlined: { borderWidth: 1, borderColor: colors.outline },
    contained: { backgroundColor: colors.fill },
    "contained-tonal": { backgroundColor: colors.highlight },
    disabled: { opacity: 0.4 },
    tightLabel: { marginHorizontal: 4 },
    iconButton: { width: 48, height: 48, margin: 0 },
    field: { gap: 4 },
    input: { backgroundColor: colors.surface },
    inputLines: {
      lineHeight: INPUT_LINE,
      paddingTop: INPUT_PADDING,
      paddingBottom: INPUT_PADDING,
    },
    inputOutline: { borderRadius: 12 },
    pillTarget: {
      paddingVertical: 4,
      minHeight: 48,
      minWidth: 48,
      maxWidth: "100%",
      justifyContent: "center",
      borderRadius: 18,
    },
    pillInStrip: { maxWidth: 260 },
    pill: {
      fontFamily: FONT.bold,
      fontSize: 13,
      textAlign: "center",
      paddingHorizontal: 14,
      paddingVertical: 8,
      borderRadius: 18,
      borderWidth: 1,
      overflow: "hidden",
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    pillChosen: {
      borderColor: colors.primary,
      backgroundColor: colors.chosen,
      color: colors.onChosen,
    },
    pillStrip: { flexGrow: 0, flexShrink: 1 },
    pillGap: { gap: 8 },
    switchRow: {
      flexDirection: "row",
      alignItems: "center",
      gap: 12,
      minHeight: 48,
    },
  }),
);
