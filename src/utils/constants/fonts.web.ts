// Scripts that Inter lacks would otherwise fall back to a serif.
export const FONT = {
  light: "InterLight, sans-serif",
  regular: "InterRegular, sans-serif",
  bold: "InterSemiBold, sans-serif",
};
