import find from "lodash/find";
import uniqBy from "lodash/uniqBy";
import type { Sheet } from "@/core/formats/table/types";
import { fromXmlText } from "@/core/formats/workbook/escapes";
import type { Parts } from "@/core/formats/workbook/parts";
import { isTrue } from "@/core/formats/workbook/xml";
import { Refusal } from "@/utils/functions/problem";
import type { Work } from "@/utils/functions/work";

export type SheetPart = Sheet & { path: string; isHidden: boolean };

/** What a workbook is made of, before any cell is read. */
export type Outline = {
  /** Without charts and other sheets that have no cells. */
  sheets: SheetPart[];
  stringsPath: string | undefined;
  stylesPath: string | undefined;
  /** Whether days count from 1904, as in old workbooks from a Mac. */
  isFrom1904: boolean;
};

/** Refuses a zip that is no .xlsx workbook. */
export function* readOutline(parts: Parts): Work<Outline> {
  const main = (yield* parts.linksOf("")).find(
    ({ type }) => type === "officeDocument",
  );
  if (!main?.path.endsWith(".xml")) throw new Refusal({ code: "notXlsx" });
  const links = yield* parts.linksOf(main.path);
  const linksById = new Map(links.map((link) => [link.id, link]));
  const pathOf = (wanted: string) =>
    links.find(({ type, path }) => type === wanted && parts.has(path))?.path;

  const sheets: SheetPart[] = [];
  let root: string | undefined;
  let number = 0;
  let isFrom1904 = false;
  yield* parts.parse(main.path, {
    open: (tag, attributes) => {
      root ??= tag;
      if (root !== "workbook") throw new Refusal({ code: "notXlsx" });
      if (tag === "workbookPr") isFrom1904 ||= isTrue(attributes().date1904);
      if (tag !== "sheet") return;
      const { name = "", state = "visible" } = attributes();
      const id = find(attributes(), (_, key) => key.endsWith(":id"));
      const link = linksById.get(id ?? "");
      const isHidden = state !== "visible";
      number++;
      if (!link && !isHidden) throw new Error(`No part for sheet ${number}`);
      if (link?.type !== "worksheet") return;
      sheets.push({
        number,
        name: fromXmlText(name),
        path: link.path,
        isHidden,
      });
    },
  });
  return {
    sheets: uniqBy(sheets, ({ path }) => path.toLowerCase()),
    stringsPath: pathOf("sharedStrings"),
    stylesPath: pathOf("styles"),
    isFrom1904,
  };
}
