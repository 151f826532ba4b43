import { isOwnFile } from "@/core/formats/table/top";
import type { Split, Table } from "@/core/formats/table/types";
import { filledWidth, isBlank } from "@/core/formats/text/rows";
import { detectTypedSeparator } from "@/core/formats/text/separator";
import { splitLines } from "@/core/formats/text/splitLines";
import { mapEach, type Work } from "@/utils/functions/work";

/** Reads a sheet of one column as the lines of a typed list. */
export function* splitOnlyColumn(
  table: Table,
  chosen: Split | undefined,
  fallback: Split | undefined,
): Work<Table> {
  const [first] = table.rows;
  if (!first || table.syntax || isOwnFile(table)) return table;
  const column = filledWidth(first.cells) - 1;
  const hasOthers = table.rows.some(({ cells }) =>
    cells.some((cell, at) => at !== column && !isBlank(cell)),
  );
  if (hasOthers) return table;
  const lines = yield* mapEach(table.rows, ({ line, cells }) => ({
    line,
    cells: [cells[column] ?? ""],
  }));
  const split = chosen ?? detectTypedSeparator(lines) ?? fallback;
  return split
    ? { ...table, ...(yield* splitLines(lines, split)), split }
    : { ...table, needsSplit: true };
}
