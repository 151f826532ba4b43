import range from "lodash/range";
import type { StoredRecord } from "@/utils/functions/records/types";
import type { Verdict } from "@/utils/functions/textFile/decide";
import type {
  ImportPlan,
  Overwrite,
  PlannedLine,
} from "@/utils/functions/textFile/plan";
import type { Reading } from "@/utils/functions/textFile/read";
import { filledWidth } from "@/utils/functions/textFile/rows";
import type { InvalidLine } from "@/utils/functions/textFile/types";

export type PreviewGroup =
  "doubtful" | "invalid" | "overwrites" | "missing" | "repeated" | "added";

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
    ["doubtful", plan.overwrites.filter(({ doubt }) => doubt)],
    ["invalid", plan.invalid],
    ["overwrites", plan.overwrites.filter(({ doubt }) => !doubt)],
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
export const verdictsFor = (format: { canKeepBoth?: boolean }): Verdict[] =>
  format.canKeepBoth ? ["file", "mine", "both"] : ["file", "mine"];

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
