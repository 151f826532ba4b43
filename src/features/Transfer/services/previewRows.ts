import range from "lodash/range";
import { filledWidth } from "@/core/formats/text/rows";
import type { InvalidLine, Reading } from "@/core/formats/types";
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

const SAMPLE_ROWS = 2000;

/** The file's columns, counted from 1, that hold text and are not imported. */
export const unusedColumns = ({
  table,
  layout,
}: NonNullable<Reading["tabular"]>): number[] => {
  const widths = table.rows
    .slice(0, SAMPLE_ROWS)
    .map(({ cells }) => filledWidth(cells));
  return range(Math.min(layout.width, Math.max(0, ...widths)))
    .filter((index) => !layout.columns?.includes(index))
    .map((index) => index + 1);
};
