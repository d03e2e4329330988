// The questions asked before a feed that may be a mistake is saved. Each resolves to "go ahead".
import { useTranslation } from 'react-i18next';
import type { FeedEntry } from '@core/model/entry';
import type { PetFile } from '@core/model/ledger';
import { confirm } from '@/components/ui/Confirm';
import * as format from '@/text/format';
import { useTimeZone } from './useClient';
import { useNames } from './useNames';

export function useFeedQuestions({ pet, plans }: PetFile) {
  const { t } = useTranslation();
  const [timeZone, nameOf] = [useTimeZone(), useNames()];
  const budgetKcal = plans.at(-1)?.dailyKcal ?? Infinity;
  return {
    acceptsMealAfter: (recent: FeedEntry) =>
      confirm({
        title: t('today.justFedTitle', pet),
        body: t('today.justFed', {
          who: nameOf(recent.userId),
          time: format.time(recent.at, timeZone),
        }),
        action: t('today.feedAnyway'),
      }),

    acceptsAmount: async (kcal: number) =>
      kcal <= budgetKcal ||
      confirm({
        title: t('log.isItRight', { figure: format.kcal(kcal) }),
        body: t('log.overADay', { name: pet.name, kcal: format.kcal(budgetKcal) }),
        action: t('log.saveAnyway'),
      }),
  };
}
