import compact from "lodash/compact";
import type { Sheet, Table, TableOptions } from "@/core/formats/table/types";
import { createGrid } from "@/core/formats/workbook/grid";
import { createNumberDisplay } from "@/core/formats/workbook/numbers";
import { readOutline, type SheetPart } from "@/core/formats/workbook/outline";
import {
  MARK_SHEET,
  readMark,
  recordSheetOf,
  toExportedTable,
  toOtherTable,
} from "@/core/formats/workbook/ownExport";
import { openParts } from "@/core/formats/workbook/parts";
import { readSheet, type Workbook } from "@/core/formats/workbook/readSheet";
import { readSharedStrings } from "@/core/formats/workbook/strings";
import { readStyles } from "@/core/formats/workbook/styles";
import { listZip } from "@/core/formats/zip/readZip";
import type { SectionColumns } from "@/core/sections/types";
import { Refusal } from "@/utils/functions/problem";
import type { Work } from "@/utils/functions/work";

function* openWorkbook(
  bytes: Uint8Array,
  { columns }: SectionColumns,
): Work<{ workbook: Workbook; sheets: SheetPart[] }> {
  const parts = openParts(bytes, yield* listZip(bytes));
  const { sheets, stringsPath, stylesPath, isFrom1904 } =
    yield* readOutline(parts);
  parts.planToRead(
    compact([stringsPath, stylesPath, ...sheets.map(({ path }) => path)]),
  );
  const isExact = columns.some(({ isText }) => !isText);
  const workbook = {
    parts,
    strings: yield* readSharedStrings(parts, stringsPath),
    styles: yield* readStyles(parts, stylesPath),
    showNumber: createNumberDisplay({ isFrom1904, isExact }),
    grid: createGrid(),
  };
  return { workbook, sheets };
}

function* sheetsWithData(
  workbook: Workbook,
  sheets: readonly SheetPart[],
): Work<SheetPart[]> {
  // With a grid of its own, since rows that are read twice count once.
  const glance = { ...workbook, grid: createGrid() };
  const found: SheetPart[] = [];
  for (const sheet of sheets) {
    if (sheet.isHidden || sheet.name === MARK_SHEET) continue;
    const rows = yield* readSheet(glance, sheet.path, 1);
    if (rows.length > 0) found.push(sheet);
  }
  return found;
}

const toSheet = ({ number, name }: SheetPart): Sheet => ({ number, name });

/** A table for each sheet that is wanted. It may throw a `Refusal`. */
export function* readWorkbook(
  bytes: Uint8Array,
  definition: SectionColumns,
  wanted: TableOptions["sheet"],
): Work<Table[]> {
  const { workbook, sheets } = yield* openWorkbook(bytes, definition);
  const markSheet = sheets.find(({ name }) => name === MARK_SHEET);
  const mark = readMark(
    markSheet ? yield* readSheet(workbook, markSheet.path) : [],
    definition,
  );
  const filled = yield* sheetsWithData(workbook, sheets);
  if (filled.length === 0) throw new Refusal({ code: "emptyWorkbook" });
  // Sheets that the user has added to an export are lists like anyone's.
  const exported =
    mark.exports.length > 0
      ? (filled.find(({ name }) => name === recordSheetOf(definition)) ??
        filled[0])
      : undefined;

  const number = wanted ?? (exported ?? filled[0])?.number;
  const chosen = filled.filter(
    (sheet) => number === "all" || sheet.number === number,
  );
  if (chosen.length === 0) {
    const text = filled.map((sheet) => sheet.number).join(", ");
    throw new Refusal({ code: "noSuchSheet", text });
  }

  const choices = filled.map(toSheet);
  const tables: Table[] = [];
  for (const sheet of chosen) {
    const rows = yield* readSheet(workbook, sheet.path);
    const table = yield* sheet === exported
      ? toExportedTable(rows, mark, definition)
      : toOtherTable(rows, definition);
    const isCategory = wanted === "all" && table.exports.length === 0;
    tables.push({
      ...table,
      category: isCategory ? sheet.name : undefined,
      sheet: { ...toSheet(sheet), choices },
    });
  }
  return tables;
}
