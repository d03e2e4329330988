// The questions asked before a feed that may be a mistake is saved. Each resolves to "go ahead".
import { useTranslation } from 'react-i18next';
import { mealJustGiven } from '@core/feeding/sittings';
import type { FeedDetails } from '@core/model/entry';
import type { PetFile } from '@core/model/ledger';
import { confirm } from '@/components/ui/Confirm';
import * as format from '@/text/format';
import { useOwnId, useTimeZone } from './useClient';
import { useNames } from './useNames';

export function useFeedQuestions() {
  const { t } = useTranslation();
  const [timeZone, nameOf, userId] = [useTimeZone(), useNames(), useOwnId()];

  async function acceptsMeal(file: PetFile, meal: FeedDetails) {
    const recent = mealJustGiven(file, { ...meal, userId }, timeZone);
    if (!recent) return true;
    const time = format.time(recent.at, timeZone);
    return confirm({
      title: t('today.justFedTitle', file.pet),
      body: t('today.justFed', { who: nameOf(recent.userId), time }),
      action: t('today.feedAnyway'),
    });
  }

  async function acceptsAmount({ pet, plans }: PetFile, kcal: number) {
    const budgetKcal = plans.at(-1)?.dailyKcal ?? Infinity;
    if (kcal <= budgetKcal) return true;
    return confirm({
      title: t('log.isItRight', { figure: format.kcal(kcal) }),
      body: t('log.overADay', { name: pet.name, kcal: format.kcal(budgetKcal) }),
      action: t('log.saveAnyway'),
    });
  }

  return { acceptsMeal, acceptsAmount };
}
