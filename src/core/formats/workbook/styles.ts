import { decodeXML } from "entities/decode";
import type { Parts } from "@/core/formats/workbook/parts";
import { isTrue } from "@/core/formats/workbook/xml";
import type { Work } from "@/utils/functions/work";

export type CellStyle = {
  /** A pattern, or the number of a built-in one. */
  numberFormat: string | number;
  isBold: boolean;
};

const LISTS = ["numFmts", "fonts", "cellXfs"];

/** The styles that cells refer to by their place in this list. */
export function* readStyles(
  parts: Parts,
  path: string | undefined,
): Work<CellStyle[]> {
  const styles: CellStyle[] = [];
  if (!path) return styles;
  const patterns = new Map<string, string>();
  const boldFonts = new Set<number>();
  let font = -1;
  let list = "";
  yield* parts.parse(path, {
    open: (name, attributes) => {
      if (LISTS.includes(name)) list = name;
      const place = `${list}/${name}`;
      if (place === "numFmts/numFmt") {
        const { numFmtId = "", formatCode = "" } = attributes();
        patterns.set(numFmtId, decodeXML(formatCode));
      } else if (place === "fonts/font") {
        font++;
      } else if (place === "fonts/b" && isTrue(attributes().val ?? "1")) {
        boldFonts.add(font);
      } else if (place === "cellXfs/xf") {
        const { numFmtId = "0", fontId } = attributes();
        styles.push({
          numberFormat: patterns.get(numFmtId) ?? Number(numFmtId),
          isBold: boldFonts.has(Number(fontId)),
        });
      }
    },
    close: (name) => {
      if (name === list) list = "";
    },
  });
  return styles;
}
