// Weight that is coming off too fast, or with no diet to explain it.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { driftOf, driftOffer } from '@core/alerts/drift';
import { moreFoodOffer, outlastsRaise, type RapidLoss } from '@core/alerts/rapidLoss';
import type { UnplannedLoss } from '@core/alerts/unplannedLoss';
import { dayOf } from '@core/days';
import { roundTo } from '@core/numbers';
import { useTimeZone, useUnits } from '@/hooks/useClient';
import { useWeightAlerts } from '@/hooks/useCoaching';
import * as format from '@/text/format';
import type { PetProps } from '../shell/withPet';
import { LossNotice } from './LossNotice';

function Rapid({ file, loss }: PetProps & { loss: RapidLoss }) {
  const { t } = useTranslation();
  const onADiet = outlastsRaise(file, loss) ? 'vetAfterRaise' : 'vetIfGoesOn';
  const advice = file.plans.at(-1)?.direction === 'lose' ? onADiet : 'vetNow';
  return (
    <LossNotice
      file={file}
      title={t('alerts.rapidTitle', file.pet)}
      facts={t('alerts.rapid', {
        rate: format.percent(roundTo(-loss.weeklyChangePct, 0.1)),
        date: format.dayAndMonth(dayOf(loss.since, useTimeZone())),
      })}
      advice={t(`alerts.${advice}`, file.pet)}
      offer={{ type: 'slowLoss', budget: moreFoodOffer(file, loss) }}
    />
  );
}

function Unplanned({ file, loss }: PetProps & { loss: UnplannedLoss }) {
  const { t } = useTranslation();
  const units = useUnits();
  const drift = driftOf(file);
  const isOnSteppedBudget = file.plans.at(-1)?.working.method === 'lastBudget';
  return (
    <LossNotice
      file={file}
      title={t('alerts.unplannedTitle', file.pet)}
      facts={t('alerts.unplanned', {
        share: format.percent(Math.round(loss.lostPct)),
        date: format.dayAndMonth(dayOf(loss.since, useTimeZone())),
        from: format.roughWeight(loss.fromKg, units),
        to: format.roughWeight(loss.toKg, units),
      })}
      advice={t(isOnSteppedBudget ? 'alerts.afterDiet' : 'alerts.noDiet')}
      offer={{
        type: 'correctDrift',
        budget: drift?.way === 'below' ? driftOffer(file, drift) : null,
      }}
    />
  );
}

export const LossAlert = memo(function LossAlert({ file }: PetProps) {
  const { rapidLoss, unplannedLoss } = useWeightAlerts(file);
  if (rapidLoss) return <Rapid file={file} loss={rapidLoss} />;
  return unplannedLoss && <Unplanned file={file} loss={unplannedLoss} />;
});
