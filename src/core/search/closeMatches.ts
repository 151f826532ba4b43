import { findLoosely, type Fit, toTerms } from "@/core/search/looseTerms";
import type { Block, SearchIndex } from "@/core/search/searchIndex";
import { findMisspelt, type Misspelling } from "@/core/search/typos";
import type { Work } from "@/utils/functions/work";

const MOST_MATCHES = 20;

// Each way to miss has a cost, and the cheapest match is listed first.
const TYPO_COST = 10;
const PART_OF_KEY_COST = 6;
const FIT_COSTS: Record<Fit, number> = {
  wholeKey: 0,
  wholeWords: 5,
  wordStarts: 14,
  insideWords: 24,
};

/** People sooner leave a letter out than add one, and seldom miss the first. */
const costOf = (
  { word, typos, isWholeKey }: Misspelling<unknown>,
  needle: string,
) =>
  typos * TYPO_COST +
  (isWholeKey ? 0 : PART_OF_KEY_COST) +
  Number([...needle].some((letter) => !word.includes(letter))) +
  Number(word[0] !== needle[0]);

/**
 * The records that a needle which finds nothing may have been meant for, best
 * first. The index must be of a ranked section.
 */
export function* findCloseMatches<Item>(
  index: SearchIndex<Item>,
  needle: string,
): Work<Item[]> {
  const terms = toTerms(needle);
  const byCost: Set<Item>[] = [];
  const offer = (item: Item, cost: number) => {
    const equals = (byCost[cost] ??= new Set());
    if (equals.size < MOST_MATCHES) equals.add(item);
  };
  const visit = (block: Block<Item>) => {
    findLoosely(block, terms).forEach(({ item, fit }) =>
      offer(item, FIT_COSTS[fit]),
    );
    findMisspelt(block, needle).forEach((found) =>
      offer(found.item, costOf(found, needle)),
    );
  };
  for (const [at, block] of index.entries()) {
    visit(block);
    yield at / index.length;
  }
  const ranked = new Set(byCost.flatMap((equals) => [...equals]));
  return [...ranked].slice(0, MOST_MATCHES);
}
