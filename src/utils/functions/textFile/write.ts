import type { StoredRecord } from "@/utils/functions/records/types";
import { guard } from "@/utils/functions/textFile/guard";
import { escapeNewlines } from "@/utils/functions/textFile/newlines";
import type { FileFormat, PastExport } from "@/utils/functions/textFile/types";
import { mapEach, type Work } from "@/utils/functions/work";

export const FILE_VERSION = 1;
/** Without it Excel reads the file in the system's code page. */
export const BYTE_ORDER_MARK = "\ufeff";

const writeText = (text: string): string => {
  const cell = guard(escapeNewlines(text));
  return cell[0] === '"' || cell.includes("\t")
    ? `"${cell.replace(/"/g, '""')}"`
    : cell;
};

/** The text of an export. Records stand in the order given. */
export function* writeFile<Item extends StoredRecord>(
  { rules, columns, toCells }: FileFormat<Item>,
  records: readonly Item[],
  { exportedAt, scope }: PastExport,
): Work<string> {
  const writeCell = (cell: string, at: number) =>
    columns[at]?.isText ? writeText(cell) : cell;
  const lines = yield* mapEach(records, (record) =>
    toCells(record).map(writeCell).join("\t"),
  );
  return [
    `${BYTE_ORDER_MARK}#!pk-${rules.name}\tversion=${FILE_VERSION}\texported=${exportedAt}\tscope=${scope}`,
    `#!${columns.map(({ name }) => name).join("\t")}`,
  ]
    .concat(lines, "")
    .join("\n");
}
