import { type Decisions, outcomeOf, ROW_KINDS } from "@/core/merge/decide";
import type { FileLine, ImportPlan } from "@/core/merge/types";
import { createIdSource } from "@/core/records/identity";
import { newRecord } from "@/core/records/record";
import type { Revision, StoredRecord } from "@/core/records/types";
import { withCells } from "@/core/sections/cells";
import type { Cells, SectionDefinition } from "@/core/sections/types";
import { each, mapEach, type Work } from "@/utils/functions/work";

type Addition<Item> = { source: FileLine<Item>; cells: Cells };

/** New records in the file's order. A document keeps its dates, and its id if that is free. */
function* createRecords<Item extends StoredRecord>(
  { toFields }: SectionDefinition<Item>,
  stored: readonly Item[],
  additions: readonly Addition<Item>[],
  stamp: string,
): Work<Item[]> {
  const nextId = createIdSource(stamp);
  const ids = new Set(
    additions[0]?.source.document ? stored.map(({ id }) => id) : [],
  );
  return yield* mapEach(additions, ({ source: { document }, cells }) => {
    const id = document?.id && !ids.has(document.id) ? document.id : nextId();
    const record = newRecord<Item>(id, toFields(cells, { id, stamp }), stamp);
    const updatedAt = document?.updatedAt ?? document?.createdAt;
    return updatedAt
      ? { ...record, createdAt: document?.createdAt ?? updatedAt, updatedAt }
      : record;
  });
}

/** Of records that would end up with one key, all but the last to claim it. */
function* findDisplaced<Item extends StoredRecord>(
  { uniqueKeyOf }: SectionDefinition<Item>,
  stored: readonly Item[],
  successors: ReadonlyMap<Item, Item>,
  added: readonly Item[],
): Work<Set<Item>> {
  const displaced = new Set<Item>();
  if (!uniqueKeyOf) return displaced;
  const keyAfter = (record: Item) =>
    uniqueKeyOf(successors.get(record) ?? record);
  const owners = new Map<string, Item>();
  const claimants: Item[] = [];
  yield* each(stored, (record) =>
    keyAfter(record) === uniqueKeyOf(record)
      ? owners.set(keyAfter(record), record)
      : claimants.push(record),
  );
  yield* each(claimants.concat(added), (record) => {
    const owner = owners.get(keyAfter(record));
    if (owner) displaced.add(owner);
    owners.set(keyAfter(record), record);
  });
  return displaced;
}

/** The revision for a confirmed plan, and the record of each line after it. */
export function* toRevision<Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  plan: ImportPlan<Item>,
  decisions: Decisions,
  stamp: string,
): Work<{ revision: Revision<Item>; recordsByLine: (Item | undefined)[] }> {
  const recordsByLine = new Array<Item | undefined>(
    plan.file.lines.length,
  ).fill(undefined);
  plan.lines.forEach(({ index, record }) => (recordsByLine[index] = record));
  const additions: Addition<Item>[] = [];
  const successors = new Map<Item, Item>();
  const removed: Item[] = [];
  let mayClash = false;
  for (const kind of ROW_KINDS) {
    yield* each(plan[kind], (row) => {
      const { source, record } = row;
      const outcome = outcomeOf(row, decisions);
      if (!outcome) return;
      mayClash ||= kind !== "added" && kind !== "changed";
      if (!source) return void (record && removed.push(record));
      if (!record || outcome.isNew)
        return void additions.push({ source, cells: outcome.cells });
      const successor = withCells(definition, record, outcome.cells, stamp);
      successors.set(record, (recordsByLine[source.index] = successor));
    });
  }
  if (mayClash) additions.sort((a, b) => a.source.index - b.source.index);
  const added = yield* createRecords(definition, plan.basis, additions, stamp);
  additions.forEach(
    ({ source }, at) => (recordsByLine[source.index] = added[at]),
  );
  if (!mayClash) {
    return {
      revision: { added, updated: [...successors.values()] },
      recordsByLine,
    };
  }

  const gone = yield* findDisplaced(definition, plan.basis, successors, added);
  removed.forEach((record) => gone.add(record));
  gone.forEach((record) => successors.delete(record));
  recordsByLine.forEach(
    (record, at) =>
      record && gone.has(record) && (recordsByLine[at] = undefined),
  );
  const revision = {
    added: added.filter((record) => !gone.has(record)),
    updated: [...successors.values()],
    removed: plan.basis.filter((record) => gone.has(record)),
  };
  return { revision, recordsByLine };
}
