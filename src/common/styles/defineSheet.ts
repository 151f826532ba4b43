import { type Look, useLook } from "@/context/LookProvider";

/** Makes a style hook whose sheet is built once for each look, not once a row. */
export const defineSheet = <Styles>(build: (look: Look) => Styles) => {
  const sheets = new WeakMap<Look, Styles>();
  return function useSheet(): Styles {
    const look = useLook();
    if (!sheets.has(look)) sheets.set(look, build(look));
    return sheets.get(look) as Styles;
  };
};
