import { each, type Work } from "@/utils/functions/work";

/** Items, and what those that are the same have in common; "" if nothing. */
export type Side<Item> = {
  items: readonly Item[];
  keyOf: (item: Item) => string;
};

/** The items that share each key, in order. */
export function* groupBy<Item>({
  items,
  keyOf,
}: Side<Item>): Work<Map<string, Item[]>> {
  const groups = new Map<string, Item[]>();
  yield* each(items, (item) => {
    const key = keyOf(item);
    if (key === "") return;
    const members = groups.get(key);
    if (members) members.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}

/**
 * Pairs off items with equal keys, one to one and in order, and gives those that
 * are left. With `isOnlyUnique`, a key pairs only where each side has it once.
 */
export function* pairOff<Left, Right>(
  left: Side<Left>,
  right: Side<Right>,
  onPair: (left: Left, right: Right) => void,
  isOnlyUnique = false,
): Work<[readonly Left[], readonly Right[]]> {
  if (left.items.length === 0 || right.items.length === 0)
    return [left.items, right.items];
  // Reversed, so that `pop` hands them out in order.
  const partners = yield* groupBy({
    ...right,
    items: right.items.slice().reverse(),
  });
  const rivals = isOnlyUnique ? yield* groupBy(left) : undefined;
  const unpaired: Left[] = [];
  const taken: Right[] = [];
  yield* each(left.items, (item) => {
    const key = left.keyOf(item);
    const members = partners.get(key);
    const isUnclear =
      rivals && (members?.length !== 1 || rivals.get(key)?.length !== 1);
    const partner = isUnclear ? undefined : members?.pop();
    if (partner === undefined) return void unpaired.push(item);
    taken.push(partner);
    onPair(item, partner);
  });
  if (taken.length === right.items.length) return [unpaired, []];
  const isTaken = new Set<Right>();
  yield* each(taken, (item) => isTaken.add(item));
  return [unpaired, right.items.filter((item) => !isTaken.has(item))];
}
