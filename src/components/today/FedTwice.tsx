// Two people each logged a meal at about the same time, as can happen when one was offline.
import { useTranslation } from 'react-i18next';
import { doubledMeal } from '@core/feeding/meals';
import type { FeedEntry } from '@core/model/entry';
import { useTimeZone } from '@/hooks/useClient';
import { useNames } from '@/hooks/useNames';
import * as format from '@/text/format';
import { Notice } from '../ui/Notice';

export function FedTwice({ feeds }: { feeds: FeedEntry[] }) {
  const { t } = useTranslation();
  const [timeZone, nameOf] = [useTimeZone(), useNames()];
  const meals = doubledMeal(feeds);
  if (!meals) return null;
  const [first, second] = meals.map(
    ({ userId, at }) => `${nameOf(userId)} (${format.time(at, timeZone)})`,
  );
  return (
    <Notice
      isAlert
      title={t('today.fedTwiceTitle')}
      text={t('today.fedTwice', { first, second })}
    />
  );
}
