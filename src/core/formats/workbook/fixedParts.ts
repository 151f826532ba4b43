import { MARK_SHEET } from "@/core/formats/workbook/ownExport";

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = "http://schemas.openxmlformats.org";
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE =
  "application/vnd.openxmlformats-officedocument.spreadsheetml";

export const MIME_TYPE = `${CONTENT_TYPE}.sheet`;

/** The parts that the workbook links to. Their paths are under `xl/`. */
export const LINKED = {
  records: { type: "worksheet", path: "worksheets/sheet1.xml" },
  mark: { type: "worksheet", path: "worksheets/sheet2.xml" },
  strings: { type: "sharedStrings", path: "sharedStrings.xml" },
  styles: { type: "styles", path: "styles.xml" },
};

/** Places in `cellXfs`. */
export const STYLE = { text: 1, heading: 2 };

/** The start of a part, up to its first child. */
export const openRoot = (name: string): string =>
  `${DECLARATION}<${name} xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${RELATIONSHIPS}">`;

const font = (weight: string) =>
  `<font>${weight}<sz val="11"/><name val="Calibri"/><family val="2"/></font>`;

// Number format 49 is Text: what is typed there stays as it was typed.
const textStyle = (fontId: number) =>
  `<xf numFmtId="49" fontId="${fontId}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyAlignment="1"><alignment vertical="top" wrapText="1"/></xf>`;

const STYLES = [
  openRoot("styleSheet"),
  `<fonts count="2">${font("")}${font("<b/>")}</fonts>`,
  '<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>',
  '<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>',
  '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>',
  `<cellXfs count="3"><xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>${textStyle(0)}${textStyle(1)}</cellXfs>`,
  '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>',
  "</styleSheet>",
];

const CONTENT_TYPES = [
  `${DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types">`,
  '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
  '<Default Extension="xml" ContentType="application/xml"/>',
  ...[
    { type: "sheet.main", path: "workbook.xml" },
    ...Object.values(LINKED),
  ].map(
    ({ type, path }) =>
      `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE}.${type}+xml"/>`,
  ),
  "</Types>",
];

const relationships = (links: readonly { type: string; path: string }[]) => [
  `${DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">`,
  ...links.map(
    ({ type, path }, at) =>
      `<Relationship Id="rId${at + 1}" Type="${RELATIONSHIPS}/${type}" Target="${path}"/>`,
  ),
  "</Relationships>",
];

/** The pieces of XML of each part that holds no cells, by its path. */
export const fixedParts = (sheetName: string): Record<string, string[]> => ({
  "[Content_Types].xml": CONTENT_TYPES,
  "_rels/.rels": relationships([
    { type: "officeDocument", path: "xl/workbook.xml" },
  ]),
  "xl/workbook.xml": [
    openRoot("workbook"),
    "<bookViews><workbookView/></bookViews><sheets>",
    `<sheet name="${sheetName}" sheetId="1" r:id="rId1"/>`,
    `<sheet name="${MARK_SHEET}" sheetId="2" state="hidden" r:id="rId2"/>`,
    "</sheets></workbook>",
  ],
  "xl/_rels/workbook.xml.rels": relationships(Object.values(LINKED)),
  [`xl/${LINKED.styles.path}`]: STYLES,
});
