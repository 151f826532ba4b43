import { StyleSheet } from "react-native";
import { createStyleHook } from "@/common/styles/createStyleHook";

/** More than the title and count ever take, also with large text. */
export const TITLE_ROOM = 120;

/** In a short window, the buttons stand beside the search field if they fit. */
export const useToolbarStyles = createStyleHook(({ isShort }) =>
  StyleSheet.create({
    title: { maxHeight: TITLE_ROOM, opacity: 1, overflow: "hidden" },
    titleAway: { maxHeight: 0, opacity: 0 },
    controls: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "flex-end",
      gap: 8,
    },
    search: {
      flexDirection: "row",
      alignItems: "center",
      gap: 8,
      flexGrow: 4,
      flexBasis: isShort ? 160 : "100%",
    },
    buttons: {
      flexDirection: "row",
      gap: 8,
      flexGrow: 1,
      flexBasis: isShort ? 160 : "100%",
    },
    icon: { width: "100%", height: 48, margin: 0, borderRadius: 12 },
  }),
);
