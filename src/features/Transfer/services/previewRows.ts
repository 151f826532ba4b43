import type { InvalidLine } from "@/core/formats/types";
import type { Verdict } from "@/core/merge/decide";
import type { ImportPlan, Overwrite, PlannedLine } from "@/core/merge/plan";
import type { StoredRecord } from "@/core/records/types";

export type PreviewGroup =
  "conflicts" | "invalid" | "overwrites" | "missing" | "repeated" | "added";

/** The plan's own objects serve as rows, since there may be a million. */
export type PreviewRow<Item> =
  | { group: PreviewGroup; count: number }
  | Overwrite<Item>
  | InvalidLine
  | PlannedLine
  | Item;

/** What needs the user's eye comes first; the new records come last. */
export const toPreviewRows = <Item extends StoredRecord>(
  plan: ImportPlan<Item>,
): PreviewRow<Item>[] => {
  const groups: [PreviewGroup, PreviewRow<Item>[]][] = [
    ["conflicts", plan.overwrites.filter(({ conflict }) => conflict)],
    ["invalid", plan.invalid],
    ["overwrites", plan.overwrites.filter(({ conflict }) => !conflict)],
    ["missing", plan.missing],
    ["repeated", plan.repeated],
    ["added", plan.added],
  ];
  return groups.reduce<PreviewRow<Item>[]>(
    (rows, [group, members]) =>
      members.length === 0
        ? rows
        : rows.concat({ group, count: members.length }, members),
    [],
  );
};

/** The answers that the preview offers for an overwrite. */
export const verdictsFor = (definition: {
  canKeepBoth?: boolean;
}): Verdict[] =>
  definition.canKeepBoth ? ["file", "mine", "both"] : ["file", "mine"];
