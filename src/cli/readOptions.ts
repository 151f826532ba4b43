import { isWordList, missingRole, rolesOf } from "@/core/formats/table/choice";
import type { ColumnChoice, Split } from "@/core/formats/table/types";
import { isWholeLines } from "@/core/formats/text/splitLines";
import type { Reading, ReadOptions } from "@/core/formats/types";
import type { SectionColumns } from "@/core/sections/types";

/** The flags that stand for the preview's choices of how a file is read. */
export const READ_FLAGS = {
  columns: { type: "string" },
  split: { type: "string" },
  sheet: { type: "string" },
} as const;
export const READ_USAGE =
  "[--columns 1,3+2,5] [--split TEXT|words|pairs] [--sheet N|all]";

export type ReadFlags = { [Flag in keyof typeof READ_FLAGS]?: string };

const namesOf = (roles: readonly { name: string }[]) =>
  roles.map(({ name }) => name).join(", ");

const parseColumns = (
  definition: SectionColumns,
  flag: string,
): ColumnChoice => {
  const roles = rolesOf(definition);
  const choice = flag
    .split(",")
    .map((part) =>
      part.trim() === "" ? [] : part.split("+").map((one) => Number(one) - 1),
    );
  const chosen = choice.flat();
  const isValid =
    choice.length <= roles.length &&
    choice.every(({ length }, at) => length < 2 || roles[at]?.canJoin) &&
    chosen.every((index) => Number.isInteger(index) && index >= 0) &&
    new Set(chosen).size === chosen.length &&
    !missingRole(choice, roles);
  if (isValid) return choice;
  const joining = namesOf(roles.filter(({ canJoin }) => canJoin));
  throw new Error(
    `--columns takes a different number from 1 up for each of ${namesOf(roles)}. A + joins several, only for: ${joining}.`,
  );
};

const parseSplit = (definition: SectionColumns, flag: string): Split => {
  if (
    flag === "" ||
    /[\n\r]/.test(flag) ||
    (isWholeLines(flag) && !isWordList(definition))
  ) {
    throw new Error(
      "--split takes a separator or, for the dictionary, words or pairs.",
    );
  }
  // A tab is hard to type in a terminal.
  return flag === "tab" || flag === "\\t" ? "\t" : flag;
};

const parseSheet = (flag: string): ReadOptions["sheet"] => {
  if (flag === "all") return flag;
  if (/^[1-9]\d*$/.test(flag)) return Number(flag);
  throw new Error("--sheet takes a number from 1 up, or all.");
};

export const toReadOptions = (
  definition: SectionColumns,
  { columns, split, sheet }: ReadFlags,
): ReadOptions => ({
  ...(columns !== undefined && { columns: parseColumns(definition, columns) }),
  ...(split !== undefined && {
    split: parseSplit(definition, split),
    isDocument: false,
  }),
  ...(sheet !== undefined && { sheet: parseSheet(sheet) }),
});

/** What to say where the preview would ask how the file is to be read. */
export const describeNeededChoice = (
  definition: SectionColumns,
  { tabular }: Reading,
): string =>
  tabular?.table.needsSplit
    ? "The file has one column. Say how to read it: --split words (words only), --split pairs (the meaning on the next line) or --split TEXT (a separator)."
    : `The file's columns are not clear. Say which are ${namesOf(definition.columns)} with --columns, counting from 1.`;
