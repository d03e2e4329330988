// The questions asked before a weight that may be a slip is saved. Each resolves to "go ahead".
import { adultRangeKg } from '@core/breeds/breeds';
import { isGrowing } from '@core/coaching/growth';
import type { WeightEntry } from '@core/model/entry';
import type { Day } from '@core/model/fields';
import type { WeightUnit } from '@core/model/household';
import type { PetFile } from '@core/model/ledger';
import type { PetDetails } from '@core/model/pet';
import { isUnlikelyFor, surprisingJump } from '@core/weights/checks';
import { confirm } from '@/components/ui/Confirm';
import * as format from '@/text/format';
import { t } from '@/text/i18n';

const askIfRight = (kg: number, units: WeightUnit, body: string) =>
  confirm({
    title: t('log.isItRight', { figure: format.weight(kg, units) }),
    body,
    action: t('log.saveAnyway'),
  });

export async function acceptsJump(
  { pet, weights, plans }: PetFile,
  entry: Pick<WeightEntry, 'id' | 'kg' | 'at'>,
  units: WeightUnit,
) {
  const jump = surprisingJump(weights, entry);
  if (!jump) return true;
  const words = {
    name: pet.name,
    percent: format.percent(Math.round(Math.abs(jump.share) * 100)),
    weight: format.weight(jump.fromKg, units),
  };
  const gain = plans.at(-1)?.direction === 'grow' ? 'log.muchGrown' : 'log.muchMore';
  return askIfRight(entry.kg, units, t(jump.share < 0 ? 'log.muchLess' : gain, words));
}

export async function acceptsFirstWeight(
  pet: PetDetails,
  kg: number,
  units: WeightUnit,
  today: Day,
) {
  const range = adultRangeKg(pet);
  if (!range || !isUnlikelyFor(kg, range, isGrowing(pet, today))) return true;
  return askIfRight(kg, units, t('petForm.unlikely', { range: format.weightRange(range, units) }));
}
