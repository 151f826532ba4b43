import type { Table, TableOptions } from "@/core/formats/table/types";
import type { FileKind, Source } from "@/core/formats/types";
import { refuseCompoundFile } from "@/core/formats/workbook/compoundFile";
import { refuseMarkupFile } from "@/core/formats/workbook/markupFile";
import { isZip } from "@/core/formats/zip/isZip";

// Required on first use, so that a launch does not pay for their libraries.
/* eslint-disable @typescript-eslint/no-require-imports */
const loadReader = (): typeof import("@/core/formats/workbook/readWorkbook") =>
  require("@/core/formats/workbook/readWorkbook");
const loadWriter = (): typeof import("@/core/formats/workbook/writeWorkbook") =>
  require("@/core/formats/workbook/writeWorkbook");
/* eslint-enable @typescript-eslint/no-require-imports */

/** A preview reads its file again for each choice of columns. */
const lastRead = new WeakMap<
  Source,
  { section: string; sheet: TableOptions["sheet"]; tables: Table[] }
>();

/** An Excel workbook (.xlsx). Any other zip or Office file is refused. */
export const workbookKind: FileKind = {
  *read([source], definition, { sheet }) {
    if (!source) return undefined;
    refuseCompoundFile(source.bytes);
    refuseMarkupFile(source.bytes);
    if (!isZip(source.bytes)) return undefined;
    const section = definition.name;
    const last = lastRead.get(source);
    const tables =
      last?.section === section && last.sheet === sheet
        ? last.tables
        : yield* loadReader().readWorkbook(source.bytes, definition, sheet);
    lastRead.set(source, { section, sheet, tables });
    return { tables };
  },
  write: (definition, records, mark) =>
    loadWriter().writeWorkbook(definition, records, mark),
};
