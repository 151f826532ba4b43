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

/** Only a browser page can be closed over unsaved text. */
export const warnBeforeClosing = (): (() => void) => () => undefined;

/** Props that take a view out of reach while something covers it. */
export const coveredProps = (isCovered: boolean): object => ({
  "aria-hidden": isCovered,
});

export const preparePage = (_language: string): void => undefined;
