import type { ScaledSize } from "react-native";

/** How much room the window has for text of the size that the user chose. */
export type Breakpoints = {
  /** A small phone: smaller titles, and no icons beside the toolbar's labels. */
  isNarrow: boolean;
  /** Large text or zoom: what stood side by side is stacked, and labels wrap. */
  isCramped: boolean;
  /** The toolbar shrinks, to leave room for the list. */
  isShort: boolean;
  /** Of note cards. */
  columns: number;
};

/** Text of twice the size fits as it would in a window of half the size. */
export const breakpointsOf = ({
  width,
  height,
  fontScale,
}: Omit<ScaledSize, "scale">): Breakpoints => {
  const across = width / fontScale;
  const isCramped = across < 320;
  return {
    isNarrow: across < 360,
    isCramped,
    isShort: height / fontScale < 480,
    columns: across > 1024 ? 4 : across > 768 ? 3 : isCramped ? 1 : 2,
  };
};
