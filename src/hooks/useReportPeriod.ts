// The period that a person has chosen for a report: a quick one, or two dates of their own.
import { useMemo, useState } from 'react';
import type { Period } from '@core/api/intake';
import { day, type Day } from '@core/model/fields';
import type { PetFile } from '@core/model/ledger';
import { quickPeriod, type QuickPeriod } from '@core/report/period';
import { t } from '@/text/i18n';
import { useTimeZone } from './useClient';
import { useToday } from './useClock';

function faultOf(typed: string, today: Day) {
  if (!day.safeParse(typed).success) return t('log.badDate');
  return typed > today ? t('log.future') : undefined;
}

export function useReportPeriod(file: PetFile) {
  const [today, timeZone] = [useToday(), useTimeZone()];
  const [choice, choose] = useState<QuickPeriod | Period>('3M');
  const isQuick = typeof choice === 'string';
  const { from, to } = isQuick ? quickPeriod(choice, file, today, timeZone) : choice;

  const toError = faultOf(to, today);
  const fromError =
    faultOf(from, today) ?? (!toError && from > to ? t('report.backwards') : undefined);
  const isValid = !fromError && !toError;
  return {
    quick: isQuick ? choice : null,
    dates: { from, to },
    errors: { from: fromError, to: toError },
    choose,
    /** Null while a date is at fault. */
    period: useMemo(() => (isValid ? { from, to } : null), [isValid, from, to]),
  };
}
