// Between a food's energy and the fields that it is typed into.
import { dequal } from 'dequal/lite';
import { estimateKcalPer100g, type Analysis } from '@core/feeding/estimate';
import { gramsIn, type Label } from '@core/feeding/portions';
import type { EnergyUnit } from '@core/input/calorieLine';
import { readEnergy, type EnergyBasis } from '@core/input/energy';
import type { Reading } from '@core/input/number';
import { readPercent } from '@core/input/percent';
import {
  isCupVolume,
  readServingSize,
  type SizeFault,
  type SizeUnit,
} from '@core/input/servingSize';
import type { FoodDetails, FoodKind, PortionUnit, ServingUnit } from '@core/model/food';
import type { Species } from '@core/model/pet';
import { roundTo } from '@core/numbers';
import { locale } from '@/services/locale';
import { describeLabelFault } from '@/text/describeFood';
import * as format from '@/text/format';
import { t } from '@/text/i18n';
import { required, type Worded } from './readers';
import { peek, type Take } from './useTextForm';

export interface LabelValues extends Record<keyof Analysis, string> {
  kind: FoodKind;
  isFromAnalysis: boolean;
  energy: string;
  energyUnit: EnergyUnit;
  basis: EnergyBasis;
  serveIn: PortionUnit | null;
  /** What `size` is the size of, where the energy itself names no serving. */
  sizeOf: ServingUnit | null;
  size: string;
  sizeUnit: SizeUnit;
}

export type Energy = Label & Pick<FoodDetails, 'energyIsEstimate'>;

export const usualBasis = (kind: FoodKind): EnergyBasis => (kind === 'main' ? '100g' : 'piece');

export const blankLabel = (kind: FoodKind): LabelValues => ({
  kind,
  isFromAnalysis: false,
  energy: '',
  energyUnit: 'kcal',
  basis: usualBasis(kind),
  serveIn: null,
  sizeOf: null,
  size: '',
  sizeUnit: 'g',
  protein: '',
  fat: '',
  fibre: '',
  ash: '',
  moisture: '',
});

const tenths = (figure: number) => roundTo(figure, 0.1);
const looksTyped = (figure?: number | null) => Number.isInteger(roundTo((figure ?? 0) * 10, 0.01));

/** A food opens on the figure that its label most likely gave, so that a new size keeps that one. */
function isByWeight(food: FoodDetails, grams: number) {
  const { kind, kcalPer100g, serving, serveIn, energyIsEstimate } = food;
  if (energyIsEstimate || !looksTyped(serving?.kcal)) return true;
  if (kind !== 'main' || !looksTyped(kcalPer100g)) return false;
  const isWeighedCup =
    serving?.unit === 'cup' && looksTyped(grams) && !isCupVolume(grams, 'g') && serveIn === null;
  return !isWeighedCup;
}

export function labelValues(food: FoodDetails): LabelValues {
  const { kind, kcalPer100g, serving } = food;
  const grams = serving && gramsIn(food, { amount: 1, unit: serving.unit });
  const shown = grams && isByWeight(food, grams) ? null : serving;
  // A cup of stew can truly weigh what the size field would refuse as a volume.
  const isStew = !shown && serving?.unit === 'cup' && isCupVolume(tenths(grams ?? 0), 'g');
  return {
    ...blankLabel(kind),
    energy: format.typed(roundTo(shown?.kcal ?? kcalPer100g ?? 0, 0.01)),
    basis: shown?.unit ?? '100g',
    serveIn: food.fixedPerDay?.unit ?? food.serveIn,
    sizeOf: serving?.unit ?? null,
    size: grams && tenths(grams) ? format.typed(tenths(grams)) : '',
    ...(isStew && { size: format.typed(serving.kcal), sizeUnit: 'kcal' }),
  };
}

const worded = (reading: Reading<Label, SizeFault>): Worded<Label> =>
  reading.fault ? { fault: describeLabelFault(reading.fault) } : reading;

function readEstimate(values: LabelValues, species: Species, take: Take<LabelValues>) {
  const share = (name: keyof Analysis) =>
    take(name, required(readPercent(values[name]), t('fields.analysis.percent')));
  const [protein, fat, fibre] = [share('protein'), share('fat'), share('fibre')];
  const [ash, moisture] = [values.ash.trim() ? share('ash') : null, share('moisture')];
  if (protein === undefined || fat === undefined || fibre === undefined) return undefined;
  if (ash === undefined || moisture === undefined) return undefined;

  const analysis = { protein, fat, fibre, ash, moisture };
  const estimate = estimateKcalPer100g(analysis, species, values.kind);
  if (!estimate.fault) return { kcalPer100g: estimate.value, serving: null };
  const { reason, totalPct } = estimate.fault;
  take('moisture', { fault: t(`fields.analysis.${reason}`, { total: format.percent(totalPct) }) });
  return undefined;
}

/** What the energy field or the analysis gives, before any size of a serving. */
export const readPrinted = (
  values: LabelValues,
  species: Species,
  take: Take<LabelValues>,
): Label | undefined =>
  values.isFromAnalysis
    ? readEstimate(values, species, take)
    : take('energy', worded(readEnergy(values.energy, values, locale.decimalMark)));

/** The size that would complete the label, if any would. */
export function sizeAsked({ kcalPer100g, serving }: Label, { serveIn, sizeOf }: LabelValues) {
  if (serving) return kcalPer100g === null ? { of: serving.unit, isNeeded: false } : null;
  return sizeOf && { of: sizeOf, isNeeded: serveIn === sizeOf };
}

function readTyped(values: LabelValues, species: Species, take: Take<LabelValues>) {
  const label = readPrinted(values, species, take);
  const asked = label && sizeAsked(label, values);
  if (!asked || (!asked.isNeeded && !values.size.trim())) return label;
  const choices = { kind: values.kind, label, of: asked.of, unit: values.sizeUnit };
  return take('size', worded(readServingSize(values.size, choices, locale.decimalMark)));
}

/** Figures left as `source` showed them stay exactly its own, though they were shown rounded. */
export function readLabel(
  values: LabelValues,
  { species, source }: { species: Species; source: FoodDetails | undefined },
  take: Take<LabelValues>,
): Energy | undefined {
  const label = readTyped(values, species, take);
  if (!label) return undefined;
  if (!source) return { ...label, energyIsEstimate: values.isFromAnalysis };

  const isAsShown = (read: typeof readPrinted) =>
    dequal(read(values, species, peek), read(labelValues(source), species, peek));
  const { kcalPer100g, serving } = isAsShown(readTyped) ? source : label;
  const isOldEstimate = source.energyIsEstimate && isAsShown(readPrinted);
  return { kcalPer100g, serving, energyIsEstimate: values.isFromAnalysis || isOldEstimate };
}
