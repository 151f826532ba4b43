import countBy from "lodash/countBy";
import maxBy from "lodash/maxBy";

export const NEARLY_ALL = 0.75;

/** The share of items that pass a test, from 0 to 1. */
export const shareOf = <Item>(
  items: readonly Item[],
  passes: (item: Item) => boolean,
): number => items.filter(passes).length / (items.length || 1);

/** The number of cells that rows most often have. */
export const usualLength = (rows: readonly { cells: unknown[] }[]): number => {
  const counts = Object.entries(countBy(rows, ({ cells }) => cells.length));
  return Number(maxBy(counts, ([, times]) => times)?.[0] ?? 0);
};
