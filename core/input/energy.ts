// Reads a food's energy, typed as one figure or pasted as printed, and refuses what cannot be right.
import { energyDoubt, isOddWeight, MOST_MAIN_KCAL_PER_100G } from '../feeding/believable';
import { gramsIn, type Label } from '../feeding/portions';
import { servingUnit, type FoodKind, type ServingUnit } from '../model/food';
import { roundTo } from '../numbers';
import {
  figuresDiffer,
  measureOf,
  readCalorieLine,
  statementOf,
  type Assumed,
  type CalorieLine,
  type EnergyUnit,
  type Statement,
} from './calorieLine';
import { tidyText, type DecimalMark, type Reading } from './number';
import { isMass } from './unitWords';

export const ENERGY_BASES = ['100g', 'kg', 'oz', 'lb', ...servingUnit.options] as const;
export type EnergyBasis = (typeof ENERGY_BASES)[number];

export const MAX_LABEL_CHARACTERS = 1000;

export type EnergyFault =
  | { reason: 'empty' | 'unreadable' | 'unclear' | 'tooLong' | 'notAsFed' }
  /** `likely` holds the same figure in the units that would make sense of it. */
  | { reason: 'tooThin' | 'tooRich'; stated: Statement; likely: Statement[] }
  | { reason: 'disagree' | 'twoSizes'; stated: Statement; other: Statement }
  | { reason: 'oddWeight'; unit: ServingUnit; grams: number; kcal: number };

/** What the form's chips say. A unit in the text itself beats them. */
export interface EnergyChoices {
  kind: FoodKind;
  energyUnit: EnergyUnit;
  basis: EnergyBasis;
}

const KCAL_PER: Record<EnergyUnit, number> = { kcal: 1, kJ: 1 / 4.184, MJ: 1000 / 4.184 };
const STORED_KCAL_STEP = 0.001;

const measureFor = (basis: EnergyBasis) =>
  basis === '100g' ? measureOf(100, 'g') : measureOf(1, basis);

function labelOf({ figure, unit, per }: Statement): Label {
  const kcalIn = (share: number) => roundTo(figure * KCAL_PER[unit] * share, STORED_KCAL_STEP);
  return {
    kcalPer100g: per.grams === null ? null : kcalIn(100 / per.grams),
    serving: isMass(per.unit) ? null : { unit: per.unit, kcal: kcalIn(1 / per.count) },
  };
}

function doubtAbout({ kcalPer100g, serving }: Label, kind: FoodKind) {
  if (kind === 'main' && (kcalPer100g ?? 0) > MOST_MAIN_KCAL_PER_100G) return 'tooRich';
  const byWeight = kcalPer100g === null ? null : energyDoubt(kcalPer100g, '100g', kind);
  return byWeight ?? (serving && energyDoubt(serving.kcal, serving.unit, kind));
}

const OFTEN_MIXED_UP = [
  ['kcal', '100g'],
  ['kJ', '100g'],
  ['kcal', 'kg'],
  ['kJ', 'kg'],
  ['MJ', 'kg'],
  ['kcal', 'oz'],
] as const;

function faultIn(stated: Statement, kind: FoodKind): EnergyFault | null {
  const reason = doubtAbout(labelOf(stated), kind);
  if (!reason) return null;
  const likely = OFTEN_MIXED_UP.map(([unit, per]) => ({ ...stated, unit, per: measureFor(per) }))
    .filter((other) => !doubtAbout(labelOf(other), 'main'))
    .slice(0, 2);
  return { reason, stated, likely };
}

function conflictOf(stated: Statement, other: Statement): EnergyFault | null {
  const [one, two] = [labelOf(stated), labelOf(other)];
  if (figuresDiffer(one.kcalPer100g, two.kcalPer100g)) return { reason: 'disagree', stated, other };
  const isTwoSizes =
    one.serving &&
    one.serving.unit === two.serving?.unit &&
    figuresDiffer(one.serving.kcal, two.serving.kcal);
  return isTwoSizes ? { reason: 'twoSizes', stated, other } : null;
}

/** Refuses a label whose energy by weight and by the serving cannot both be right. */
export function checkedWhole(label: Label, kind: FoodKind): Reading<Label, EnergyFault> {
  const { serving } = label;
  const grams = serving && gramsIn(label, { amount: 1, unit: serving.unit });
  if (!serving || grams === null) return { value: label };
  const isOdd = isOddWeight(grams, serving.unit) || doubtAbout(label, kind);
  return isOdd ? { fault: { reason: 'oddWeight', ...serving, grams } } : { value: label };
}

/** A figure in kcal beats one in joules, and one by weight alone beats one through a can's size. */
function joined({ statements, sizes }: CalorieLine): Label {
  const rank = ({ unit, per }: Statement) => (isMass(per.unit) ? 0 : 2) + (unit === 'kcal' ? 0 : 1);
  const labels = [...statements].sort((a, b) => rank(a) - rank(b)).map(labelOf);
  const label = {
    kcalPer100g: labels.find(({ kcalPer100g }) => kcalPer100g !== null)?.kcalPer100g ?? null,
    serving: labels.find(({ serving }) => serving)?.serving ?? null,
  };
  const [size, ...others] = sizes.filter(({ unit }) => unit === (label.serving?.unit ?? unit));
  if (!size?.grams || isMass(size.unit) || others.length > 0) return label;
  return withServingWeight(label, size.unit, size.grams / size.count);
}

/** Fills in whichever of its two energies a label lacks, from what one serving weighs. */
export function withServingWeight(label: Label, unit: ServingUnit, grams: number): Label {
  const kcal = label.serving?.kcal ?? ((label.kcalPer100g ?? 0) * grams) / 100;
  return {
    kcalPer100g: label.kcalPer100g ?? roundTo((kcal / grams) * 100, STORED_KCAL_STEP),
    serving: { unit, kcal: roundTo(kcal, STORED_KCAL_STEP) },
  };
}

/** Without its water, a wet food has five times the energy that it has in the bowl. */
const NOT_AS_FED = /dry[ -]matter|\b(dmb?|ts|tm)\b|trocken(masse|substanz)|gross energy/;

function lineIn(typed: string, assumed: Assumed): Reading<CalorieLine, EnergyFault> {
  if (typed.length > MAX_LABEL_CHARACTERS) return { fault: { reason: 'tooLong' } };
  const text = tidyText(typed);
  if (!text) return { fault: { reason: 'empty' } };
  if (NOT_AS_FED.test(text)) return { fault: { reason: 'notAsFed' } };
  if (/[a-z]/.test(text) && /\d/.test(text)) {
    const line = readCalorieLine(typed, assumed);
    return line ? { value: line } : { fault: { reason: 'unclear' } };
  }
  const only = statementOf(text, assumed);
  return only ? { value: { statements: [only], sizes: [] } } : { fault: { reason: 'unreadable' } };
}

export function readEnergy(
  typed: string,
  { kind, energyUnit, basis }: EnergyChoices,
  decimalMark: DecimalMark,
): Reading<Label, EnergyFault> {
  const line = lineIn(typed, { unit: energyUnit, per: measureFor(basis), decimalMark });
  if (line.fault) return line;
  const { statements } = line.value;
  const fault = [
    ...statements.map((stated) => faultIn(stated, kind)),
    ...statements.flatMap((stated) => statements.map((other) => conflictOf(stated, other))),
  ].find(Boolean);
  return fault ? { fault } : checkedWhole(joined(line.value), kind);
}
