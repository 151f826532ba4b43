import type { StoredRecord } from "@/core/records/types";
import type { Cells, SectionDefinition } from "@/core/sections/types";
import { firstLine } from "@/utils/functions/text";
import { t } from "@/utils/translates/i18n";

export type ShownColumns = Pick<
  SectionDefinition<StoredRecord>,
  "columns" | "nameColumn"
>;

/** A cell in the editor's words. */
export const showCell = (
  { columns }: ShownColumns,
  cells: Cells,
  at: number,
): string => {
  const cell = cells[at] ?? "";
  switch (columns[at]?.field) {
    case "reminder":
      if (cell === "none") return t("reminders.none");
      return cell === "0"
        ? t("reminders.onTime")
        : t("reminders.before", { minutes: cell });
    case "done":
      return t(cell === "done" ? "todos.done" : "import.notDone");
    default:
      return cell;
  }
};

/** What a record is called; an untitled one by its first line. */
export const nameOf = (
  { columns, nameColumn }: ShownColumns,
  cells: Cells,
): string =>
  cells[nameColumn] ||
  firstLine(
    cells.find((cell, at) => cell && columns[at]?.isTelling)?.trim() ?? "",
  );

/** Its other cells, less those that only hold their preset. */
export const detailOf = (definition: ShownColumns, cells: Cells): string =>
  definition.columns
    .flatMap(({ preset }, at) =>
      at === definition.nameColumn || !cells[at] || cells[at] === preset
        ? []
        : showCell(definition, cells, at),
    )
    .join(" · ");
