import { lastTextEdit, withLinkOf } from "@/core/records/record";
import type { StoredRecord } from "@/core/records/types";
import { areEqual, withBothMeanings, withCell } from "@/core/sections/cells";
import type { Cells, SectionDefinition } from "@/core/sections/types";
import { abridge } from "@/utils/functions/text";
import { each, type Work } from "@/utils/functions/work";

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
export const combine = <Item extends StoredRecord>(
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
    cells = cells.map((cell, at) =>
      cell === (columns[at]?.preset ?? "") &&
      !(at === categoryColumn && refiled.refiledAt)
        ? ((cell === own[at] ? other : own)[at] as string)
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

/**
 * Makes one entry of those that share a key, or numbers the key if it cannot hold
 * both. Gives each record's successor: nothing for one that joined another.
 */
export function* joinEqualKeys<Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  records: readonly Item[],
): Work<(Item | undefined)[]> {
  const { uniqueKeyOf, entryColumns, toCells } = definition;
  const successors: (Item | undefined)[] = records.slice();
  if (!uniqueKeyOf || !entryColumns) return successors;
  const owners = new Map<string, number>();
  const repeats: number[] = [];
  yield* each(records, (record, index) =>
    owners.has(uniqueKeyOf(record))
      ? repeats.push(index)
      : owners.set(uniqueKeyOf(record), index),
  );

  yield* each(repeats, (index) => {
    const record = records[index] as Item;
    successors[index] = undefined;
    for (let number = 2, next = record; ; number++) {
      const owner = owners.get(uniqueKeyOf(next)) ?? index;
      const joined =
        owner === index
          ? next
          : combine(definition, successors[owner] as Item, next);
      // A numbered key that is taken serves only if it already holds this meaning.
      if (
        joined &&
        (next === record || joined === (successors[owner] ?? next))
      ) {
        successors[owner] = joined;
        return void owners.set(uniqueKeyOf(next), owner);
      }
      const key = `${abridge(uniqueKeyOf(record), NUMBERED_KEY_LENGTH)} (${number})`;
      next = rewritten(
        definition,
        record,
        withCell(toCells(record), entryColumns.key, key),
      );
    }
  });
  return successors;
}
