import { StyleSheet } from "react-native";
import { createStyleHook } from "@/common/styles/createStyleHook";

/** For the cells of the notes grid. */
export const useNoteCardStyles = createStyleHook(({ colors, columns }) =>
  StyleSheet.create({
    cell: { flex: 1, paddingBottom: 12, paddingHorizontal: 6 },
    first: { paddingLeft: 16 },
    last: { paddingRight: 16 },
    card: {
      flex: 1,
      borderRadius: 24,
      borderWidth: 1,
      borderColor: colors.accent,
      backgroundColor: colors.surface,
    },
    content: { flex: 1, minHeight: columns > 1 ? 156 : 0, padding: 16, gap: 8 },
    date: {
      marginTop: "auto",
      alignSelf: "flex-end",
      fontSize: 12,
      color: colors.muted,
    },
  }),
);
