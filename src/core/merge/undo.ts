import { lastChange, lastTextEdit, withLinkOf } from "@/core/records/record";
import type { Change, Revision, StoredRecord } from "@/core/records/types";
import { areEqual, withCell, withCells } from "@/core/sections/cells";
import type { SectionDefinition } from "@/core/sections/types";
import { each, type Work } from "@/utils/functions/work";

type Replacement<Item> = {
  replaced: Item;
  /** The cells that the change set, and `null` for the others. Version 1 kept none. */
  set?: readonly (string | null)[];
  /** The time that it gave the record, if not its stamp. */
  at?: string;
};

/**
 * What is needed to take a change back, as a flat list so that a large one is
 * stored in parts. Records created at its stamp need no line.
 */
export type UndoLine<Item> =
  | { stamp: string }
  | { added: string; at: string }
  | Replacement<Item>
  | { removed: Item };

/** `kept` counts the records that stay, in whole or in part, as they were edited since. */
export type UndoPlan<Item> = Required<Revision<Item>> & { kept: number };

export function* toUndoLines<Item extends StoredRecord>(
  { toCells }: SectionDefinition<Item>,
  { stamp, added, updated, replaced, removed }: Change<Item>,
): Work<UndoLine<Item>[]> {
  const lines: UndoLine<Item>[] = [{ stamp }];
  const successors = new Map<string, Item>();
  yield* each(updated, (record) => successors.set(record.id, record));
  yield* each(
    added,
    (record) =>
      record.createdAt === stamp ||
      lines.push({ added: record.id, at: lastTextEdit(record) }),
  );
  yield* each(replaced, (record) => {
    const successor = successors.get(record.id) ?? record;
    const before = toCells(record);
    const set = toCells(successor).map((cell, at) =>
      cell === before[at] ? null : cell,
    );
    const at = lastChange(successor);
    lines.push({ replaced: record, set, ...(at !== stamp && { at }) });
  });
  yield* each(removed, (record) => lines.push({ removed: record }));
  return lines;
}

export const stampOfUndo = ([first]: readonly UndoLine<unknown>[]):
  string | undefined => (first && "stamp" in first ? first.stamp : undefined);

/** A record with each field back that the change set, unless it was edited since. */
const revert = <Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  current: Item,
  { replaced, set, at }: Replacement<Item>,
  now: string,
) => {
  if (lastChange(current) === at)
    return { record: withLinkOf(current, replaced), isWhole: true };
  const [before, present] = [
    definition.toCells(replaced),
    definition.toCells(current),
  ];
  const cells = present.map((cell, column) =>
    cell === set?.[column] ? (before[column] as string) : cell,
  );
  return {
    record: areEqual(cells, present)
      ? current
      : withCells(definition, current, cells, now),
    isWhole: !!set?.every(
      (cell, column) => cell === null || cells[column] === before[column],
    ),
  };
};

/** An old key goes back only where it is free. Gives the keys in use after that. */
function* settleKeys<Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  staying: readonly Item[],
  reverted: Map<Item, Item>,
  onKept: (current: Item) => void,
  now: string,
): Work<Set<string>> {
  const { uniqueKeyOf: keyOf, entryColumns, toCells } = definition;
  const keys = new Set<string>();
  if (!keyOf || !entryColumns) return keys;
  const wantedBy = new Map<string, Item>();
  yield* each(staying, (current) => {
    const key = keyOf(reverted.get(current) ?? current);
    if (key === keyOf(current)) keys.add(key);
    else wantedBy.set(key, current);
  });
  // A key that has to stay may in turn be what another wants. A set visits what it gains.
  keys.forEach((key) => {
    const current = wantedBy.get(key);
    if (!current) return;
    wantedBy.delete(key);
    const cells = withCell(
      toCells(reverted.get(current) ?? current),
      entryColumns.key,
      keyOf(current),
    );
    if (areEqual(cells, toCells(current))) reverted.delete(current);
    else reverted.set(current, withCells(definition, current, cells, now));
    keys.add(keyOf(current));
    onKept(current);
  });
  wantedBy.forEach((_, key) => keys.add(key));
  return keys;
}

/** The revision that takes a change back, leaving alone what was edited since. */
export function* planUndo<Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  records: readonly Item[],
  lines: readonly UndoLine<Item>[],
  now: string,
): Work<UndoPlan<Item>> {
  const stamp = stampOfUndo(lines);
  const addedAt = new Map<string, string>();
  const replacements = new Map<string, Replacement<Item>>();
  const returning = new Map<string, Item>();
  yield* each(lines, (line) => {
    if ("added" in line) addedAt.set(line.added, line.at);
    if ("replaced" in line)
      replacements.set(line.replaced.id, { at: stamp, ...line });
    if ("removed" in line) returning.set(line.removed.id, line.removed);
  });

  const removed: Item[] = [];
  const staying: Item[] = [];
  const reverted = new Map<Item, Item>();
  const kept = new Set<Item>();
  yield* each(records, (current) => {
    returning.delete(current.id);
    const replacement = replacements.get(current.id);
    const bornAt =
      addedAt.get(current.id) ??
      (current.createdAt === stamp ? stamp : undefined);
    if (replacement) {
      const { record, isWhole } = revert(definition, current, replacement, now);
      if (record !== current) reverted.set(current, record);
      if (!isWhole) kept.add(current);
    } else if (bornAt === lastTextEdit(current))
      return void removed.push(current);
    else if (bornAt) kept.add(current);
    staying.push(current);
  });

  const keys = yield* settleKeys(
    definition,
    staying,
    reverted,
    (current) => kept.add(current),
    now,
  );
  const added = [...returning.values()].filter(
    (record) => !keys.has(definition.uniqueKeyOf?.(record) ?? ""),
  );
  return {
    added,
    updated: [...reverted.values()],
    removed,
    kept: kept.size + returning.size - added.length,
  };
}
