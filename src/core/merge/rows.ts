import { type BaseLine, STANDING } from "@/core/merge/base";
import {
  editedColumns,
  mergeThreeWays,
  withoutGuards,
} from "@/core/merge/threeWay";
import type {
  Comparison,
  ConflictReason,
  FileLine,
  PlanRow,
} from "@/core/merge/types";
import { lastChange } from "@/core/records/record";
import type { StoredRecord } from "@/core/records/types";
import {
  areEqual,
  differingColumns,
  withBothMeanings,
  withCell,
} from "@/core/sections/cells";
import type { Cells } from "@/core/sections/types";

/** What is known of the file's past. */
export type FileHistory = {
  hasBase: boolean;
  /** False for some lines out of a file that the app has seen. */
  isSameFile: boolean;
  /** Such a file can only have been picked to get things back. */
  isUntouched: boolean;
  /** Without a base, a record changed after this time is a conflict. */
  exportedAt: string | undefined;
};

/** Puts cells under the chosen category or their own, spelled as stored. */
const filed = <Item extends StoredRecord>(
  {
    definition: { categoryColumn },
    targetCategory,
    spellCategory,
  }: Comparison<Item>,
  cells: Cells,
): Cells =>
  categoryColumn === undefined
    ? cells
    : withCell(
        cells,
        categoryColumn,
        spellCategory(targetCategory ?? (cells[categoryColumn] as string)),
      );

/** The cells of a new record. */
export const toNewCells = <Item extends StoredRecord>(
  comparison: Comparison<Item>,
  cells: Cells,
): Cells =>
  filed(
    comparison,
    cells.map((cell, at) => cell || (comparison.presets[at] as string)),
  );

/** One entry with both meanings where the key is the same, or else a second record. */
const keepingBoth = <Item extends StoredRecord>(
  { definition }: Comparison<Item>,
  mine: Cells,
  theirs: Cells,
): PlanRow<Item>["ifBoth"] => {
  const { key, value } = definition.entryColumns ?? {};
  if (key === undefined || mine[key] !== theirs[key])
    return { cells: theirs, isNew: true };
  const cells =
    mine[value as number] !== theirs[value as number] &&
    withBothMeanings(definition, mine, theirs);
  return cells ? { cells, isNew: false } : undefined;
};

/** Completes a row that changes a record: as a conflict if there is a reason for one. */
const toChange = <Item extends StoredRecord>(
  comparison: Comparison<Item>,
  source: FileLine<Item>,
  before: Cells,
  cells: Cells,
  reason?: ConflictReason,
): PlanRow<Item> => {
  const { nameColumn, columns } = comparison.definition;
  const isRenamed =
    columns[nameColumn]?.isText && before[nameColumn] !== cells[nameColumn];
  return {
    kind: reason ? "conflicts" : isRenamed ? "renamed" : "changed",
    source,
    record: source.record,
    before,
    cells,
    reason,
    ifBoth:
      reason || isRenamed || source.isLikely
        ? keepingBoth(comparison, before, cells)
        : undefined,
  };
};

const rowOfDeleted = <Item extends StoredRecord>(
  comparison: Comparison<Item>,
  { isUntouched }: FileHistory,
  source: FileLine<Item>,
  base: BaseLine,
): PlanRow<Item> => {
  const cells = toNewCells(comparison, withoutGuards(source));
  if (editedColumns(comparison, source, base).length > 0) {
    return { kind: "conflicts", source, cells, reason: "deletedInApp" };
  }
  const isWantedBack = isUntouched && base.standing !== STANDING.deleted;
  return { kind: isWantedBack ? "added" : "kept", source, cells };
};

const rowsWithBase = <Item extends StoredRecord>(
  comparison: Comparison<Item>,
  { isUntouched, isSameFile }: FileHistory,
  source: FileLine<Item>,
  base: BaseLine,
  record: Item,
  before: Cells,
): PlanRow<Item>[] => {
  const merged = mergeThreeWays(comparison, source, base, record, before);
  const ifMine = filed(comparison, merged.ifMine);
  const ifTheirs = merged.ifTheirs
    ? filed(comparison, merged.ifTheirs)
    : ifMine;
  const reverted = merged.reverted
    ? filed(comparison, merged.reverted)
    : ifMine;
  const change = (cells: Cells, reason?: ConflictReason) =>
    toChange(comparison, source, before, cells, reason);
  const isAnyKept = !areEqual(reverted, ifTheirs);

  // Few lines out of many do not show that another is gone.
  if (source.isLikely && !isSameFile && !areEqual(ifTheirs, before))
    return [change(ifTheirs, "resembles")];
  if (!areEqual(ifMine, ifTheirs))
    return [{ ...change(ifTheirs, "changedOnBothSides"), ifMine }];
  // What was kept against this very file before is not asked about again.
  if (isAnyKept && isUntouched && base.standing === STANDING.same) {
    return [{ ...change(reverted, "changedInApp"), ifMine }];
  }
  const rows = areEqual(ifTheirs, before) ? [] : [change(ifTheirs)];
  if (isAnyKept)
    rows.push({
      kind: "kept",
      source,
      record,
      before: ifTheirs,
      cells: reverted,
    });
  return rows;
};

const reasonWithoutBase = <Item extends StoredRecord>(
  { definition: { categoryColumn }, presets }: Comparison<Item>,
  { hasBase, exportedAt }: FileHistory,
  { isLikely, document }: FileLine<Item>,
  { record, before, cells }: { record: Item; before: Cells; cells: Cells },
): ConflictReason | undefined => {
  if (isLikely) return "resembles";
  const isById = document?.id === record.id;
  if (hasBase && !isById) {
    const losesText = differingColumns(before, cells).some(
      (at) => at !== categoryColumn && before[at] !== presets[at],
    );
    return losesText ? "addedOnBothSides" : undefined;
  }
  const writtenAt = isById ? document.updatedAt : exportedAt;
  return writtenAt !== undefined && lastChange(record) > writtenAt
    ? "changedInApp"
    : undefined;
};

/** What a line would do: nothing, one thing, or a change beside what is kept. */
export const rowsOf = <Item extends StoredRecord>(
  comparison: Comparison<Item>,
  history: FileHistory,
  source: FileLine<Item>,
): PlanRow<Item>[] => {
  const { base, record } = source;
  if (!record) {
    return [
      base
        ? rowOfDeleted(comparison, history, source, base)
        : {
            kind: "added",
            source,
            cells: toNewCells(comparison, source.cells),
          },
    ];
  }
  const before = comparison.definition.toCells(record);
  if (!comparison.targetCategory && areEqual(source.cells, before)) return [];
  if (base)
    return rowsWithBase(comparison, history, source, base, record, before);

  const cells = filed(
    comparison,
    source.cells.map((cell, at) => cell || (before[at] as string)),
  );
  if (areEqual(cells, before)) return [];
  const reason = reasonWithoutBase(comparison, history, source, {
    record,
    before,
    cells,
  });
  return [toChange(comparison, source, before, cells, reason)];
};

/** Makes a row a conflict if it would take a key that `owner` has. */
export const againstOwner = <Item extends StoredRecord>(
  { definition }: Comparison<Item>,
  row: PlanRow<Item>,
  owner: Item,
): PlanRow<Item> => {
  const cells = withBothMeanings(
    definition,
    definition.toCells(owner),
    row.cells,
  );
  return {
    ...row,
    ...(row.kind !== "kept" && { kind: "conflicts", reason: "keyTaken" }),
    displaced: owner,
    ifMine: undefined,
    ifBoth: cells && { cells, isNew: false },
  };
};
