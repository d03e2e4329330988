// Splits a day's amount of one food into meals that a person can measure out.
import type { Portion, PortionUnit, ServingUnit } from '../model/food';
import { ceilTo, roundTo, sum } from '../numbers';

/** Rounding to a servable amount may move a day's food by no more than this share. */
export const ROUNDING_TOLERANCE = 0.05;
/** What binary fractions may add to a sum of thirds. */
const HAIR = 1e-9;
const HUNDREDTHS = 100;

/** `total` in whole `parts` of a unit, shared by `weights`, with odd parts in the earlier meals. */
function dealOut(total: number, parts: number, weights: number[]) {
  const count = roundTo(total * parts, 1);
  const dealtBefore = (meal: number) =>
    count && ceilTo((count * sum(weights.slice(0, meal))) / sum(weights), 1);
  return weights.map((_, meal) => (dealtBefore(meal + 1) - dealtBefore(meal)) / parts);
}

/** The parts that a unit is cut into with ease, and those that take some care. */
const PARTS: Record<PortionUnit, { easy: number[]; fine: number[] }> = {
  g: { easy: [1], fine: [2, 10] },
  cup: { easy: [4, 3, 8], fine: [16, 32] },
  can: { easy: [4, 3], fine: [8, 6, 12] },
  pouch: { easy: [4, 3], fine: [8, 6, 12] },
  piece: { easy: [1, 2], fine: [4, 3, 8] },
};

/** An amount that the owner has set is never rounded, but 0.33 is taken for the third it means. */
export function splitFixed({ amount, unit }: Portion, meals: number, maySkipMeals: boolean) {
  const countIn = (parts: number) => Math.round(amount * parts);
  const fits = (parts: number) =>
    Math.abs(countIn(parts) / parts - amount) < 0.007 &&
    countIn(parts) >= (maySkipMeals ? 1 : meals);
  const bestOf = (choices: number[]) =>
    choices.find((parts) => fits(parts) && countIn(parts) % meals === 0) ?? choices.find(fits);
  const parts = bestOf(PARTS[unit].easy) ?? bestOf(PARTS[unit].fine) ?? HUNDREDTHS;
  return dealOut(amount, parts, Array<number>(meals).fill(1));
}

/** The marks that one day's meals may use: `[2, 3]` is halves and thirds. */
type Marks = number[];

const BY_EYE: Marks[][] = [[[4], [3]], [[2, 3]], [[3, 4]], [[8], [6]], [[6, 8]]];

/** From the easiest to measure to the hardest. Those in one group are as easy as each other. */
const MARKS: Record<ServingUnit, Marks[][]> = {
  cup: [[[4], [3]], [[8]], [[16]], [[32]], [[64]]],
  can: BY_EYE,
  pouch: BY_EYE,
  piece: [[[1]], [[2]], ...BY_EYE],
};

/** The two marks on either side of `amount`, the largest first. */
function marksAround(amount: number, marks: Marks) {
  const near = marks.flatMap((parts) =>
    [2, 1, 0, -1].map((offset) => (Math.floor(amount * parts) + offset) / parts),
  );
  const sorted = [...new Set(near)].filter((mark) => mark >= 0).sort((a, b) => b - a);
  const firstBelow = sorted.findIndex((mark) => mark <= amount + HAIR);
  return sorted.slice(Math.max(0, firstBelow - 2), firstBelow + 2);
}

const combinations = (choices: number[][]) =>
  choices.reduce<number[][]>(
    (heads, options) => heads.flatMap((head) => options.map((option) => [...head, option])),
    [[]],
  );

/** Meals near those `wanted`, on the easiest marks that keep their sum within `slack` of its. */
export function splitNear(wanted: number[], unit: PortionUnit, slack: number): number[] {
  const total = sum(wanted);
  const isNearEnough = (amount: number) => Math.abs(amount - total) <= slack + HAIR;
  if (unit === 'g') {
    const parts = [1, 2].find((each) => isNearEnough(roundTo(total, 1 / each))) ?? 10;
    return dealOut(total, parts, wanted);
  }

  const choicesOn = (marks: Marks) =>
    wanted.map((amount) =>
      marksAround(amount, marks).filter(
        (mark) => Math.abs(mark - amount) <= Math.max(amount / 2, slack),
      ),
    );
  const misfit = (meals: number[]) =>
    roundTo(sum(meals.map((amount, meal) => (amount - (wanted[meal] ?? 0)) ** 2)), HAIR);
  for (const group of MARKS[unit]) {
    const [best] = group
      .flatMap((marks) => combinations(choicesOn(marks)))
      .filter((meals) => isNearEnough(sum(meals)))
      .map((meals) => ({ meals, misfit: misfit(meals) }))
      .sort((a, b) => a.misfit - b.misfit);
    if (best) return best.meals;
  }
  return dealOut(total, HUNDREDTHS, wanted);
}
