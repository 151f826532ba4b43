/**
 * Long work that pauses after each small step and reports how far its current
 * loop is (0 to 1). The same code can run straight through, or between frames.
 */
export type Work<Result> = Generator<number, Result, void>;

const STEP_SIZE = 256;

/** Runs work to its end without pausing. */
export const finish = <Result>(work: Work<Result>): Result => {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
};

// Hermes runs a loop in a plain function much faster than one in a generator.
const visitRange = <Item>(
  items: readonly Item[],
  from: number,
  visit: (item: Item, index: number) => void,
) => {
  const to = Math.min(from + STEP_SIZE, items.length);
  for (let index = from; index < to; index++) {
    visit(items[index] as Item, index);
  }
};

/** `forEach`, in steps. */
export function* each<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Work<void> {
  for (let from = 0; from < items.length; from += STEP_SIZE) {
    visitRange(items, from, visit);
    yield from / items.length;
  }
}

/** `map`, in steps. */
export function* mapEach<Item, Result>(
  items: readonly Item[],
  convert: (item: Item, index: number) => Result,
): Work<Result[]> {
  const results = new Array<Result>(items.length);
  yield* each(items, (item, index) => (results[index] = convert(item, index)));
  return results;
}

/** `filter`, in steps. */
export function* filterEach<Item>(
  items: readonly Item[],
  isKept: (item: Item) => boolean,
): Work<Item[]> {
  const kept: Item[] = [];
  yield* each(items, (item) => isKept(item) && kept.push(item));
  return kept;
}

/**
 * Turns the reports of a job's loops into one bar that only grows: each loop
 * fills half of what is left of it.
 */
export const createProgressMeter = (show: (fraction: number) => void) => {
  let start = 0;
  let last = 0;
  const filled = () => start + ((1 - start) * last) / 2;
  return (fraction: number): void => {
    if (fraction < last) start = filled();
    last = fraction;
    show(filled());
  };
};
