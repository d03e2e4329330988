// A cat that is off its food: a watch at first, and after a day a call to the vet.
import { useTranslation } from 'react-i18next';
import { fastOf } from '@core/alerts/appetite';
import type { Instant } from '@core/model/fields';
import { useSubmit } from '@/hooks/useAttempt';
import { useTimeZone } from '@/hooks/useClient';
import { useNow, useToday } from '@/hooks/useClock';
import { useMayLog } from '@/hooks/useTier';
import * as describe from '@/text/describe';
import type { PetProps } from '../shell/withPet';
import { Notice } from '../ui/Notice';
import { showToast } from '../ui/Toast';

export function AppetiteAlert({ file }: PetProps) {
  const { t } = useTranslation();
  const { pet } = file;
  const [now, today, timeZone] = [useNow(), useToday(), useTimeZone()];
  const [submit, mayLog] = [useSubmit(), useMayLog(pet)];
  const fast = fastOf(file, now, timeZone);
  if (!fast) return null;

  const note = (notEatingSince: Instant | null) =>
    submit({ type: 'noteAppetite', petId: pet.id, notEatingSince });
  const stillNot = { label: t('alerts.stillNot'), onPress: () => note(fast.since) };
  const eatingAgain = mayLog && {
    label: t('alerts.eatingAgain'),
    onPress: async () =>
      (await note(null)) && showToast(t('alerts.isEating', pet), stillNot.onPress),
  };
  if (fast.state === 'urgent') {
    return (
      <Notice
        isAlert
        title={t('alerts.fastTitle')}
        text={t('alerts.fast', pet)}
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
      lesserAction={mayLog && isInDoubt && stillNot}
    />
  );
}
