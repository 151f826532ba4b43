import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import { FILE_VERSION } from "@/core/formats/table/appHeader";
import type { ExportMark, WrittenFile } from "@/core/formats/types";
import { toXmlText } from "@/core/formats/workbook/escapes";
import {
  fixedParts,
  LINKED,
  MIME_TYPE,
  openRoot,
  STYLE,
} from "@/core/formats/workbook/fixedParts";
import { headingsOf, recordSheetOf } from "@/core/formats/workbook/ownExport";
import {
  concatenate,
  type NewZipEntry,
  writeZip,
} from "@/core/formats/zip/writeZip";
import type { StoredRecord } from "@/core/records/types";
import type { Cells, Column, SectionDefinition } from "@/core/sections/types";
import type { FieldName } from "@/utils/functions/problem";
import type { Work } from "@/utils/functions/work";

const CHARACTERS_PER_STEP = 32_768;
/** In characters. */
const WIDTHS: Partial<Record<FieldName, number>> = {
  category: 20,
  value: 60,
  body: 90,
};
const USUAL_WIDTH = 30;
const FROZEN_HEADER =
  '<sheetViews><sheetView tabSelected="1" workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';

/** A part that is encoded as it grows, since all at once would freeze the screen. */
const createPart = (path: string, start: string, end: string) => {
  const pieces: Uint8Array[] = [];
  let pending = start;
  return {
    pieces,
    add: (xml: string) => {
      pending += xml;
      if (pending.length < CHARACTERS_PER_STEP) return;
      pieces.push(utf8fromStringLoose(pending));
      pending = "";
    },
    *close(): Work<NewZipEntry> {
      pieces.push(utf8fromStringLoose(pending + end));
      return { name: `xl/${path}`, bytes: yield* concatenate(pieces) };
    },
  };
};

const createStrings = () => {
  const part = createPart(LINKED.strings.path, openRoot("sst"), "</sst>");
  const places = new Map<string, number>();
  const placeOf = (text: string): number => {
    let place = places.get(text);
    if (place === undefined) {
      places.set(text, (place = places.size));
      const space =
        text === text.trim() && !text.includes("\n")
          ? ""
          : ' xml:space="preserve"';
      part.add(`<si><t${space}>${toXmlText(text)}</t></si>`);
    }
    return place;
  };
  return { ...part, placeOf };
};

const createSheet = (
  path: string,
  placeOf: (text: string) => number,
  settings = "",
) => {
  const start = `${openRoot("worksheet")}${settings}<sheetData>`;
  const part = createPart(path, start, "</sheetData></worksheet>");
  let line = 0;
  const addRow = (cells: Cells, style = STYLE.text) => {
    const number = String(++line);
    const toCell = (text: string, at: number) =>
      text &&
      `<c r="${String.fromCharCode(65 + at)}${number}" s="${style}" t="s"><v>${placeOf(text)}</v></c>`;
    part.add(`<row r="${number}">${cells.map(toCell).join("")}</row>`);
  };
  return { ...part, addRow };
};

// Whole columns have the style, so that rows which the user adds are Text too.
const toColumn = ({ field }: Column, at: number) =>
  `<col min="${at + 1}" max="${at + 1}" width="${WIDTHS[field] ?? USUAL_WIDTH}" customWidth="1" style="${STYLE.text}"/>`;

/** The records as a workbook. Refuses one too large to be imported again. */
export function* writeWorkbook<Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  records: readonly Item[],
  { exportedAt, scope }: ExportMark,
): Work<WrittenFile> {
  const strings = createStrings();
  const settings = `${FROZEN_HEADER}<cols>${definition.columns.map(toColumn).join("")}</cols>`;
  const sheet = createSheet(LINKED.records.path, strings.placeOf, settings);
  const mark = createSheet(LINKED.mark.path, strings.placeOf);
  mark.addRow([
    `#!pk-${definition.name}`,
    `version=${FILE_VERSION}`,
    `exported=${exportedAt}`,
    `scope=${scope}`,
  ]);
  sheet.addRow(headingsOf(definition), STYLE.heading);
  // A step for each piece, which is hundreds of words or a few long notes.
  const pieceCount = () => sheet.pieces.length + strings.pieces.length;
  for (let at = 0; at < records.length; at++) {
    const before = pieceCount();
    sheet.addRow(definition.toCells(records[at] as Item));
    if (pieceCount() > before) yield at / records.length;
  }

  const entries: NewZipEntry[] = Object.entries(
    fixedParts(recordSheetOf(definition)),
  ).map(([name, xml]) => ({ name, bytes: utf8fromStringLoose(xml.join("")) }));
  for (const part of [sheet, mark, strings]) entries.push(yield* part.close());
  const content = yield* writeZip(entries);
  return { content, extension: "xlsx", mimeType: MIME_TYPE };
}
