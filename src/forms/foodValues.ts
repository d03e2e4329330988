// Between a food and what its form holds.
import { gramsIn } from '@core/feeding/portions';
import type { Energy, EnergyBasis } from '@core/input/energy';
import type { Food, FoodKind } from '@core/model/food';
import { MAX_CHARACTERS } from '@core/model/limits';
import { roundTo } from '@core/numbers';
import * as format from '@/text/format';
import { t } from '@/text/i18n';
import { amountIn, energyIn, textIn } from './readers';
import type { Take } from './useTextForm';

export interface FoodValues {
  kind: FoodKind;
  name: string;
  kcal: string;
  basis: EnergyBasis;
  servingGrams: string;
  onMenu: boolean;
}

export const isByServing = (basis: EnergyBasis) => basis !== '100g' && basis !== 'kg';

export const usualBasis = (kind: FoodKind): EnergyBasis => (kind === 'main' ? '100g' : 'piece');

export function foodValues(food: Food | undefined, kind: FoodKind): FoodValues {
  if (!food)
    return { kind, name: '', kcal: '', basis: usualBasis(kind), servingGrams: '', onMenu: true };
  const grams = food.serving && gramsIn(food, { amount: 1, unit: food.serving.unit });
  return {
    kind: food.kind,
    name: food.name,
    kcal: format.typed(food.serving?.kcal ?? food.kcalPer100g ?? 0),
    basis: food.serving?.unit ?? '100g',
    servingGrams: grams ? format.typed(roundTo(grams, 0.1)) : '',
    onMenu: food.onMenu,
  };
}

export function readLabel(values: FoodValues, take: Take<FoodValues>): Energy | undefined {
  const { kind, basis } = values;
  const isWeighed = isByServing(basis) && values.servingGrams.trim() !== '';
  const servingGrams = isWeighed ? take('servingGrams', amountIn(values.servingGrams, 'g')) : null;
  return take('kcal', energyIn(values.kcal, { kind, basis, servingGrams: servingGrams ?? null }));
}

export function readFood(values: FoodValues, take: Take<FoodValues>) {
  const name = take('name', textIn(values.name, MAX_CHARACTERS.foodName, t('food.noName')));
  const energy = readLabel(values, take);
  return name && energy ? { name, kind: values.kind, onMenu: values.onMenu, ...energy } : undefined;
}
