import type { PastExport } from "@/core/merge/plan";
import type { UndoRecord, StoredRecord } from "@/core/records/types";
import type { SectionDefinition } from "@/core/sections/types";
import type { StoredList } from "@/core/storage/types";

/** An undo record as a flat list, so that a large one is stored in parts. */
export type UndoLine<Item> =
  { stamp: string } | { replaced: Item } | { removed: Item };

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null;

/** Where a section keeps its last import and its recent exports. */
export const historyLists = <Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
) => ({
  lastImport: {
    key: `${definition.name}-undo`,
    isRecord: (value): value is UndoLine<Item> =>
      isObject(value) &&
      (typeof value.stamp === "string" ||
        definition.isRecord(value.replaced ?? value.removed)),
  } satisfies StoredList<UndoLine<Item>>,
  exports: {
    key: `${definition.name}-exports`,
    isRecord: (value): value is PastExport =>
      isObject(value) && typeof value.exportedAt === "string",
  } satisfies StoredList<PastExport>,
});

export const toUndoLines = <Item>({
  stamp,
  replaced,
  removed,
}: UndoRecord<Item>): UndoLine<Item>[] =>
  ([{ stamp }] as UndoLine<Item>[]).concat(
    replaced.map((record) => ({ replaced: record })),
    removed.map((record) => ({ removed: record })),
  );

export const fromUndoLines = <Item>(
  lines: readonly UndoLine<Item>[],
): UndoRecord<Item> | undefined => {
  const [first] = lines;
  if (!first || !("stamp" in first)) return undefined;
  return {
    stamp: first.stamp,
    replaced: lines.flatMap((line) =>
      "replaced" in line ? line.replaced : [],
    ),
    removed: lines.flatMap((line) => ("removed" in line ? line.removed : [])),
  };
};
