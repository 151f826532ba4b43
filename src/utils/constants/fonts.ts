/** The bundled typeface's three weights. */
export const FONT = {
  light: "InterLight",
  regular: "InterRegular",
  bold: "InterSemiBold",
};
