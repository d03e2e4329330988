// Weigh-ins made ready for statistics: slips left out, and the scale's noise measured.
import { DAY_MS } from '../days';
import type { WeightEntry } from '../model/entry';
import type { Instant } from '../model/fields';
import { sum } from '../numbers';

type Weight = Pick<WeightEntry, 'at' | 'kg'>;

export interface Reading extends Weight {
  /** Since 1970. */
  week: number;
  /** 100 × log weight, so that a difference is a percentage. */
  level: number;
}

export interface Series {
  readings: Reading[];
  /** Of one reading about the true weight, in percent squared. */
  noiseVariance: number;
}

export const SCALE_STEP_KG = 0.1;
export const HALF_YEAR_DAYS = 183;

/** A scale is taken to be good to 1.3%, as firmly as if eight readings had shown it. */
const USUAL_NOISE = { variance: 1.7, worth: 8 };
/** Food, water and the litter tray move even a perfect scale by half a percent. */
const LEAST_VARIANCE = 0.25;
/** No pet moves further than this between two readings, in percent, unless another bears it out. */
const BELIEVABLE = { atOnce: 8, perWeek: 5, growthPerWeek: 25 };

export const levelOf = (kg: number) => 100 * Math.log(kg);
export const kgOf = (level: number) => Math.exp(level / 100);

// Each alert goes through the same weights again.
const knownReadings = new WeakMap<Weight, Reading>();

export function readingOf(weight: Weight): Reading {
  const known = knownReadings.get(weight);
  if (known) return known;
  const { at, kg } = weight;
  const reading = { at, kg, week: Date.parse(at) / DAY_MS / 7, level: levelOf(kg) };
  knownReadings.set(weight, reading);
  return reading;
}

const apart = (a: Reading, b: Reading) => Math.abs(a.level - b.level);

const isLeap = (from: Reading, to: Reading, times = 1) =>
  apart(from, to) > times * Math.max(BELIEVABLE.atOnce, BELIEVABLE.perWeek * (to.week - from.week));

/** With nothing before it, a first reading is as likely to be the start of a real fall. */
const isFirstASlip = (first: Reading, second: Reading, third: Reading) =>
  isLeap(first, second, spansWeeks(1, first, second) ? 2 : 1) && !isLeap(second, third);

function isSlip(reading: Reading, before?: Reading, next?: Reading, nextButOne?: Reading) {
  if (!before) return next && nextButOne && isFirstASlip(reading, next, nextButOne);
  if (!next) return isLeap(before, reading);
  const isBorneOut = apart(next, reading) < apart(next, before);
  const sticksOut = isLeap(reading, next) && apart(before, next) < apart(before, reading);
  return !isBorneOut && (isLeap(before, reading) || sticksOut);
}

const isGrowth = (from: Reading | undefined, { level, week }: Reading) =>
  from && level > from.level && level - from.level < BELIEVABLE.growthPerWeek * (week - from.week);

function withoutSlips(readings: Reading[], isYoung: boolean) {
  const kept: Reading[] = [];
  readings.forEach((reading, index) => {
    const before = kept.at(-1);
    const isSound =
      (isYoung && isGrowth(before, reading)) ||
      !isSlip(reading, before, readings[index + 1], readings[index + 2]);
    if (isSound) kept.push(reading);
  });
  return kept;
}

/** From how far each reading lies off the line between its neighbours, which no trend affects. */
function noiseVarianceOf(readings: Reading[]) {
  // Nobody puts a pet of under 2 kg on a bathroom scale.
  const stepPct = (100 * SCALE_STEP_KG) / Math.max(2, readings.at(-1)?.kg ?? 0);
  const usual = USUAL_NOISE.variance + stepPct ** 2 / 12;
  const seen = readings.flatMap(({ week, level }, index) => {
    const [before, after] = [readings[index - 1], readings[index + 1]];
    // Weighing twice in a row shows nothing of how a body varies.
    if (!before || !after || Math.min(week - before.week, after.week - week) < 0.05) return [];
    const share = (week - before.week) / (after.week - before.week);
    const off = level - before.level - share * (after.level - before.level);
    return Math.min(off ** 2 / (1 + share ** 2 + (1 - share) ** 2), 16 * usual);
  });
  const pooled = (usual * USUAL_NOISE.worth + sum(seen)) / (USUAL_NOISE.worth + seen.length);
  return Math.max(LEAST_VARIANCE, pooled);
}

export function seriesOf(weights: Weight[], isYoung = false): Series {
  const readings = withoutSlips(weights.map(readingOf), isYoung);
  return { readings, noiseVariance: noiseVarianceOf(readings) };
}

/** Those of the half year up to `to`, and `more` before them, but none from before `from`. */
export function halfYearTo<Item extends Weight>(weights: Item[], to: Instant, from = '', more = 0) {
  const firstFrom = (time: Instant) => weights.findLastIndex(({ at }) => at < time) + 1;
  const earliest = new Date(Date.parse(to) - HALF_YEAR_DAYS * DAY_MS).toISOString();
  return weights
    .slice(Math.max(0, firstFrom(earliest) - more))
    .filter(({ at }) => at >= from && at <= to);
}

/** A weekly weigh-in may come a day early. */
export const spansWeeks = (weeks: number, from: Reading, to: Reading) =>
  to.week - from.week >= weeks - 1 / 7;

/** The fewest of the newest readings that span this long. Null if all of them do not. */
export function lastWeeks(weeks: number, series: Series): Series | null {
  const { readings } = series;
  const newest = readings.at(-1);
  const first = newest ? readings.findLastIndex((from) => spansWeeks(weeks, from, newest)) : -1;
  return first < 0 ? null : { ...series, readings: readings.slice(first) };
}
