/** What Escape and the browser's Back would close; the last is in front. */
const closers: (() => void)[] = [];

const SPARE = "spare";

/** Gives Back an entry of the history to spend, so that it stays on the page. */
const keepSpareEntry = () => {
  if (history.state !== SPARE) history.pushState(SPARE, "");
};

/** Calls `onBack` for Escape and Back, until the returned function is called. */
export const captureBack = (onBack: () => void): (() => void) => {
  const close = () => onBack();
  closers.push(close);
  keepSpareEntry();
  return () => void closers.splice(closers.indexOf(close), 1);
};

/** Starts to pass Escape and the browser's Back to whatever captured them. */
export const watchBack = (): void => {
  const handleKey = ({ key, repeat, isComposing }: KeyboardEvent) => {
    if (key === "Escape" && !repeat && !isComposing) closers.at(-1)?.();
  };
  document.addEventListener("keydown", handleKey, true);
  window.addEventListener("popstate", () => {
    if (history.state === SPARE) return;
    const close = closers.at(-1);
    // With nothing to close, the spare entry must not cost a second press.
    if (!close) return history.back();
    keepSpareEntry();
    close();
  });
};
