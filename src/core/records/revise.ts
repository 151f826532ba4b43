import { mergeSorted, sortRecords } from "@/core/records/sorting";
import type {
  Change,
  RecordRules,
  Revision,
  StoredRecord,
} from "@/core/records/types";
import { each, type Work } from "@/utils/functions/work";

export const sizeOfRevision = (revision: Revision<unknown>): number =>
  (revision.added?.length ?? 0) +
  (revision.updated?.length ?? 0) +
  (revision.removed?.length ?? 0);

/** A list after a revision, with all that the revision touched. */
export type Revised<Item> = Omit<Change<Item>, "stamp"> & {
  records: readonly Item[];
};

/** Applies a revision to a sorted list. Only records that move are sorted. */
export function* applyRevision<Item extends StoredRecord>(
  records: readonly Item[],
  { added = [], updated = [], removed = [] }: Revision<Item>,
  rules: RecordRules<Item>,
): Work<Revised<Item>> {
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
    added,
    updated,
    removed,
    replaced,
  };
}
