import type { Receipt, StoredRecord } from "@/utils/functions/records/types";
import type { FileFormat, PastExport } from "@/utils/functions/textFile/types";
import type { Shelf } from "@/utils/services/storage/types";

/** A receipt as a flat list, so that a large one is stored in parts. */
export type ReceiptLine<Item> =
  { stamp: string } | { replaced: Item } | { removed: Item };

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null;

/** Where a section keeps its last import and its recent exports. */
export const historyShelves = <Item extends StoredRecord>({
  rules,
}: FileFormat<Item>) => ({
  lastImport: {
    key: `${rules.name}-undo`,
    isRecord: (value): value is ReceiptLine<Item> =>
      isObject(value) &&
      (typeof value.stamp === "string" ||
        rules.isRecord(value.replaced ?? value.removed)),
  } satisfies Shelf<ReceiptLine<Item>>,
  exports: {
    key: `${rules.name}-exports`,
    isRecord: (value): value is PastExport =>
      isObject(value) && typeof value.exportedAt === "string",
  } satisfies Shelf<PastExport>,
});

export const toReceiptLines = <Item>({
  stamp,
  replaced,
  removed,
}: Receipt<Item>): ReceiptLine<Item>[] =>
  ([{ stamp }] as ReceiptLine<Item>[]).concat(
    replaced.map((record) => ({ replaced: record })),
    removed.map((record) => ({ removed: record })),
  );

export const fromReceiptLines = <Item>(
  lines: readonly ReceiptLine<Item>[],
): Receipt<Item> | undefined => {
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
