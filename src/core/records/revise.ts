import { lastChange } from "@/core/records/record";
import { mergeSorted, sortRecords } from "@/core/records/sorting";
import type {
  UndoRecord,
  RecordRules,
  Revision,
  StoredRecord,
} from "@/core/records/types";
import { each, type Work } from "@/utils/functions/work";

export const sizeOfRevision = (revision: Revision<unknown>): number =>
  (revision.added?.length ?? 0) +
  (revision.updated?.length ?? 0) +
  (revision.removed?.length ?? 0);

/** A list after a revision, and the records that the revision replaced. */
export type Revised<Item> = {
  records: readonly Item[];
  revision: Revision<Item>;
  replaced: Item[];
};

/** Applies a revision to a sorted list. Only records that move are sorted. */
export function* applyRevision<Item extends StoredRecord>(
  records: readonly Item[],
  revision: Revision<Item>,
  rules: RecordRules<Item>,
): Work<Revised<Item>> {
  const { added = [], updated = [], removed = [] } = revision;
  const successors = new Map<string, Item | null>();
  yield* each(updated, (item) => successors.set(item.id, item));
  yield* each(removed, (item) => successors.set(item.id, null));

  // For one edit, comparing every id is quicker than hashing every id.
  const isBulk = successors.size > 1;
  const [firstId] = successors.keys();
  const staying: Item[] = [];
  const moving = added.slice();
  const replaced: Item[] = [];
  yield* each(records, (record) => {
    const successor =
      isBulk || record.id === firstId ? successors.get(record.id) : undefined;
    if (successor === undefined) staying.push(record);
    else if (successor !== null) {
      replaced.push(record);
      const hasMoved = rules.compare(record, successor) !== 0;
      (hasMoved ? moving : staying).push(successor);
    }
  });

  const sorted = yield* sortRecords(moving, rules);
  return {
    records: yield* mergeSorted(staying, sorted, rules.compare),
    replaced,
    revision,
  };
}

/** The revision that takes one back, leaving alone whatever changed since. */
export function* planUndo<Item extends StoredRecord>(
  records: readonly Item[],
  { stamp, replaced, removed }: UndoRecord<Item>,
  { uniqueKeyOf }: RecordRules<Item>,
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
    if (uniqueKeyOf) keys.add(uniqueKeyOf(record));
  });
  yield* each(removed, (record) => {
    const isTaken =
      ids.has(record.id) || (uniqueKeyOf && keys.has(uniqueKeyOf(record)));
    if (!isTaken) undo.added.push(record);
  });
  return undo;
}
