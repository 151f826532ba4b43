import { pairOff } from "@/core/merge/pairing";
import { createCategorySpeller } from "@/core/records/categories";
import { categoriesOf } from "@/core/records/categoriesOf";
import { createIdSource } from "@/core/records/identity";
import { lastTextEdit, withLinkOf } from "@/core/records/record";
import type { Revision, StoredRecord } from "@/core/records/types";
import {
  areEqual,
  joinCells,
  withBothMeanings,
  withCell,
} from "@/core/sections/cells";
import type { Cells, SectionDefinition } from "@/core/sections/types";
import { abridge } from "@/utils/functions/text";
import { each, mapEach, type Work } from "@/utils/functions/work";

/** `replaced` holds the stored record of each in `updated`. */
export type MergePlan<Item> = Required<Revision<Item>> & {
  replaced: readonly Item[];
};

const NUMBERED_KEY_LENGTH = 190;

const rewritten = <Item extends StoredRecord>(
  { toFields }: SectionDefinition<Item>,
  record: Item,
  cells: Cells,
): Item => ({
  ...record,
  ...toFields(cells, {
    id: record.id,
    stamp: record.updatedAt,
    current: record,
  }),
});

/** Records of version 1 note no refiling, so their last change has to tell. */
const isRefiledLater = (a: StoredRecord, b: StoredRecord) =>
  a.refiledAt || b.refiledAt
    ? (a.refiledAt ?? a.createdAt) > (b.refiledAt ?? b.createdAt)
    : a.updatedAt > b.updatedAt;

/**
 * One record for two: the text of the one edited last, in the category of the one
 * refiled last. Nothing if their meanings are too long together.
 */
const combine = <Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  mine: Item,
  theirs: Item,
): Item | undefined => {
  const { toCells, columns, categoryColumn, entryColumns } = definition;
  const [own, other] = [toCells(mine), toCells(theirs)];
  if (areEqual(own, other)) return mine;
  const edited = lastTextEdit(theirs) > lastTextEdit(mine) ? theirs : mine;
  const refiled = isRefiledLater(theirs, mine) ? theirs : mine;
  let cells: Cells | undefined = own.map((cell, at) =>
    (at === categoryColumn ? refiled : edited) === mine
      ? cell
      : (other[at] as string),
  );
  // Neither is a later version of the other, so nothing of either is dropped.
  if (mine.id !== theirs.id || mine.createdAt !== theirs.createdAt) {
    const earlier = edited === mine ? other : own;
    cells = cells.map((cell, at) =>
      at !== categoryColumn && cell === (columns[at]?.preset ?? "")
        ? (earlier[at] as string)
        : cell,
    );
    if (entryColumns) {
      cells = withBothMeanings(
        definition,
        own,
        withCell(
          cells,
          entryColumns.value,
          other[entryColumns.value] as string,
        ),
      );
    }
  }
  if (!cells || areEqual(cells, own)) return cells && mine;
  const updatedAt =
    theirs.updatedAt > mine.updatedAt ? theirs.updatedAt : mine.updatedAt;
  const record = {
    ...withLinkOf(mine, edited),
    id: mine.id,
    createdAt: mine.createdAt,
    updatedAt,
    ...(refiled.refiledAt && { refiledAt: refiled.refiledAt }),
    ...(updatedAt !== lastTextEdit(edited) && {
      textEditedAt: lastTextEdit(edited),
    }),
  };
  return rewritten(definition, record, cells);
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

/** Makes one entry of those that share a key, or numbers the key if it cannot hold both. */
function* joinEqualKeys<Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  records: (Item | undefined)[],
): Work<void> {
  const { uniqueKeyOf, entryColumns, toCells } = definition;
  if (!uniqueKeyOf || !entryColumns) return;
  const owners = new Map<string, number>();
  yield* each(records as Item[], (record, index) => {
    let key = uniqueKeyOf(record);
    const owner = owners.get(key);
    if (owner !== undefined) {
      const joined = combine(definition, records[owner] as Item, record);
      if (joined)
        return void ([records[owner], records[index]] = [joined, undefined]);
      for (let number = 2; owners.has(key); number++) {
        key = `${abridge(uniqueKeyOf(record), NUMBERED_KEY_LENGTH)} (${number})`;
      }
      records[index] = rewritten(
        definition,
        record,
        withCell(toCells(record), entryColumns.key, key),
      );
    }
    owners.set(key, index);
  });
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
  const records: (Item | undefined)[] = (yield* mapEach(
    stored,
    (mine) => successors.get(mine) ?? mine,
  )).concat(
    yield* mapEach(strangers, (record) =>
      ids.has(record.id) ? { ...record, id: nextId() } : record,
    ),
  );
  yield* joinEqualKeys(definition, records);

  const isReplaced = (_: unknown, at: number) =>
    !!stored[at] && !!records[at] && records[at] !== stored[at];
  return {
    added: records.slice(stored.length).filter((record) => !!record),
    updated: records.filter(isReplaced) as Item[],
    replaced: stored.filter(isReplaced),
    removed: stored.filter((_, at) => !records[at]),
  };
}
