import type { FileColumn, Row } from "@/core/formats/table/types";
import { isBlank } from "@/core/formats/text/rows";
import type { Cells } from "@/core/sections/types";
import { each, type Work } from "@/utils/functions/work";

const SAMPLE_CELLS = 1000;
const NUMBER = /^#?[-+]?\d[\d.,]*[%)]?$/;

export const isNumber = (cell: string): boolean => NUMBER.test(cell.trim());

/** Finds the columns that have a name, or a cell in any row down to the last. */
export function* surveyColumns(
  rows: readonly Row[],
  names: Cells,
): Work<FileColumn[]> {
  const columns: FileColumn[] = [];
  const columnAt = (index: number, name = "") =>
    (columns[index] ??= { index, name, count: 0, hasText: false, samples: [] });
  names.forEach((name, index) => isBlank(name) || columnAt(index, name.trim()));
  const note = (text: string, index: number) => {
    if (text === "") return;
    const column = columnAt(index);
    if (column.count++ < SAMPLE_CELLS) column.samples.push(text);
    column.hasText ||= !isNumber(text);
  };
  yield* each(rows, ({ cells }) => {
    for (let index = 0; index < cells.length; index++) {
      const cell = cells[index];
      if (!cell) continue;
      const column = columns[index];
      if (column?.hasText && column.count >= SAMPLE_CELLS) column.count++;
      else note(cell.trim(), index);
    }
  });
  return columns.filter(Boolean);
}
