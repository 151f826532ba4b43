import { combine, joinEqualKeys } from "@/core/merge/combine";
import { pairOff } from "@/core/merge/pairing";
import { categoriesOf, createCategorySpeller } from "@/core/records/categories";
import { createIdSource } from "@/core/records/identity";
import type { Revision, StoredRecord } from "@/core/records/types";
import { joinCells } from "@/core/sections/cells";
import type { SectionDefinition } from "@/core/sections/types";
import { each, mapEach, type Work } from "@/utils/functions/work";

/** `replaced` holds the stored record of each in `updated`. */
export type MergePlan<Item> = Required<Revision<Item>> & {
  replaced: readonly Item[];
};

/** Pairs records whose content is equal, or equal but for text that one side lacks. */
function* pairByContent<Item extends StoredRecord>(
  { toCells, sameRecord: { certain }, columns }: SectionDefinition<Item>,
  theirs: readonly Item[],
  mine: readonly Item[],
  onPair: (theirs: Item, mine: Item) => void,
): Work<readonly Item[]> {
  let [strangers, free] = [theirs, mine];
  for (const some of certain) {
    const keyOf = (record: Item) => joinCells(toCells(record), some);
    const keyOfBare = (record: Item) =>
      toCells(record).some(
        (cell, at) => cell && columns[at]?.isText && !some.includes(at),
      )
        ? ""
        : keyOf(record);
    [strangers, free] = yield* pairOff(
      { items: strangers, keyOf: keyOfBare },
      { items: free, keyOf },
      onPair,
    );
    [strangers, free] = yield* pairOff(
      { items: strangers, keyOf },
      { items: free, keyOf: keyOfBare },
      onPair,
    );
  }
  return strangers;
}

/** Plans Restore's Merge. Only records that are certainly the same are paired. */
export function* planMerge<Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  stored: readonly Item[],
  backup: readonly Item[],
  stamp: string,
): Work<MergePlan<Item>> {
  const spell = createCategorySpeller(categoriesOf(stored));
  const incoming = yield* mapEach(backup, (record) => {
    const { category } = record as { category?: string };
    return category && spell(category) !== category
      ? { ...record, category: spell(category) }
      : record;
  });

  const successors = new Map<Item, Item | undefined>();
  const settle = (theirs: Item, mine: Item) =>
    successors.set(mine, combine(definition, mine, theirs));
  const keyOf = ({ id, createdAt }: Item) => createdAt + id;
  const [unpaired, free] = yield* pairOff(
    { items: incoming, keyOf },
    { items: stored, keyOf },
    settle,
  );
  const strangers = definition.uniqueKeyOf
    ? unpaired
    : yield* pairByContent(definition, unpaired, free, settle);

  const ids = new Set<string>();
  yield* each(stored, ({ id }) => ids.add(id));
  const nextId = createIdSource(stamp);
  const together = (yield* mapEach(
    stored,
    (mine) => successors.get(mine) ?? mine,
  )).concat(
    yield* mapEach(strangers, (record) =>
      ids.has(record.id) ? { ...record, id: nextId() } : record,
    ),
  );
  const records = yield* joinEqualKeys(definition, together);

  const isReplaced = (_: unknown, at: number) =>
    !!stored[at] && !!records[at] && records[at] !== stored[at];
  return {
    added: records.slice(stored.length).filter((record) => !!record),
    updated: records.filter(isReplaced) as Item[],
    replaced: stored.filter(isReplaced),
    removed: stored.filter((_, at) => !records[at]),
  };
}
