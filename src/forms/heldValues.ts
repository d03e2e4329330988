// Between a person's two weights, with the pet and without, and the pet's.
import { heldWeight, readPersonWeight } from '@core/input/weight';
import type { WeightUnit } from '@core/model/household';
import { WEIGHT_KG } from '@core/model/limits';
import * as format from '@/text/format';
import { t } from '@/text/i18n';
import type { Take } from './useTextForm';

type Values = Record<'together' | 'alone', string>;

export function readHeld(values: Values, unit: WeightUnit, take: Take<Values>) {
  const [togetherKg, aloneKg] = (['together', 'alone'] as const).map((name) => {
    const reading = readPersonWeight(values[name], unit);
    if (!reading.fault) return reading.value;
    const isOunces = reading.fault.reason === 'badOunces';
    return take<number>(name, {
      fault: t(isOunces ? 'fields.weight.badOunces' : 'weighing.notAPerson'),
    });
  });
  if (!togetherKg || !aloneKg) return undefined;
  const held = heldWeight(togetherKg, aloneKg);
  const range = format.weightRange(WEIGHT_KG, unit);
  return take('alone', held.fault ? { fault: t(`weighing.${held.fault}`, { range }) } : held);
}
