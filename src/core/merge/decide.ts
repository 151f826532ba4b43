import type { ImportPlan, PlanRow, RowKind } from "@/core/merge/types";
import { areEqual } from "@/core/sections/cells";
import type { Cells } from "@/core/sections/types";

/** Whose version of a record is kept. "mine" also leaves a new line out. */
export type Verdict = "file" | "mine" | "both";

/** What the user chose in the preview. */
export type Decisions = {
  /** For every conflict that has no verdict of its own. */
  forAll?: Verdict;
  /** By `keyOfRow`. */
  byRow?: ReadonlyMap<string, Verdict>;
  isRemovingMissing?: boolean;
  isAddingOnly?: boolean;
};

/** In the order in which they apply: what is taken back follows a line's other changes. */
export const ROW_KINDS: readonly RowKind[] = [
  "conflicts",
  "renamed",
  "changed",
  "added",
  "kept",
  "missing",
];

/** Stays the same when the file is planned again. */
export const keyOfRow = ({
  kind,
  source,
  record,
}: PlanRow<{ id: string }>): string => `${kind} ${source?.index ?? record?.id}`;

/** Nothing while the user still has to choose. */
export const verdictOn = (
  row: PlanRow<{ id: string }>,
  { forAll, byRow, isRemovingMissing, isAddingOnly }: Decisions,
): Verdict | undefined => {
  const { kind } = row;
  if (
    (isAddingOnly && kind !== "added") ||
    (kind === "missing" && !isRemovingMissing)
  )
    return "mine";
  const verdict =
    byRow?.get(keyOfRow(row)) ??
    (kind === "conflicts" ? forAll : kind === "kept" ? "mine" : "file");
  if (verdict !== "both" || row.ifBoth) return verdict;
  return row.record || row.displaced ? undefined : "file";
};

/** The cells that a row's record gets, or a new record; nothing if all stays. */
export const outcomeOf = (
  row: PlanRow<{ id: string }>,
  decisions: Decisions,
): { cells: Cells; isNew: boolean } | undefined => {
  const verdict = verdictOn(row, decisions);
  const { record, before, ifMine, ifBoth } = row;
  if (verdict === "file") return { cells: row.cells, isNew: !record };
  if (verdict === "both" && ifBoth)
    return { cells: ifBoth.cells, isNew: ifBoth.isNew || !record };
  const hasOtherEdits =
    ifMine && before && !decisions.isAddingOnly && !areEqual(ifMine, before);
  return hasOtherEdits ? { cells: ifMine, isNew: false } : undefined;
};

/** The file's lines by what they would do. An open conflict counts as the file's. */
export const countLines = (
  plan: ImportPlan<{ id: string }>,
  decisions: Decisions,
) => {
  const assumed = { ...decisions, forAll: decisions.forAll ?? "file" };
  let added = 0;
  const overwriting = new Set<unknown>();
  for (const kind of ROW_KINDS) {
    plan[kind].forEach((row) => {
      const outcome = row.source && outcomeOf(row, assumed);
      if (outcome?.isNew) added++;
      else if (outcome) overwriting.add(row.source);
    });
  }
  const overwritten =
    overwriting.size + (decisions.isAddingOnly ? 0 : plan.restated);
  return {
    added,
    overwritten,
    unchanged: Math.max(
      0,
      plan.lines.length + plan.copies - added - overwritten,
    ),
    repeated: plan.repeated.length,
    invalid: plan.invalid.length,
  };
};
