import { type Appearance, useAppearance } from "@/context/AppearanceProvider";

/** Makes a style hook whose sheet is built once for each look, not once a row. */
export const createStyleHook = <Styles>(
  build: (appearance: Appearance) => Styles,
) => {
  const sheets = new WeakMap<Appearance, Styles>();
  return function useSheet(): Styles {
    const appearance = useAppearance();
    if (!sheets.has(appearance)) sheets.set(appearance, build(appearance));
    return sheets.get(appearance) as Styles;
  };
};
