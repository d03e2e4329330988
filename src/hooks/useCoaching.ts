// What a pet's weights say. None of it is worked out again when only a meal is logged.
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { hasLossAlert } from '@core/alerts/weightAlerts';
import { reviewAdvice } from '@core/coaching/dynamicPlan';
import { outlookOf } from '@core/coaching/outlook';
import { emptyFile, type PetFile } from '@core/model/ledger';
import { sharedWeightAlerts } from './sharedWeightAlerts';
import { useTimeZone } from './useClient';
import { useToday } from './useClock';
import { useTierAllows } from './useTier';

const useWithoutFeeding = ({ pet, assessments, plans, weights }: PetFile): PetFile =>
  useMemo(
    () => ({ ...emptyFile(pet), assessments, plans, weights }),
    [pet, assessments, plans, weights],
  );

export const useWeightAlerts = (file: PetFile) => sharedWeightAlerts(file, useToday());

export function useOutlook(file: PetFile) {
  const [weighed, today] = [useWithoutFeeding(file), useToday()];
  const adapts = useTierAllows('dynamicPlans');
  return useMemo(() => outlookOf(weighed, today, adapts), [weighed, today, adapts]);
}

export function useForecast(file: PetFile) {
  const outlook = useOutlook(file);
  return outlook && 'forecast' in outlook ? outlook.forecast : null;
}

/** A review reads the feeding that led up to the newest weigh-in, and none since. */
const feedsBeforeWeighIn = ({ feeds, weights }: PetFile) =>
  feeds.filter(({ at }) => at < (weights.at(-1)?.at ?? ''));

export function useReviewAdvice(file: PetFile) {
  const [weighed, timeZone] = [useWithoutFeeding(file), useTimeZone()];
  const feeds = useShallow(feedsBeforeWeighIn)(file);
  return useMemo(() => reviewAdvice({ ...weighed, feeds }, timeZone), [weighed, feeds, timeZone]);
}

export const useHasLossAlert = (file: PetFile) => hasLossAlert(useWeightAlerts(file));
