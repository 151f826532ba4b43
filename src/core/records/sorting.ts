import chunk from "lodash/chunk";
import range from "lodash/range";
import type { RecordRules, StoredRecord } from "@/core/records/types";
import { foldAll } from "@/core/search/fold";
import { each, mapEach, type Work } from "@/utils/functions/work";

type Compare<Item> = (a: Item, b: Item) => number;

const RUN_SIZE = 8192;
/** Sorts before any letter, so that a key stands before its longer forms. */
const BEFORE_INDEX = "\x01";
const INDEX_DIGITS = 8;
/** Added to each index, so that all have that many digits. */
const INDEX_BASE = 10 ** (INDEX_DIGITS - 1);
const MERGES_PER_STEP = 256;
const SAMPLED_PAIRS = 64;

/** The first index from `from` on whose item sorts after `pivot`. */
const gallop = <Item>(
  items: readonly Item[],
  from: number,
  pivot: Item,
  compare: Compare<Item>,
): number => {
  let low = from;
  let high = from;
  for (
    let stride = 1;
    high < items.length && compare(items[high] as Item, pivot) <= 0;
    stride *= 2
  ) {
    low = high + 1;
    high += stride;
  }
  if (high > items.length) high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (compare(items[middle] as Item, pivot) <= 0) low = middle + 1;
    else high = middle;
  }
  return low;
};

/**
 * Merges two sorted lists. It skips over stretches by binary search, since each
 * comparison may be a native call: one record joins 50,000 in about 30.
 */
export function* mergeSorted<Item>(
  first: readonly Item[],
  second: readonly Item[],
  compare: Compare<Item>,
): Work<Item[]> {
  // Filled by index, which is quicker than `push` in Hermes.
  const merged: Item[] = [];
  let count = 0;
  let [source, other, from, otherFrom] = [first, second, 0, 0];
  let knownBefore = 0;
  const takeStretches = () => {
    for (let n = 0; n < MERGES_PER_STEP && from < source.length; n++) {
      const pivot = other[otherFrom] as Item;
      const end = gallop(source, from + knownBefore, pivot, compare);
      while (from < end) merged[count++] = source[from++] as Item;
      if (from === source.length) return;
      const drained = source;
      source = other;
      other = drained;
      from = otherFrom;
      otherFrom = end;
      knownBefore = 1;
    }
  };
  while (from < source.length && otherFrom < other.length) {
    takeStretches();
    yield count / (first.length + second.length);
  }
  return merged.concat(source.slice(from), other.slice(otherFrom));
}

function* mergeRuns<Item>(
  runs: Item[][],
  compare: Compare<Item>,
): Work<Item[]> {
  let current = runs;
  while (current.length > 1) {
    const next: Item[][] = [];
    for (const [first = [], second = []] of chunk(current, 2)) {
      next.push(yield* mergeSorted(first, second, compare));
    }
    current = next;
  }
  return current[0] ?? [];
}

/** Sorts with about one comparison an item when the list is nearly in order. */
function* sortNearlySorted<Item>(
  items: readonly Item[],
  compare: Compare<Item>,
): Work<Item[]> {
  const runs: Item[][] = [];
  let run: Item[] = [];
  yield* each(items, (item, index) => {
    if (index === 0 || compare(items[index - 1] as Item, item) > 0) {
      run = [];
      runs.push(run);
    }
    run.push(item);
  });
  return yield* mergeRuns(runs, compare);
}

/** Brings records close to A–Z order without a single collator call. */
function* sortRoughly<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): Work<Item[]> {
  // Piled by their first two letters, so that little is left to sort and merge.
  const piles = new Map<number, string[]>();
  const addToPile = (text: string) => {
    const start = text.charCodeAt(0) * 0x10000 + text.charCodeAt(1);
    if (!piles.get(start)?.push(text)) piles.set(start, [text]);
  };
  for (let from = 0; from < items.length; from += RUN_SIZE) {
    // As texts that end in their index, which `sort` orders without a callback.
    const texts = items
      .slice(from, from + RUN_SIZE)
      .map((item, at) => keyOf(item) + BEFORE_INDEX + (INDEX_BASE + from + at));
    foldAll(texts).forEach(addToPile);
    yield from / items.length;
  }
  const sorted: string[] = [];
  for (const [, pile] of [...piles].sort((a, b) => a[0] - b[0])) {
    const runs = chunk(pile, RUN_SIZE);
    for (const run of runs) {
      run.sort();
      yield sorted.length / items.length;
    }
    const merged = yield* mergeRuns(runs, (a, b) => (a < b ? -1 : 1));
    merged.forEach((text) => sorted.push(text));
  }
  const toItem = (text: string) =>
    items[Number(text.slice(-INDEX_DIGITS)) - INDEX_BASE] as Item;
  return yield* mapEach(sorted, toItem);
}

/** Whether neighbours from all over a list are in order, as a backup's are. */
const looksSorted = <Item>(items: readonly Item[], compare: Compare<Item>) => {
  const stride = Math.max(2, Math.floor(items.length / SAMPLED_PAIRS));
  return range(0, items.length, stride)
    .flatMap((at) => items.slice(at, at + 2))
    .every(
      (item, at, sample) =>
        at === 0 || compare(sample[at - 1] as Item, item) <= 0,
    );
};

/** Puts records into their section's list order. */
export function* sortRecords<Item extends StoredRecord>(
  records: readonly Item[],
  { alphabeticalKeyOf, compare }: RecordRules<Item>,
): Work<Item[]> {
  const roughly =
    alphabeticalKeyOf && !looksSorted(records, compare)
      ? yield* sortRoughly(records, alphabeticalKeyOf)
      : records;
  return yield* sortNearlySorted(roughly, compare);
}
