import type { InvalidLine } from "@/core/formats/types";
import { ROW_KINDS } from "@/core/merge/decide";
import type {
  FileLine,
  ImportPlan,
  PlanRow,
  RowKind,
} from "@/core/merge/types";
import { differingColumns } from "@/core/sections/cells";

export type PreviewGroup = RowKind | "invalid" | "repeated";

/** Many rows that make one and the same change to one field. */
export type Bundle<Item> = { column: number; members: PlanRow<Item>[] };

/** The plan's own objects serve as rows, since there may be a million. */
type Member<Item> = PlanRow<Item> | Bundle<Item> | InvalidLine | FileLine<Item>;

export type Group<Item> = {
  name: PreviewGroup;
  count: number;
  members: readonly Member<Item>[];
};

export type PreviewRow<Item> =
  Member<Item> | { heading: Group<Item> } | { more: Group<Item> };

const SMALLEST_BUNDLE = 4;
/** A group shows this many rows until it is opened, so that the next is in reach. */
export const FIRST_ROWS = 5;

const bundle = <Item>(rows: readonly PlanRow<Item>[]): Member<Item>[] => {
  const bundles = new Map<string, Bundle<Item>>();
  for (const row of rows) {
    const { before, cells, reason, displaced } = row;
    const changed = before && !displaced ? differingColumns(before, cells) : [];
    if (changed.length !== 1) continue;
    const column = changed[0] as number;
    const key = [reason, column, before?.[column], cells[column]].join("\0");
    const { members } = bundles.get(key) ?? { members: [] as PlanRow<Item>[] };
    if (members.push(row) === 1) bundles.set(key, { column, members });
  }
  const large = [...bundles.values()].filter(
    ({ members }) => members.length >= SMALLEST_BUNDLE,
  );
  const bundled = new Set(large.flatMap(({ members }) => members));
  return [...large, ...rows.filter((row) => !bundled.has(row))];
};

/** What needs the user's eye comes first, and what is skipped last. */
export const toGroups = <Item>(plan: ImportPlan<Item>): Group<Item>[] =>
  [...ROW_KINDS, "invalid" as const, "repeated" as const]
    .map((name) => ({
      name,
      count: plan[name].length,
      members:
        name === "conflicts" || name === "changed" || name === "kept"
          ? bundle(plan[name])
          : plan[name],
    }))
    .filter(({ count }) => count > 0);

export const toPreviewRows = <Item>(
  groups: readonly Group<Item>[],
  opened: PreviewGroup | undefined,
): PreviewRow<Item>[] =>
  groups.reduce<PreviewRow<Item>[]>((rows, group) => {
    const { name, members } = group;
    const isCut = name !== opened && members.length > FIRST_ROWS;
    return rows.concat(
      { heading: group },
      isCut ? [...members.slice(0, FIRST_ROWS), { more: group }] : members,
    );
  }, []);
