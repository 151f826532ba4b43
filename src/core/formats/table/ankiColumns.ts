import { usualLength } from "@/core/formats/table/shares";
import type { ColumnChoice, Row } from "@/core/formats/table/types";
import type { AnkiSettings } from "@/core/formats/text/preamble";
import type { Cells, SectionColumns } from "@/core/sections/types";

/**
 * The names of Anki's own columns. It exports the tags last, but its header can
 * name an earlier column, which then holds markup or nothing.
 */
export const ankiNames = (
  { ownColumns }: AnkiSettings,
  sample: readonly Row[],
): Cells => {
  const named = ownColumns.indexOf("tags");
  const last = usualLength(sample) - 1;
  const isMisplaced =
    named >= 0 &&
    named < last &&
    ownColumns.includes("guid") &&
    !ownColumns[last] &&
    !sample.some(({ cells }) => /^[^<]+$/.test(cells[named] ?? ""));
  return isMisplaced
    ? Object.assign([...ownColumns], { [named]: "", [last]: "tags" })
    : ownColumns;
};

/** A note's fields in the section's order, and its deck as the category. */
export const ankiColumns = (
  { ownColumns }: AnkiSettings,
  { columns, categoryColumn }: SectionColumns,
): ColumnChoice => {
  const holding = (name: string) =>
    ownColumns.flatMap((own, index) => (own === name ? [index] : []));
  const fields = holding("");
  return columns.map((_, at) =>
    at === categoryColumn ? holding("deck") : fields.splice(0, 1),
  );
};
