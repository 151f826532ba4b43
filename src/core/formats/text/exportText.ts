import { FILE_VERSION } from "@/core/formats/table/appHeader";
import { guard } from "@/core/formats/text/guard";
import { escapeNewlines } from "@/core/formats/text/newlines";
import type { ExportMark } from "@/core/formats/types";
import type { StoredRecord } from "@/core/records/types";
import type { SectionDefinition } from "@/core/sections/types";
import { rememberLast } from "@/utils/functions/rememberLast";
import { mapEach, type Work } from "@/utils/functions/work";

/** Without it Excel reads the file in the system's code page. */
export const BYTE_ORDER_MARK = "\ufeff";

const toTextCell = (text: string): string => {
  const cell = guard(escapeNewlines(text));
  return cell[0] === '"' || cell.includes("\t")
    ? `"${cell.replace(/"/g, '""')}"`
    : cell;
};

/** The text of an export. Records stand in the order given. */
export function* toExportText<Item extends StoredRecord>(
  { name: section, columns, toCells }: SectionDefinition<Item>,
  records: readonly Item[],
  { exportedAt, scope }: ExportMark,
): Work<string> {
  const writers = columns.map(({ isText }) =>
    isText ? rememberLast(toTextCell) : String,
  );
  const writeCell = (cell: string, at: number) => writers[at]?.(cell);
  const isLastOptional = !columns[columns.length - 1]?.isRequired;
  const lines = yield* mapEach(records, (record) => {
    const cells = toCells(record).map(writeCell);
    if (isLastOptional && cells[cells.length - 1] === "") cells.pop();
    return cells.join("\t");
  });
  return [
    `${BYTE_ORDER_MARK}#!pk-${section}\tversion=${FILE_VERSION}\texported=${exportedAt}\tscope=${scope}`,
    `#!${columns.map(({ name }) => name).join("\t")}`,
  ]
    .concat(lines, "")
    .join("\n");
}
