// The weight chart's geometry, in points from its top left corner. It knows nothing of drawing.
import { DAY_MS, daysBetween } from '../days';
import type { WeightEntry } from '../model/entry';
import type { Instant } from '../model/fields';
import type { WeightUnit } from '../model/household';
import { clamp, type Bounds } from '../model/limits';
import { ceilTo, floorTo, roundTo } from '../numbers';
import { fromKg } from '../units';
import { trendKgAt } from './trend';

/** What is expected rather than measured. The chart runs on to `until` to show it. */
export interface Modelled {
  until: Instant;
  likely?: { at: Instant; kg: number }[];
  /** When the plan meant to reach its goal. */
  plannedAt?: Instant;
  /** A youngster's typical range, and its age in months, which then marks the axis. */
  growth?: { typicalKgAt(at: Instant): Bounds; ages: { at: Instant; months: number }[] };
}

export interface ChartInput {
  /** All of the pet's weights: those before `first` still feed the trend. */
  weights: WeightEntry[];
  first: number;
  firstAdult?: number;
  goalKg: number | null;
  bandKg: Bounds | null;
  modelled?: Modelled | null;
  unit: WeightUnit;
  plot: { left: number; right: number; top: number; bottom: number };
}

export interface ChartPoint {
  weight: WeightEntry;
  x: number;
  y: number;
  trendY: number;
}

interface Place {
  x: number;
  y: number;
}

export interface ChartGeometry {
  plot: ChartInput['plot'];
  points: ChartPoint[];
  goalY: number | null;
  band: { top: number; bottom: number } | null;
  likely: Place[];
  plannedX: number | null;
  /** The outline of the typical range. */
  corridor: Place[];
  ageTicks: { months: number; x: number }[];
  /** Values are in the chart's unit. */
  yTicks: { value: number; y: number }[];
  from: Instant;
  to: Instant;
}

/** The axis covers at least this share of the weight, so that a scale's noise looks small. */
const LEAST_SPAN = 0.1;

/** The least room between two lines of the grid. */
const TICK_POINTS = 30;

/** The least room between two ages under the plot. */
const AGE_POINTS = 60;
const CORRIDOR_STEPS = 24;

function evenly(from: Instant, to: Instant, gaps: number): Instant[] {
  const gapMs = (Date.parse(to) - Date.parse(from)) / gaps;
  return Array.from({ length: gaps + 1 }, (_, index) =>
    new Date(Date.parse(from) + Math.round(index * gapMs)).toISOString(),
  );
}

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
  const { weights, first, firstAdult, goalKg, bandKg, modelled, unit, plot } = input;
  const shown = weights
    .slice(first)
    .map((weight, index) => ({ weight, trendKg: trendKgAt(weights, first + index, firstAdult) }));
  const [from, to] = [shown[0]?.weight.at, modelled?.until ?? shown.at(-1)?.weight.at];
  if (!from || !to || shown.length < 2) return null;

  const isShown = ({ at }: { at: Instant }) => at >= from && at <= to;
  const { growth, plannedAt } = modelled ?? {};
  const likely = modelled?.likely?.filter(isShown) ?? [];
  const typical = growth
    ? evenly(from, to, CORRIDOR_STEPS).map((at) => ({ at, ...growth.typicalKgAt(at) }))
    : [];
  const corridor = [
    ...typical.map(({ at, max }) => ({ at, kg: max })),
    ...typical.map(({ at, min }) => ({ at, kg: min })).reverse(),
  ];
  const kgs = shown
    .flatMap(({ weight, trendKg }) => [weight.kg, trendKg])
    .concat(
      goalKg ?? [],
      [...likely, ...corridor].map(({ kg }) => kg),
    );
  const axis = axisAround(
    kgs.map((kg) => fromKg(kg, unit)),
    (plot.bottom - plot.top) / TICK_POINTS,
  );
  const yOfValue = (value: number) =>
    plot.bottom - ((value - axis.min) / (axis.max - axis.min)) * (plot.bottom - plot.top);
  const yOf = (kg: number) => yOfValue(clamp(fromKg(kg, unit), axis));
  const fromMs = Date.parse(from);
  const pointsPerMs = (plot.right - plot.left) / Math.max(1, Date.parse(to) - fromMs);
  const xOf = (at: Instant) => plot.left + (Date.parse(at) - fromMs) * pointsPerMs;
  const placeOf = ({ at, kg }: { at: Instant; kg: number }) => ({ x: xOf(at), y: yOf(kg) });
  const ageStep = [1, 2, 3].find((step) => step * 30 * DAY_MS * pointsPerMs >= AGE_POINTS) ?? 6;
  const band = bandKg && { top: yOf(bandKg.max), bottom: yOf(bandKg.min) };

  return {
    plot,
    points: shown.map(({ weight, trendKg }) => ({
      weight,
      x: xOf(weight.at),
      y: yOf(weight.kg),
      trendY: yOf(trendKg),
    })),
    goalY: goalKg === null ? null : yOf(goalKg),
    band: band && band.bottom > band.top ? band : null,
    likely: likely.map(placeOf),
    plannedX: plannedAt && isShown({ at: plannedAt }) ? xOf(plannedAt) : null,
    corridor: corridor.map(placeOf),
    ageTicks: (growth?.ages ?? [])
      .filter((age) => isShown(age) && age.months % ageStep === 0)
      .map(({ at, months }) => ({ months, x: xOf(at) })),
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

/** The chart's first and last times, and evenly between them as many as there is room for. */
export function timeTicks({ plot, from, to }: ChartGeometry): { at: Instant; x: number }[] {
  const width = plot.right - plot.left;
  const gaps = Math.max(1, Math.floor(Math.min(width / DATE_POINTS, daysBetween(from, to))));
  return evenly(from, to, gaps).map((at, index) => ({ at, x: plot.left + (index * width) / gaps }));
}

const coordinates = (x: number, y: number) => `${x.toFixed(1)} ${y.toFixed(1)}`;

export const linePath = (places: Place[]) =>
  `M${places.map(({ x, y }) => coordinates(x, y)).join('L')}`;

export const trendPath = (points: ChartPoint[]) =>
  linePath(points.map(({ x, trendY }) => ({ x, y: trendY })));

/** Every reading in one path, to be stroked with round caps: thousands cost no more than one. */
export const dotsPath = (points: ChartPoint[]) =>
  points.map(({ x, y }) => `M${coordinates(x, y)}h0.01`).join('');

export const nearestPoint = (points: ChartPoint[], x: number) =>
  points.reduce((best, point) => (Math.abs(point.x - x) <= Math.abs(best.x - x) ? point : best));
