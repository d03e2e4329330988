// A cat that is off its food: a watch at first, and after a day a call to the vet.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { fastOf } from '@core/alerts/appetite';
import type { Instant } from '@core/model/fields';
import { useSubmit } from '@/hooks/useSubmit';
import { useTimeZone } from '@/hooks/useClient';
import { useNow, useToday } from '@/hooks/useClock';
import * as describe from '@/text/describe';
import type { PetProps } from '../shell/withPet';
import { Notice } from '../ui/Notice';
import { showToast } from '../ui/Toast';

interface Props extends PetProps {
  /** Today shows the urgent above all pets, and the rest by the pet's own card. */
  only?: 'urgent' | 'watch';
}

export const AppetiteAlert = memo(function AppetiteAlert({ file, only }: Props) {
  const { t } = useTranslation();
  const { pet } = file;
  const [now, today, timeZone] = [useNow(), useToday(), useTimeZone()];
  const submit = useSubmit();
  const fast = fastOf(file, now, timeZone);
  if (!fast || only === (fast.state === 'urgent' ? 'watch' : 'urgent')) return null;

  const note = (notEatingSince: Instant | null) =>
    submit({ type: 'noteAppetite', petId: pet.id, notEatingSince });
  const stillNot = { label: t('alerts.stillNot'), onPress: () => note(fast.since) };
  const eatingAgain = {
    label: t('alerts.eatingAgain'),
    onPress: async () =>
      (await note(null)) && showToast(t('alerts.isEating', pet), stillNot.onPress),
  };
  if (fast.state === 'urgent') {
    return (
      <Notice
        isAlert
        title={t(`alerts.fastTitle.${fast.frailty}`)}
        text={t(`alerts.fast.${fast.frailty}`, pet)}
        action={eatingAgain}
      />
    );
  }
  const isInDoubt = now >= fast.vetBy;
  const when = describe.moment(fast.vetBy, today, timeZone);
  const watching = isInDoubt ? t('alerts.hasEaten', pet) : t('alerts.offFood', { when });
  const wasServed = fast.state === 'served';
  return (
    <Notice
      icon="meal"
      title={t(wasServed ? 'alerts.servedTitle' : 'alerts.offFoodTitle', pet)}
      text={wasServed ? t('alerts.served') : watching}
      action={eatingAgain}
      lesserAction={isInDoubt && stillNot}
    />
  );
});
