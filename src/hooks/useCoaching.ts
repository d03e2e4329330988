// What a pet's weights say. None of it is worked out again when only a meal is logged.
import { useMemo } from 'react';
import { hasLossAlert, weightAlerts } from '@core/alerts/weightAlerts';
import { outlookOf } from '@core/coaching/outlook';
import { emptyFile, type PetFile } from '@core/model/ledger';
import { useToday } from './useClock';
import { useTierAllows } from './useTier';

const useWithoutFeeding = ({ pet, assessments, plans, weights }: PetFile): PetFile =>
  useMemo(
    () => ({ ...emptyFile(pet), assessments, plans, weights }),
    [pet, assessments, plans, weights],
  );

export function useWeightAlerts(file: PetFile) {
  const [weighed, today] = [useWithoutFeeding(file), useToday()];
  return useMemo(() => weightAlerts(weighed, today), [weighed, today]);
}

export function useOutlook(file: PetFile) {
  const [weighed, today] = [useWithoutFeeding(file), useToday()];
  const adapts = useTierAllows('dynamicPlans');
  return useMemo(() => outlookOf(weighed, today, adapts), [weighed, today, adapts]);
}

export function useForecast(file: PetFile) {
  const outlook = useOutlook(file);
  return outlook && 'forecast' in outlook ? outlook.forecast : null;
}

export const useHasLossAlert = (file: PetFile) => hasLossAlert(useWeightAlerts(file));
