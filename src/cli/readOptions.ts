import { isComplete } from "@/core/formats/table/layout";
import type { ColumnChoice } from "@/core/formats/table/types";
import type { Reading, ReadOptions } from "@/core/formats/types";
import type { SectionColumns } from "@/core/sections/types";

/** The flags that stand for the preview's choices of how a file is read. */
export const READ_FLAGS = {
  columns: { type: "string" },
  sheet: { type: "string" },
} as const;
export const READ_USAGE = "[--columns 3,4] [--sheet N|all]";

export type ReadFlags = { [Flag in keyof typeof READ_FLAGS]?: string };

const orderOf = ({ columns }: SectionColumns) =>
  columns.map(({ name }) => name).join(", ");

const parseColumns = (
  definition: SectionColumns,
  flag: string,
): ColumnChoice => {
  const choice = flag
    .split(",")
    .map((number) => (number.trim() === "" ? undefined : Number(number) - 1));
  const isValid =
    choice.length <= definition.columns.length &&
    choice.every(
      (at) => at === undefined || (Number.isInteger(at) && at >= 0),
    ) &&
    isComplete(choice, definition.columns);
  if (isValid) return choice;
  throw new Error(
    `--columns takes a different number from 1 up for each of ${orderOf(definition)}.`,
  );
};

const parseSheet = (flag: string): ReadOptions["sheet"] => {
  if (flag === "all") return flag;
  if (/^[1-9]\d*$/.test(flag)) return Number(flag);
  throw new Error("--sheet takes a number from 1 up, or all.");
};

export const toReadOptions = (
  definition: SectionColumns,
  { columns, sheet }: ReadFlags,
): ReadOptions => ({
  columns:
    columns === undefined ? undefined : parseColumns(definition, columns),
  sheet: sheet === undefined ? undefined : parseSheet(sheet),
});

/** What to say where the preview would ask how the file is to be read. */
export const describeNeededChoice = (
  definition: SectionColumns,
  _reading: Reading,
): string =>
  `The file's columns are not clear. Say which are ${orderOf(definition)} with --columns, counting from 1.`;
