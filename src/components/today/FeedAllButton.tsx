// Feeds, in one tap, every pet whose meal is due. One that has just eaten is left out.
import { useTranslation } from 'react-i18next';
import { dueMeal } from '@core/feeding/sittings';
import { useTimeZone } from '@/hooks/useClient';
import { useNow } from '@/hooks/useClock';
import { useFeeding } from '@/hooks/useFeeding';
import { usePetsWithPlace } from '@/hooks/useTier';
import { ActionButton } from '../ui/Buttons';
import { Column } from '../ui/Layout';

export function FeedAllButton() {
  const { t } = useTranslation();
  const files = usePetsWithPlace();
  const [now, timeZone] = [useNow(), useTimeZone()];
  const { entriesFor, log } = useFeeding();
  const meals = files.flatMap((file) => {
    const meal = dueMeal(file, now, timeZone);
    return meal ? { ...meal, pet: file.pet } : [];
  });
  const count = meals.length;
  if (count < 2) return null;

  const feed = () =>
    log(
      meals.flatMap(({ helpings, number }) => entriesFor(helpings, number)),
      t('today.fedAll', { count }),
    );
  const names = meals.map(({ pet }) => pet.name).join(', ');
  const words =
    count < files.length
      ? { label: t('today.feedDue', { count }), note: names }
      : { label: t('today.feedAll') };
  return (
    <Column fills>
      <ActionButton {...words} onPress={feed} />
    </Column>
  );
}
