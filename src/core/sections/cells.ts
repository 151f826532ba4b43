import { editedRecord, refiledRecord } from "@/core/records/record";
import type { StoredRecord } from "@/core/records/types";
import { FIELD_END } from "@/core/search/fold";
import { joinMeanings } from "@/core/sections/meanings";
import type {
  Cells,
  SectionColumns,
  SectionDefinition,
} from "@/core/sections/types";

/** The columns in which two versions of a record differ. */
export const differingColumns = (a: Cells, b: Cells): number[] => {
  const columns: number[] = [];
  for (let at = 0; at < a.length; at++) if (a[at] !== b[at]) columns.push(at);
  return columns;
};

export const areEqual = (a: Cells, b: Cells): boolean => {
  for (let at = 0; at < a.length; at++) if (a[at] !== b[at]) return false;
  return true;
};

export const withCell = (cells: Cells, column: number, text: string): Cells =>
  cells[column] === text
    ? cells
    : cells.map((cell, at) => (at === column ? text : cell));

/** Some of a record's cells as one text, to look it up by. */
export const joinCells = (cells: Cells, columns: readonly number[]): string =>
  columns.length === 1
    ? (cells[columns[0] as number] as string)
    : columns.map((at) => cells[at]).join(FIELD_END);

/** Whether cells that were put together here are within the section's limits. */
export const areValid = (
  { createCheck }: SectionColumns,
  cells: Cells,
): boolean => !createCheck([])(cells.slice());

/** `second` with the meanings of both, unless they are too long together. */
export const withBothMeanings = <Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  first: Cells,
  second: Cells,
): Cells | undefined => {
  const column = definition.entryColumns?.value;
  if (column === undefined) return undefined;
  const joined = withCell(
    second,
    column,
    joinMeanings(first[column] ?? "", second[column] ?? ""),
  );
  return areValid(definition, joined) ? joined : undefined;
};

/** A record with other cells. A new category alone does not count as an edit. */
export const withCells = <Item extends StoredRecord>(
  { toCells, toFields, categoryColumn }: SectionDefinition<Item>,
  current: Item,
  cells: Cells,
  stamp: string,
): Item => {
  const changed = differingColumns(cells, toCells(current));
  return changed.length === 1 && changed[0] === categoryColumn
    ? refiledRecord(current, joinCells(cells, changed), stamp)
    : editedRecord(
        current,
        toFields(cells, { id: current.id, stamp, current }),
        stamp,
      );
};
