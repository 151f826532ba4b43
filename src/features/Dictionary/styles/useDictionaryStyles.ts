import { StyleSheet } from "react-native";
import { createStyleHook } from "@/common/styles/createStyleHook";

/** For what stands round the dictionary's rows. */
export const useDictionaryStyles = createStyleHook(({ colors, isShort }) =>
  StyleSheet.create({
    tools: { flexDirection: "row", marginLeft: -8, marginRight: -12 },
    closeMatches: { alignSelf: "stretch", gap: 8 },
    selectionBar: {
      rowGap: 0,
      paddingHorizontal: 16,
      paddingTop: 4,
      paddingBottom: isShort ? 4 : 12,
      borderTopLeftRadius: 18,
      borderTopRightRadius: 18,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.primary,
      backgroundColor: colors.surface,
    },
    selectionCount: {
      flexDirection: "row",
      alignItems: "center",
      flexGrow: 4,
      flexShrink: 1,
      flexBasis: isShort ? 280 : "100%",
      marginLeft: -12,
    },
  }),
);
