import { StyleSheet } from "react-native";
import { createStyleHook } from "@/common/styles/createStyleHook";

/** For the steps of the Import sheet. */
export const useTransferStyles = createStyleHook(({ isCramped }) =>
  StyleSheet.create({
    pinned: { paddingHorizontal: 16, paddingTop: 8 },
    sides: { flexDirection: isCramped ? "column" : "row", gap: 8 },
    side: isCramped ? {} : { flex: 1 },
  }),
);
