// Ways through a long file: in steps that a screen can draw between, and by sample.

/** Yields the share of it that is done. */
export type Work<Result> = Generator<number, Result, void>;

const STEP_ITEMS = 250;
const SAMPLE_ITEMS = 40;

export function* eachOf<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Work<void> {
  for (let start = 0; start < items.length; start += STEP_ITEMS) {
    yield start / items.length;
    items.slice(start, start + STEP_ITEMS).forEach((item, index) => visit(item, start + index));
  }
}

/** Does `work` as the stretch of a larger one that lies between two shares of it. */
export function* between<Result>(from: number, to: number, work: Work<Result>): Work<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}

/** About `count` items, evenly spread, with the first and the last. */
export function sampleOf<Item>(items: readonly Item[], count: number) {
  const stride = Math.ceil(items.length / count);
  return items.filter((_, index) => index % stride === 0 || index === items.length - 1);
}

export const holdsForMost = <Item>(items: readonly Item[], test: (item: Item) => unknown) => {
  const sample = sampleOf(items, SAMPLE_ITEMS);
  return sample.filter(test).length > sample.length / 2;
};
