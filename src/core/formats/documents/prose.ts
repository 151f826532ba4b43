import type { Layout, Table } from "@/core/formats/table/types";
import { isBlank } from "@/core/formats/text/rows";
import type { Line } from "@/core/formats/types";

const SAMPLE_ROWS = 200;

/** Whether a file is plainly someone's writing, and not a table of records. */
export const isProse = (table: Table, layout: Layout): boolean => {
  const isLabelled =
    table.exports.length > 0 ||
    table.syntax?.anki ||
    layout.headerRow !== undefined;
  if (isLabelled || table.rows.length === 0) return false;
  const isTabbed = table.syntax?.separator === "\t";
  // A tab that starts a line is an indent; a comma before a space, punctuation.
  const isRecord = ({ cells }: Line) =>
    isTabbed
      ? cells.length > 2 || (cells.length > 1 && !isBlank(cells[0] as string))
      : cells.length > 2 && !cells[1]?.startsWith(" ");
  const sample = table.rows.slice(0, SAMPLE_ROWS);
  const records = sample.filter(
    (row) => isRecord(row) && row.cells.filter((c) => !isBlank(c)).length > 1,
  );
  return records.length * 5 < sample.length;
};
