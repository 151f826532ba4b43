import type { ColumnChoice } from "@/core/formats/table/types";
import type { SectionColumns } from "@/core/sections/types";
import type { FieldName } from "@/utils/functions/problem";

/** What a file's column can become. */
export type Role = {
  name: string;
  field: FieldName;
  isRequired: boolean;
  /** Whether several columns can share it. */
  canJoin: boolean;
};

/** The places of a word list's roles in a `ColumnChoice`. */
export const WORD_ROLES = { key: 0, value: 1, category: 2, tags: 3 } as const;

const LONG_FIELDS: readonly FieldName[] = ["value", "body", "text", "notes"];

/** Whether a section takes other people's word lists. */
export const isWordList = ({ name }: SectionColumns): boolean =>
  name === "dictionary";

/** A section's roles, in the order of a `ColumnChoice`. */
export const rolesOf = (definition: SectionColumns): Role[] => {
  const roles = definition.columns.map(({ name, field, isRequired }) => ({
    name,
    field,
    // A list may hold words alone.
    isRequired: isRequired && field !== "value",
    canJoin: LONG_FIELDS.includes(field),
  }));
  return isWordList(definition)
    ? [
        ...roles,
        { name: "tags", field: "tags", isRequired: false, canJoin: true },
      ]
    : roles;
};

/** A role that needs a column and has none. */
export const missingRole = (
  choice: ColumnChoice,
  roles: readonly Role[],
): Role | undefined =>
  roles.find(({ isRequired }, at) => isRequired && !choice[at]?.length);

/** The place of a column's role, or -1 if it is left out. */
export const roleOf = (choice: ColumnChoice, column: number): number =>
  choice.findIndex((columns) => columns.includes(column));

/**
 * Gives a column another role, or none for -1. Where only one column can have
 * that role, the two trade places.
 */
export const withRole = (
  choice: ColumnChoice,
  roles: readonly Role[],
  column: number,
  role: number,
): ColumnChoice => {
  if (roleOf(choice, column) === role) return choice;
  const displaced = roles[role]?.canJoin ? [] : (choice[role] ?? []);
  return roles.map(({ canJoin }, at) => {
    const columns = choice[at] ?? [];
    if (at === role) return canJoin ? [...columns, column] : [column];
    return columns.flatMap((other) => (other === column ? displaced : other));
  });
};

/** Puts a column before the others that share its role. */
export const withFirst = (choice: ColumnChoice, column: number): ColumnChoice =>
  choice.map((columns) =>
    columns.includes(column)
      ? [column, ...columns.filter((other) => other !== column)]
      : columns,
  );
