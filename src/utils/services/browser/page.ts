import { BackHandler, Keyboard } from "react-native";

/** Calls `onBack` for Android's Back, until the returned function is called. */
export const captureBack = (onBack: () => void): (() => void) => {
  Keyboard.dismiss();
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
};

/** On a phone, the stack itself leaves a screen on Back. */
export const captureScreenBack =
  (_onBack: () => void): (() => void) =>
  () =>
    undefined;

/** On a phone, the system moves the focus to what opens, and back. */
export const holdFocus =
  (_view: unknown): (() => void) =>
  () =>
    undefined;

/** Only a browser page can be closed over unsaved text. */
export const warnBeforeClosing = (): (() => void) => () => undefined;

/** Props that take a view out of reach while something covers it. */
export const coveredProps = (isCovered: boolean): object => ({
  "aria-hidden": isCovered,
  // Flattened only while uncovered, the view would move its children to another
  // parent each time, and Android's stack would drop its screens.
  collapsable: false,
});

/** Only a browser has a page to set up. */
export const preparePage = (_language: string): void => undefined;
