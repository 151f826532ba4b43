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
  /** With the file's side of each conflict. */
  ifTheirs: Cells;
  /** With the file's side of all that the app changed. */
  reverted: Cells;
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
  const merged = { ifMine: mine, ifTheirs: mine, reverted: mine };
  for (const at of givenColumns) {
    if (
      cells[at] === mine[at] ||
      (at === definition.categoryColumn && !cells[at])
    )
      continue;
    const { preset = "", isMergedByLine } = definition.columns[at] ?? {};
    const [ours, theirs] = [mine[at] as string, cells[at] || preset];
    const isMineAsBefore = isAsInBase(definition, base, record, ours, at);
    if (isMineAsBefore && !edited.includes(at)) continue;
    merged.reverted = withCell(merged.reverted, at, theirs);
    if (!edited.includes(at)) continue;

    const both =
      !isMineAsBefore && isMergedByLine
        ? mergeLines(ours, base.detail, theirs)
        : undefined;
    const fitting =
      both !== undefined && areValid(definition, withCell(mine, at, both))
        ? both
        : undefined;
    merged.ifMine = withCell(
      merged.ifMine,
      at,
      isMineAsBefore ? theirs : (fitting ?? ours),
    );
    merged.ifTheirs = withCell(merged.ifTheirs, at, fitting ?? theirs);
  }
  return merged;
};
