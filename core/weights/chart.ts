// The weight chart's geometry, in points from its top left corner. It knows nothing of drawing.
import { addMonths, dayBounds, daysBetween } from '../days';
import type { WeightEntry } from '../model/entry';
import type { Day, Instant } from '../model/fields';
import type { WeightUnit } from '../model/household';
import { clamp, type Bounds } from '../model/limits';
import { ceilTo, floorTo, roundTo } from '../numbers';
import { fromKg } from '../units';
import { trendKgAt } from './trend';

export const CHART_RANGES = ['1M', '3M', '1Y', 'all'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const CHART_MONTHS = { '1M': 1, '3M': 3, '1Y': 12, all: null };

/** The index of the oldest weight in the range, or past the end if it has none. */
export function firstInRange(
  weights: WeightEntry[],
  range: ChartRange,
  today: Day,
  timeZone: string,
) {
  const months = CHART_MONTHS[range];
  if (months === null) return 0;
  const { start } = dayBounds(addMonths(today, -months), timeZone);
  return weights.findLastIndex(({ at }) => at < start) + 1;
}

/** Three months, or as much more as it takes to hold a trend. */
export const openingRange = (weights: WeightEntry[], today: Day, timeZone: string): ChartRange =>
  CHART_RANGES.slice(1).find(
    (range) => weights.length - firstInRange(weights, range, today, timeZone) >= 2,
  ) ?? '3M';

export interface ChartInput {
  /** All of the pet's weights: those before `first` still feed the trend. */
  weights: WeightEntry[];
  first: number;
  goalKg: number | null;
  bandKg: Bounds | null;
  unit: WeightUnit;
  plot: { left: number; right: number; top: number; bottom: number };
}

export interface ChartPoint {
  weight: WeightEntry;
  x: number;
  y: number;
  trendY: number;
}

export interface ChartGeometry {
  plot: ChartInput['plot'];
  points: ChartPoint[];
  goalY: number | null;
  band: { top: number; bottom: number } | null;
  /** Values are in the chart's unit. */
  yTicks: { value: number; y: number }[];
  from: Instant;
  to: Instant;
}

/** The axis covers at least this share of the weight, so that a scale's noise looks small. */
const LEAST_SPAN = 0.1;

/** The least room between two lines of the grid. */
const TICK_POINTS = 30;

function axisAround(values: number[], steps: number) {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  const margin = Math.max(high * LEAST_SPAN - (high - low), (high - low) * 0.1) / 2;
  const rough = (high - low + 2 * margin) / steps;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * ([1, 2, 5].find((multiple) => multiple * magnitude >= rough) ?? 10);
  return { min: Math.max(0, floorTo(low - margin, step)), max: ceilTo(high + margin, step), step };
}

/** Null with fewer than two readings in the range. */
export function chartGeometry(input: ChartInput): ChartGeometry | null {
  const { weights, first, goalKg, bandKg, unit, plot } = input;
  const shown = weights
    .slice(first)
    .map((weight, index) => ({ weight, trendKg: trendKgAt(weights, first + index) }));
  const [from, to] = [shown[0]?.weight.at, shown.at(-1)?.weight.at];
  if (!from || !to || shown.length < 2) return null;

  const kgs = shown.flatMap(({ weight, trendKg }) => [weight.kg, trendKg]).concat(goalKg ?? []);
  const axis = axisAround(
    kgs.map((kg) => fromKg(kg, unit)),
    (plot.bottom - plot.top) / TICK_POINTS,
  );
  const yOfValue = (value: number) =>
    plot.bottom - ((value - axis.min) / (axis.max - axis.min)) * (plot.bottom - plot.top);
  const yOf = (kg: number) => yOfValue(clamp(fromKg(kg, unit), axis));
  const fromMs = Date.parse(from);
  const pointsPerMs = (plot.right - plot.left) / Math.max(1, Date.parse(to) - fromMs);
  const band = bandKg && { top: yOf(bandKg.max), bottom: yOf(bandKg.min) };

  return {
    plot,
    points: shown.map(({ weight, trendKg }) => ({
      weight,
      x: plot.left + (Date.parse(weight.at) - fromMs) * pointsPerMs,
      y: yOf(weight.kg),
      trendY: yOf(trendKg),
    })),
    goalY: goalKg === null ? null : yOf(goalKg),
    band: band && band.bottom > band.top ? band : null,
    yTicks: Array.from({ length: Math.round((axis.max - axis.min) / axis.step) + 1 }, (_, at) => {
      const value = roundTo(axis.min + at * axis.step, axis.step);
      return { value, y: yOfValue(value) };
    }),
    from,
    to,
  };
}

/** The least room between two dates under the plot. */
const DATE_POINTS = 156;

/** The first and last reading's times, and evenly between them as many as there is room for. */
export function timeTicks({ plot, from, to }: ChartGeometry): { at: Instant; x: number }[] {
  const width = plot.right - plot.left;
  const gaps = Math.max(1, Math.floor(Math.min(width / DATE_POINTS, daysBetween(from, to))));
  const gapMs = (Date.parse(to) - Date.parse(from)) / gaps;
  return Array.from({ length: gaps + 1 }, (_, index) => ({
    at: new Date(Date.parse(from) + Math.round(index * gapMs)).toISOString(),
    x: plot.left + (index * width) / gaps,
  }));
}

const coordinates = (x: number, y: number) => `${x.toFixed(1)} ${y.toFixed(1)}`;

export const trendPath = (points: ChartPoint[]) =>
  `M${points.map(({ x, trendY }) => coordinates(x, trendY)).join('L')}`;

/** Every reading in one path, to be stroked with round caps: thousands cost no more than one. */
export const dotsPath = (points: ChartPoint[]) =>
  points.map(({ x, y }) => `M${coordinates(x, y)}h0.01`).join('');

export const nearestPoint = (points: ChartPoint[], x: number) =>
  points.reduce((best, point) => (Math.abs(point.x - x) <= Math.abs(best.x - x) ? point : best));
