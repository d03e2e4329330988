// Rounding and sums.

/** Takes off what binary fractions add, so that 1.005 × 100 rounds as 100.5 does. */
const tidy = (value: number) => Number(value.toPrecision(12));

const toStep = (rounder: (steps: number) => number) => (value: number, step: number) =>
  tidy(rounder(tidy(value / step)) * step);

export const roundTo = toStep(Math.round);
export const floorTo = toStep(Math.floor);
export const ceilTo = toStep(Math.ceil);

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);
export const mean = (values: readonly number[]) => sum(values) / values.length;

export function median(values: readonly number[]) {
  const sorted = [...values].sort((a, b) => a - b);
  return mean(sorted.slice(Math.ceil(values.length / 2) - 1, Math.floor(values.length / 2) + 1));
}
