import type { AppHeaders } from "@/core/formats/table/types";
import type { Cells } from "@/core/sections/types";
import { Refusal, type SectionName } from "@/utils/functions/problem";

export const FILE_VERSION = 1;

const SECTIONS: readonly SectionName[] = [
  "dictionary",
  "notes",
  "memories",
  "todos",
];
// Found in any cell, since a spreadsheet may have moved the columns.
const MARKER =
  /^#!(pk-(dictionary|notes|memories|todos)|key|category|date|due)$/;
const ISO_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export const isAppHeader = (cells: Cells): boolean =>
  cells.some(
    (cell, at) =>
      cell.includes("#!") &&
      (MARKER.test(cell) ||
        (cell.trimStart().startsWith("#!") &&
          cells.slice(0, at).join("").trim() === "")),
  );

/** Reads a file's `#!` lines. Refuses another section's or a later version's. */
export const readAppHeaders = (
  rows: readonly Cells[],
  section: SectionName,
  firstColumn: string,
): AppHeaders => {
  const headers: AppHeaders = { exports: [], columnNames: undefined };
  for (const cells of rows) {
    const words = cells.join(" ").split(/[\s;,"]+/);
    const valueOf = (prefix: string) =>
      words.find((word) => word.startsWith(prefix))?.slice(prefix.length);
    const kind = valueOf("#!pk-");
    if (kind === undefined) {
      const names = cells.map((cell) => cell.trim());
      if (names.includes(`#!${firstColumn}`)) {
        headers.columnNames = names.map((name) => name.replace(/^#!/, ""));
      }
      continue;
    }
    if (kind !== section) {
      const other = SECTIONS.find((name) => name === kind);
      throw new Refusal(
        other
          ? { code: "otherSection", section: other }
          : { code: "unknownSection", text: kind },
      );
    }
    const version = valueOf("version=");
    if (Number(version) > FILE_VERSION) {
      throw new Refusal({ code: "laterVersion", text: version });
    }
    const exported = valueOf("exported=") ?? "";
    headers.exports.push({
      exportedAt: ISO_INSTANT.test(exported) ? exported : undefined,
    });
  }
  return headers;
};
