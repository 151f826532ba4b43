/** For an `Animated.View` as it appears. Never for a recycled row. */
export const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 180,
};

/** For a bar that comes up from the bottom. */
export const RISE_IN = {
  ...FADE_IN,
  animationName: {
    from: { opacity: 0, transform: [{ translateY: 24 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
};

/** For an `Animated.View` whose height and opacity are taken away. */
export const FOLD_AWAY = {
  transitionProperty: ["maxHeight" as const, "opacity" as const],
  transitionDuration: 180,
};
