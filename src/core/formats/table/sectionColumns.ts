import type { ColumnChoice } from "@/core/formats/table/types";
import { filledWidth } from "@/core/formats/text/rows";
import { fold } from "@/core/search/fold";
import type { Cells, SectionColumns } from "@/core/sections/types";

const matchNames = (cells: Cells, { columns }: SectionColumns) => {
  const names = cells.map((cell) => fold(cell.slice(0, 40)).trim());
  const choice = columns.map(({ name, aliases }) =>
    [name, ...aliases]
      .map((alias) => names.indexOf(alias))
      .filter((index) => index >= 0)
      .slice(0, 1),
  );
  const isComplete = columns.every(
    ({ isRequired }, at) => !isRequired || choice[at]?.length,
  );
  return { choice, isComplete, namedCount: choice.flat().length };
};

/** The choice that a row makes by naming a section's own columns. */
export const columnsNamedBy = (
  cells: Cells,
  definition: SectionColumns,
): ColumnChoice | undefined => {
  const { choice, isComplete, namedCount } = matchNames(cells, definition);
  return namedCount > 1 && isComplete ? choice : undefined;
};

/** Whether a row holds only column names, and a required one is not there. */
export const lacksColumn = (
  cells: Cells,
  definition: SectionColumns,
): boolean => {
  const { isComplete, namedCount } = matchNames(cells, definition);
  return namedCount > 1 && namedCount === filledWidth(cells) && !isComplete;
};
