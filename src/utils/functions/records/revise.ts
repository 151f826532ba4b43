import { lastChange } from "@/utils/functions/records/record";
import { mergeSorted, sortRecords } from "@/utils/functions/records/sorting";
import type {
  Receipt,
  RecordRules,
  Revision,
  StoredRecord,
} from "@/utils/functions/records/types";
import { each, stage, type Work } from "@/utils/functions/work";

export const sizeOfRevision = (revision: Revision<unknown>): number =>
  (revision.added?.length ?? 0) +
  (revision.updated?.length ?? 0) +
  (revision.removed?.length ?? 0);

/** Applies a revision to a sorted list. Only records that move are sorted. */
export function* applyRevision<Item extends StoredRecord>(
  records: readonly Item[],
  { added = [], updated = [], removed = [] }: Revision<Item>,
  rules: RecordRules<Item>,
): Work<{ records: readonly Item[]; replaced: Item[] }> {
  const successors = new Map<string, Item | null>();
  yield* stage(
    0,
    0,
    each(updated, (item) => successors.set(item.id, item)),
  );
  yield* stage(
    0,
    0,
    each(removed, (item) => successors.set(item.id, null)),
  );

  // For one edit, comparing every id is quicker than hashing every id.
  const isBulk = successors.size > 1;
  const [firstId] = successors.keys();
  const staying: Item[] = [];
  const moving = added.slice();
  const replaced: Item[] = [];
  const place = each(records, (record) => {
    const successor =
      isBulk || record.id === firstId ? successors.get(record.id) : undefined;
    if (successor === undefined) staying.push(record);
    else if (successor !== null) {
      replaced.push(record);
      const hasMoved = rules.compare(record, successor) !== 0;
      (hasMoved ? moving : staying).push(successor);
    }
  });
  yield* stage(0, 0.1, place);

  const sorted = yield* stage(0.1, 0.9, sortRecords(moving, rules));
  const merge = mergeSorted(staying, sorted, rules.compare);
  return { records: yield* stage(0.9, 1, merge), replaced };
}

/** The revision that takes one back, leaving alone whatever changed since. */
export function* planUndo<Item extends StoredRecord>(
  records: readonly Item[],
  { stamp, replaced, removed }: Receipt<Item>,
  { keyOf }: RecordRules<Item>,
): Work<Required<Revision<Item>>> {
  const earlier = new Map<string, Item>();
  yield* each(replaced, (record) => earlier.set(record.id, record));

  const undo = {
    added: [] as Item[],
    updated: [] as Item[],
    removed: [] as Item[],
  };
  const ids = new Set<string>();
  const keys = new Set<string>();
  yield* each(records, (record) => {
    if (lastChange(record) === stamp) {
      const before = earlier.get(record.id);
      if (before) undo.updated.push(before);
      else if (record.createdAt === stamp)
        return void undo.removed.push(record);
    }
    if (removed.length === 0) return;
    ids.add(record.id);
    if (keyOf) keys.add(keyOf(record));
  });
  yield* each(removed, (record) => {
    const isTaken = ids.has(record.id) || (keyOf && keys.has(keyOf(record)));
    if (!isTaken) undo.added.push(record);
  });
  return undo;
}
