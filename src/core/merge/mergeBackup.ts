import { pairLines } from "@/core/merge/pairing";
import {
  type Categorised,
  countCategories,
  createCategorySpeller,
} from "@/core/records/categories";
import { lastChange } from "@/core/records/record";
import type { Revision, StoredRecord } from "@/core/records/types";
import type { SectionDefinition } from "@/core/sections/types";
import { each, mapEach, type Work } from "@/utils/functions/work";

const isCategorised = <Item extends object>(
  record: Item,
): record is Item & Categorised => "category" in record;

/** What a stored record keeps when the backup's version of it wins. */
const ownFields = ({
  id,
  ...record
}: StoredRecord & { calendarEventId?: unknown }) =>
  record.calendarEventId
    ? { id, calendarEventId: record.calendarEventId }
    : { id };

/**
 * Plans a merge: records are matched by id, then as an import matches them, and
 * the more recently updated one wins.
 */
export function* planMerge<Item extends StoredRecord>(
  stored: readonly Item[],
  backup: readonly Item[],
  { uniqueKeyOf, sameRecord, toCells }: SectionDefinition<Item>,
): Work<Required<Revision<Item>>> {
  const spell = createCategorySpeller(
    countCategories(stored.filter(isCategorised)),
  );
  const incoming = yield* mapEach(backup, (record) =>
    isCategorised(record) && spell(record.category) !== record.category
      ? { ...record, category: spell(record.category) }
      : record,
  );

  const unmatched = new Map<string, Item>();
  yield* each(stored, (record) => unmatched.set(record.id, record));
  const added: Item[] = [];
  const winners = new Map<Item, Item>();
  const settle = (theirs: Item, mine: Item | undefined) => {
    if (!mine) added.push(theirs);
    else if (lastChange(theirs) > lastChange(mine)) {
      winners.set(mine, { ...theirs, ...ownFields(mine) });
    }
  };

  const strangers: Item[] = [];
  yield* each(incoming, (theirs) => {
    const mine = unmatched.get(theirs.id);
    if (unmatched.delete(theirs.id)) settle(theirs, mine);
    else strangers.push(theirs);
  });
  const rest = [...unmatched.values()];
  const partners = yield* pairLines(
    yield* mapEach(strangers, toCells),
    yield* mapEach(rest, toCells),
    { ...sameRecord, repeated: undefined },
  );
  yield* each(strangers, (theirs, at) =>
    settle(theirs, rest[partners[at] ?? -1]),
  );

  // A key that was renamed on one side may now belong to two entries.
  const losers = new Set<Item>();
  if (uniqueKeyOf) {
    const owners = new Map<string, Item>();
    const claimKey = (record: Item) => {
      const rival = owners.get(uniqueKeyOf(record));
      const hasWon = !rival || lastChange(record) > lastChange(rival);
      if (hasWon) owners.set(uniqueKeyOf(record), record);
      if (rival) losers.add(hasWon ? rival : record);
    };
    yield* each(stored, (mine) => claimKey(winners.get(mine) ?? mine));
    yield* each(added, claimKey);
  }
  const isKept = (record: Item) => !losers.has(record);
  return {
    added: added.filter(isKept),
    updated: [...winners.values()].filter(isKept),
    removed: stored.filter((mine) => !isKept(winners.get(mine) ?? mine)),
  };
}
