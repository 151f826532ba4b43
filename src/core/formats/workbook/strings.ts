import { fromXmlText } from "@/core/formats/workbook/escapes";
import type { Parts } from "@/core/formats/workbook/parts";
import type { Work } from "@/utils/functions/work";

/** Gathers a cell's value or a string's runs, less the phonetic ones. */
export const createTextCollector = () => {
  let collected = "";
  let isInText = false;
  let isPhonetic = false;
  return {
    open: (name: string) => {
      if (name === "rPh") isPhonetic = true;
      isInText = name === "v" || (name === "t" && !isPhonetic);
    },
    close: (name: string) => {
      if (name === "rPh") isPhonetic = false;
      isInText = false;
    },
    text: (xml: string) => {
      if (isInText) collected += fromXmlText(xml);
    },
    take: (): string => {
      const text = collected;
      collected = "";
      return text;
    },
  };
};

/** The texts that cells refer to by their place in this list. */
export function* readSharedStrings(
  parts: Parts,
  path: string | undefined,
): Work<string[]> {
  const strings: string[] = [];
  if (!path) return strings;
  const collector = createTextCollector();
  yield* parts.parse(path, {
    ...collector,
    close: (name) => {
      if (name === "si") strings.push(collector.take());
      else collector.close(name);
    },
  });
  return strings;
}
