import { FILE_VERSION } from "@/core/formats/table/appHeader";
import { guard, PLAIN_CELL, toGuardBits } from "@/core/formats/text/guard";
import { escapeNewlines } from "@/core/formats/text/newlines";
import type { ExportMark, WrittenFile } from "@/core/formats/types";
import type { StoredRecord } from "@/core/records/types";
import type { SectionDefinition } from "@/core/sections/types";
import { mapEach, type Work } from "@/utils/functions/work";

/** Without it Excel reads the file in the system's code page. */
export const BYTE_ORDER_MARK = "\ufeff";

const quote = (cell: string): string =>
  cell[0] === '"' || cell.includes("\t")
    ? `"${cell.replace(/"/g, '""')}"`
    : cell;

/** The text of an export. Records stand in the order given. */
export function* toExportText<Item extends StoredRecord>(
  { name: section, columns, toCells }: SectionDefinition<Item>,
  records: readonly Item[],
  { exportedAt, scope }: ExportMark,
): Work<Pick<WrittenFile, "content" | "guards">> {
  // One test for a whole line halves the time of a word list in Hermes.
  const plainLine = new RegExp(`^${columns.map(() => PLAIN_CELL).join("\t")}$`);
  const isLastOptional = !columns[columns.length - 1]?.isRequired;
  const guards = records.map(() => 0);
  const lines = yield* mapEach(records, (record, index) => {
    const cells = toCells(record);
    const line = cells.join("\t");
    if (plainLine.test(line)) return line;
    if (isLastOptional && cells[cells.length - 1] === "") cells.pop();
    const escaped = cells.map(escapeNewlines);
    const guarded = escaped.map((cell, at) =>
      columns[at]?.isText ? guard(cell) : cell,
    );
    guards[index] = toGuardBits(
      guarded.map((cell, at) => cell !== escaped[at]),
    );
    return guarded.map(quote).join("\t");
  });
  const headers = [
    `${BYTE_ORDER_MARK}#!pk-${section}\tversion=${FILE_VERSION}\texported=${exportedAt}\tscope=${scope}`,
    `#!${columns.map(({ name }) => name).join("\t")}`,
  ];
  return { content: headers.concat(lines, "").join("\n"), guards };
}
