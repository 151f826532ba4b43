import { captureBack, watchBack } from "@/utils/services/browser/pageBack";
import { holdFocus, watchFocus } from "@/utils/services/browser/pageFocus";
import { watchKeys } from "@/utils/services/browser/pageKeys";

export { captureBack, holdFocus };

/** In a browser, a screen is left by the same keys as a dialog. */
export const captureScreenBack = captureBack;

/** Has the browser ask before the page closes, until the result is called. */
export const warnBeforeClosing = (): (() => void) => {
  const warn = (event: Event) => event.preventDefault();
  window.addEventListener("beforeunload", warn);
  return () => window.removeEventListener("beforeunload", warn);
};

/** Props that take a view out of reach while something covers it. */
export const coveredProps = (isCovered: boolean): object => ({
  "aria-hidden": isCovered,
  inert: isCovered,
});

// A list in a covered screen with `display: none` has no height and mounts every
// row. Swipeable rows get `touch-action: none`, which stops a finger scrolling.
// A sheet overhangs its frame, which a focused field would scroll unless clipped.
// The focus ring has two tones, so that one of them shows on any ground.
// A multiline field grows with its text, as it does on a phone.
const STYLE = `
textarea { field-sizing: content; }
[aria-hidden="true"]:not([inert]):has([role="list"]) { display: flex !important; visibility: hidden; }
[hidden]:has([role="list"]), [style*="display: none"]:has([role="list"]) { display: flex !important; visibility: hidden; }
[role="list"] * { touch-action: pan-y !important; }
[role="dialog"], [role="dialog"] > div { overflow: clip !important; }
:focus-visible:not(input, textarea) { outline: 2px solid #7c3aed; outline-offset: -2px; }
:is([role="button"], [role="radio"], [role="checkbox"], [role="tab"]):focus-visible::after { content: ""; position: absolute; inset: 0; z-index: 1; border-radius: inherit; pointer-events: none; box-shadow: inset 0 0 0 2px #0f172a, inset 0 0 0 4px #ffffff; }
[tabindex="-1"]:is([role="dialog"], [role="main"]):focus-visible { outline: none; }`;

/** Sets the page's language, styles and keys, once at launch. */
export const preparePage = (language: string): void => {
  document.documentElement.lang = language;
  const style = document.createElement("style");
  style.textContent = STYLE;
  document.head.append(style);
  watchBack();
  watchFocus();
  watchKeys();
};
