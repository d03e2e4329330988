// One meal logged twice, as can happen when someone was offline. Both are kept until one is removed.
import { useTranslation } from 'react-i18next';
import type { DayTotals } from '@core/feeding/dayTotals';
import { doubledMeal, type Sitting } from '@core/feeding/sittings';
import type { Pet } from '@core/model/pet';
import { useOwnId, useTimeZone } from '@/hooks/useClient';
import { useEntryActions } from '@/hooks/useEntryActions';
import { useNames } from '@/hooks/useNames';
import * as format from '@/text/format';
import { Notice } from '../ui/Notice';

function Flag({ pet, sittings }: { pet: Pet; sittings: Sitting[] }) {
  const { t } = useTranslation();
  const [timeZone, nameOf, ownId] = [useTimeZone(), useNames(), useOwnId()];
  const { remove } = useEntryActions();
  const own = sittings.findLast(([{ userId }]) => userId === ownId);
  const [first, second] = sittings.map(
    ([{ userId, at }]) => `${nameOf(userId)} (${format.time(at, timeZone)})`,
  );
  return (
    <Notice
      isAlert
      title={t('today.fedTwiceTitle')}
      text={t('today.fedTwice', { name: pet.name, first, second })}
      action={own && { label: t('today.removeMine'), onPress: () => remove(...own) }}
    />
  );
}

export function FedTwice({ pet, totals }: { pet: Pet; totals: DayTotals }) {
  const sittings = doubledMeal(pet, totals, useTimeZone());
  return sittings && <Flag pet={pet} sittings={sittings} />;
}
