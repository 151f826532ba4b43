export type Chunk<Item> = { items: readonly Item[] };

/** A stretch of a list: a chunk that still stands as it was, or items to redo. */
export type Stretch<Item, Kept> = { kept: Kept } | { fresh: Item[] };

const standsAt = <Item>(
  items: readonly Item[],
  at: number,
  { items: chunk }: Chunk<Item>,
): boolean => {
  for (let offset = 1; offset < chunk.length; offset++) {
    if (chunk[offset] !== items[at + offset]) return false;
  }
  return true;
};

/**
 * Finds which chunks of a list's last version are untouched in the next, so
 * that an edit rewrites one stored part and refolds one block of the index.
 *
 * Fresh items take in a neighbour that `hasRoom`; otherwise each note added at
 * the top of its list would become a chunk of its own.
 */
export const findUntouched = <Item, Kept extends Chunk<Item>>(
  previous: readonly Kept[],
  items: readonly Item[],
  hasRoom: (chunk: Kept) => boolean,
): Stretch<Item, Kept>[] => {
  if (previous.length === 0) {
    return items.length > 0 ? [{ fresh: items.slice() }] : [];
  }
  const byFirstItem = new Map(previous.map((kept) => [kept.items[0], kept]));
  const stretches: Stretch<Item, Kept>[] = [];
  let fresh: Item[] | undefined;
  for (let at = 0; at < items.length;) {
    const kept = byFirstItem.get(items[at]);
    if (kept && standsAt(items, at, kept)) {
      if (fresh && hasRoom(kept)) fresh.push(...kept.items);
      else stretches.push({ kept });
      fresh = undefined;
      at += kept.items.length;
      continue;
    }
    if (!fresh) {
      const last = stretches[stretches.length - 1];
      const isJoined = last && "kept" in last && hasRoom(last.kept);
      fresh = isJoined ? last.kept.items.slice() : [];
      if (isJoined) stretches.pop();
      stretches.push({ fresh });
    }
    fresh.push(items[at++] as Item);
  }
  return stretches;
};
