/** Calls `onBack` for Escape, and holds the focus, until it is released. */
export const captureBack = (onBack: () => void): (() => void) => {
  const opener = document.activeElement as HTMLElement | null;
  const handleKey = (event: KeyboardEvent) => {
    if (event.key === "Escape") onBack();
  };
  document.addEventListener("keydown", handleKey, true);
  return () => {
    document.removeEventListener("keydown", handleKey, true);
    if (opener?.tagName === "BUTTON") setTimeout(() => opener.focus());
  };
};

export const warnBeforeClosing = (): (() => void) => {
  const warn = (event: Event) => event.preventDefault();
  window.addEventListener("beforeunload", warn);
  return () => window.removeEventListener("beforeunload", warn);
};

export const coveredProps = (isCovered: boolean): object => ({
  "aria-hidden": isCovered,
  inert: isCovered,
});

// A list in a covered screen with `display: none` has no height and mounts every
// row. Swipeable rows get `touch-action: none`, which stops a finger scrolling.
const STYLE = `
[aria-hidden="true"]:not([inert]):has([role="list"]) { display: flex !important; visibility: hidden; }
[hidden]:has([role="list"]), [style*="display: none"]:has([role="list"]) { display: flex !important; visibility: hidden; }
[role="list"] * { touch-action: pan-y !important; }`;

export const preparePage = (language: string): void => {
  document.documentElement.lang = language;
  const style = document.createElement("style");
  style.textContent = STYLE;
  document.head.append(style);
};
