import { StyleSheet } from "react-native";
import { isRightToLeft } from "@/utils/functions/text";

const DIRECTIONS = StyleSheet.create({
  ltr: { writingDirection: "ltr", textAlign: "left" },
  rtl: { writingDirection: "rtl", textAlign: "right" },
});

/** Each text takes the direction of its own first letter. */
export const directionOf = (text: string) =>
  DIRECTIONS[isRightToLeft(text) ? "rtl" : "ltr"];
