// Short phrases for a food and its label.
import { gramsIn, type Label } from '@core/feeding/portions';
import type { Measure, Statement } from '@core/input/calorieLine';
import { MAX_LABEL_CHARACTERS } from '@core/input/energy';
import type { SizeFault } from '@core/input/servingSize';
import { isMass } from '@core/input/unitWords';
import type { FoodDetails } from '@core/model/food';
import { roundTo } from '@core/numbers';
import { joined } from './describe';
import * as format from './format';
import { t } from './i18n';

/** Whole, but for a figure as small as a treat's. */
const rounded = (figure: number) => roundTo(figure, figure < 20 ? 0.1 : 1);

export const describeGrams = (grams: number) =>
  format.portion({ amount: rounded(grams), unit: 'g' });

export function describeEnergy(food: Label & Pick<FoodDetails, 'energyIsEstimate'>) {
  const { kcalPer100g, serving, energyIsEstimate } = food;
  const per = (kcal: number, basis: string) =>
    t('food.energyPer', { energy: format.kcal(rounded(kcal)), basis });
  return joined(
    serving && per(serving.kcal, t(`units.${serving.unit}`)),
    kcalPer100g !== null && per(kcalPer100g, t('units.100g')),
    energyIsEstimate && t('food.estimated'),
  );
}

export function describeServingWeight(label: Label) {
  const unit = label.serving?.unit;
  const grams = unit && gramsIn(label, { amount: 1, unit });
  return grams ? t('food.weighs', { unit: t(`units.${unit}`), grams: describeGrams(grams) }) : null;
}

function describeMeasure({ count, unit, grams }: Measure) {
  const name =
    count === 1
      ? t(`units.${unit}`)
      : t('units.figure', { figure: format.number(count), unit: t(`units.many.${unit}`) });
  return grams && !isMass(unit)
    ? t('food.sized', { size: describeGrams(grams), unit: name })
    : name;
}

const describeUnits = ({ unit, per }: Statement) =>
  t('food.energyPer', { energy: t(`units.${unit}`), basis: describeMeasure(per) });

const describeStatement = (stated: Statement) =>
  t('units.figure', { figure: format.number(stated.figure), unit: describeUnits(stated) });

export function describeLabelFault(fault: SizeFault): string {
  switch (fault.reason) {
    case 'tooThin':
    case 'tooRich': {
      const [first, second] = fault.likely.map(describeUnits);
      return [
        t(`fields.energy.${fault.reason}`, { stated: describeStatement(fault.stated) }),
        t('fields.energy.likely', { count: fault.likely.length, first, second }),
      ].join(' ');
    }
    case 'disagree':
    case 'twoSizes':
      return t(`fields.energy.${fault.reason}`, {
        stated: describeStatement(fault.stated),
        other: describeStatement(fault.other),
      });
    case 'oddWeight':
      return t('fields.energy.oddWeight', {
        unit: t(`units.${fault.unit}`),
        grams: describeGrams(fault.grams),
        kcal: format.kcal(rounded(fault.kcal)),
      });
    default:
      return t(`fields.energy.${fault.reason}`, { max: format.number(MAX_LABEL_CHARACTERS) });
  }
}
