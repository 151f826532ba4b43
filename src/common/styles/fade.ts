/** For an `Animated.View` as it appears. Never for a recycled row. */
export const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 180,
};
