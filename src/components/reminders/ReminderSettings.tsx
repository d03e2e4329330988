// The reminders screen on a phone. Each change is kept at once.
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { clockTimeOf, dayOf } from '@core/days';
import { isAnyOn, type ReminderChoices } from '@core/reminders/choices';
import type { Reminder } from '@core/reminders/schedule';
import { useTimeZone } from '@/hooks/useClient';
import { useNow, useToday } from '@/hooks/useClock';
import { deviceTimeZone } from '@/services/locale';
import type { ReminderKeeper } from '@/services/reminderKeeper';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Loading } from '../ui/Placeholder';
import { showToast } from '../ui/Toast';
import { MealReminders } from './MealReminders';
import { ReminderTrouble } from './ReminderTrouble';
import { WeighInReminder } from './WeighInReminder';

export function ReminderSettings({ keeper }: { keeper: ReminderKeeper }) {
  const { t } = useTranslation();
  const { choices, held, permission, hasFailed } = useStore(keeper.store);
  const [now, today, timeZone] = [useNow(), useToday(), useTimeZone()];
  if (!choices) {
    return hasFailed ? (
      <ReminderTrouble keeper={keeper} />
    ) : (
      <Loading text={t('reminders.loading')} />
    );
  }

  const change =
    <Part extends keyof ReminderChoices>(part: Part) =>
    (changes: Partial<ReminderChoices[Part]>) =>
      keeper
        .choose((before) => ({ ...before, [part]: { ...before[part], ...changes } }))
        .catch((error: unknown) => showToast(describe.failure(error)));

  function next(wanted: Reminder['kind']) {
    const at = held.find((reminder) => reminder.kind === wanted && reminder.at > now)?.at;
    if (!at) return null;
    const when = t('days.at', {
      day: describe.day(dayOf(at, timeZone), today),
      time: format.time(at, timeZone),
    });
    return t('reminders.next', { when });
  }

  const isAway = clockTimeOf(now, timeZone) !== clockTimeOf(now, deviceTimeZone());
  return (
    <>
      <AppText>{t('reminders.intro')}</AppText>
      <ReminderTrouble keeper={keeper} />
      {isAway && isAnyOn(choices) && (
        <Notice text={t('reminders.otherZone', { time: format.time(now, timeZone) })} />
      )}
      <MealReminders chosen={choices.meals} next={next('meal')} onChange={change('meals')} />
      <WeighInReminder
        chosen={choices.weighIn}
        next={next('weighIn')}
        onChange={change('weighIn')}
      />
      {keeper.mayBeLate && permission === 'granted' && (
        <Notice
          title={t('reminders.lateTitle')}
          text={t('reminders.late')}
          action={{ label: t('reminders.openSettings'), onPress: keeper.openSettings }}
        />
      )}
    </>
  );
}
