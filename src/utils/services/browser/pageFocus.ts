const TRAIL_LENGTH = 50;

/** What had the focus lately, the latest first. */
let trail: HTMLElement[] = [];
let isUsingKeys = false;

/** Starts to note where the focus has been. */
export const watchFocus = (): void => {
  document.addEventListener("keydown", () => (isUsingKeys = true), true);
  document.addEventListener("pointerdown", () => (isUsingKeys = false), true);
  document.addEventListener("focusin", ({ target }) => {
    if (!(target instanceof HTMLElement)) return;
    const others = trail.filter((one) => one !== target && one.isConnected);
    trail = [target, ...others].slice(0, TRAIL_LENGTH);
  });
};

const returnFocus = () => {
  if (document.activeElement !== document.body) return;
  for (const element of trail) {
    // After a tap, a focused field would raise the on-screen keyboard.
    if (!isUsingKeys && element.matches("input, textarea")) continue;
    // What is gone, hidden or covered refuses the focus.
    element.focus({ preventScroll: true });
    if (document.activeElement === element) return;
  }
};

/** Moves the focus into `view`. The returned function gives it back. */
export const holdFocus = (view: unknown): (() => void) => {
  if (view instanceof HTMLElement && !view.contains(document.activeElement)) {
    view.tabIndex = -1;
    view.focus({ preventScroll: true });
  }
  // What lay underneath is uncovered a render later.
  return () => void setTimeout(returnFocus);
};
