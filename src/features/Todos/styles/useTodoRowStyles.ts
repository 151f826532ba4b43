import { StyleSheet } from "react-native";
import { createStyleHook } from "@/common/styles/createStyleHook";

/** For the rows of the to-do list. */
export const useTodoRowStyles = createStyleHook(() =>
  StyleSheet.create({
    card: { paddingVertical: 0, paddingLeft: 4 },
    checkbox: {
      width: 48,
      height: 48,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: 24,
    },
    body: { flex: 1, paddingVertical: 12 },
  }),
);
