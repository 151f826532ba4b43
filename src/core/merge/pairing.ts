import { each, type Work } from "@/utils/functions/work";

/** Items, and what those that are the same have in common; "" if nothing. */
export type Side<Item> = {
  items: readonly Item[];
  keyOf: (item: Item) => string;
};

const NONE = -1;

/** Each key that several items have, with those items in order. */
export function* findShared<Item>({
  items,
  keyOf,
}: Side<Item>): Work<Map<string, Item[]>> {
  const firsts = new Map<string, Item>();
  const shared = new Map<string, Item[]>();
  yield* each(items, (item) => {
    const key = keyOf(item);
    const first = firsts.get(key);
    if (first === undefined) return void (key && firsts.set(key, item));
    if (!shared.get(key)?.push(item)) shared.set(key, [first, item]);
  });
  return shared;
}

/**
 * Pairs off items with equal keys, one to one and in order, and gives those that
 * are left. With `isOnlyUnique`, a key pairs only where each side has it once,
 * and `hasTwins` tells whether any was passed over for that.
 */
export function* pairOff<Left, Right>(
  left: Side<Left>,
  right: Side<Right>,
  onPair: (left: Left, right: Right) => void,
  isOnlyUnique = false,
): Work<[left: readonly Left[], right: readonly Right[], hasTwins: boolean]> {
  const { length } = right.items;
  if (left.items.length === 0 || length === 0)
    return [left.items, right.items, false];
  // The first index of each key, and from each index the next with that key.
  const firsts = new Map<string, number>();
  const next = new Int32Array(length);
  yield* each(right.items, (_, step) => {
    const index = length - 1 - step;
    const key = right.keyOf(right.items[index] as Right);
    next[index] = firsts.get(key) ?? NONE;
    firsts.set(key, index);
  });
  firsts.delete("");

  const found = new Int32Array(left.items.length);
  const claims = new Int32Array(length);
  yield* each(left.items, (item, at) => {
    const first = (found[at] = firsts.get(left.keyOf(item)) ?? NONE);
    if (first !== NONE) (claims[first] as number)++;
  });

  const unpaired: Left[] = [];
  let hasTwins = false;
  const isTaken = new Uint8Array(length);
  const lastTaken = new Int32Array(length);
  yield* each(left.items, (item, at) => {
    const first = found[at] as number;
    const isUnclear =
      first === NONE ||
      (isOnlyUnique && (next[first] !== NONE || claims[first] !== 1));
    const index = isUnclear
      ? NONE
      : isTaken[first]
        ? (next[lastTaken[first] as number] as number)
        : first;
    hasTwins ||= isUnclear && first !== NONE;
    if (index === NONE) return void unpaired.push(item);
    isTaken[(lastTaken[first] = index)] = 1;
    onPair(item, right.items[index] as Right);
  });
  return [
    unpaired,
    right.items.filter((_, index) => !isTaken[index]),
    hasTwins,
  ];
}
