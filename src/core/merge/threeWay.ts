import { needsGuard } from "@/core/formats/text/guard";
import { type BaseLine, isAsInBase, wasGuarded } from "@/core/merge/base";
import { fingerprintAt } from "@/core/merge/fingerprint";
import { mergeLines } from "@/core/merge/mergeLines";
import type { Comparison, FileLine } from "@/core/merge/types";
import type { StoredRecord } from "@/core/records/types";
import { areValid, withCell } from "@/core/sections/cells";
import type { Cells } from "@/core/sections/types";

/** A record's cells by whose side is taken. Edits of one side alone are in all three. */
export type Merged = {
  /** With the app's side of each conflict. */
  ifMine: Cells;
  /** With the file's side of each conflict, if there is one. */
  ifTheirs?: Cells;
  /** With the file's side of all that the app changed, if it changed anything. */
  reverted?: Cells;
};

/** The columns in which a line differs from its base. An empty category is no change. */
export const editedColumns = <Item extends StoredRecord>(
  { definition: { categoryColumn }, givenColumns }: Comparison<Item>,
  { cells, prints }: FileLine<Item>,
  base: BaseLine,
): readonly number[] =>
  prints === base.prints
    ? []
    : givenColumns.filter(
        (at) =>
          (at !== categoryColumn || cells[at] !== "") &&
          fingerprintAt(prints, at) !== fingerprintAt(base.prints, at),
      );

/** A cell that was guarded loses its apostrophe, also once it no longer needs it. */
export const withoutGuards = ({
  cells,
  base,
}: Pick<FileLine<unknown>, "cells" | "base">): Cells =>
  base?.guards
    ? cells.map((cell, at) =>
        wasGuarded(base, at) &&
        cell[0] === "'" &&
        cell !== "'" &&
        !needsGuard(cell)
          ? cell.slice(1).trimStart()
          : cell,
      )
    : cells;

/** Compares a line, its base and its record, field by field. */
export const mergeThreeWays = <Item extends StoredRecord>(
  comparison: Comparison<Item>,
  line: FileLine<Item>,
  base: BaseLine,
  record: Item,
  mine: Cells,
): Merged => {
  const { definition, givenColumns } = comparison;
  const edited = editedColumns(comparison, line, base);
  const cells = withoutGuards(line);
  let ifMine = mine;
  const conflicting: number[] = [];
  const changedInApp: number[] = [];
  const theirsAt = (at: number) =>
    cells[at] || (definition.columns[at]?.preset ?? "");
  for (const at of givenColumns) {
    const ours = mine[at] as string;
    const theirs = theirsAt(at);
    if (theirs === ours || (at === definition.categoryColumn && !cells[at]))
      continue;
    if (isAsInBase(definition, base, record, ours, at)) {
      if (edited.includes(at)) ifMine = withCell(ifMine, at, theirs);
      continue;
    }
    changedInApp.push(at);
    if (!edited.includes(at)) continue;
    const both = definition.columns[at]?.isMergedByLine
      ? mergeLines(ours, base.detail, theirs)
      : undefined;
    if (both !== undefined && areValid(definition, withCell(mine, at, both)))
      ifMine = withCell(ifMine, at, both);
    else conflicting.push(at);
  }
  const withTheirs = (columns: readonly number[]) =>
    columns.length > 0
      ? ifMine.map((cell, at) => (columns.includes(at) ? theirsAt(at) : cell))
      : undefined;
  return {
    ifMine,
    ifTheirs: withTheirs(conflicting),
    reverted: withTheirs(changedInApp),
  };
};
