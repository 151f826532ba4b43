export const FONT = {
  light: "InterLight",
  regular: "InterRegular",
  bold: "InterSemiBold",
};
