// All that a pet's weights give cause to say, on every tier.
import { daysBetween } from '../days';
import type { Instant } from '../model/fields';
import type { PetFile } from '../model/ledger';
import { HALF_YEAR_DAYS } from '../scale/series';
import { driftOf } from './drift';
import { rapidLoss } from './rapidLoss';
import { unplannedLoss } from './unplannedLoss';
import { hasUnconfirmedFall } from './weighIns';

/** A pace that was measured longer ago than this is not the pace now. */
export const PACE_STANDS_DAYS = 35;

export const hasLossAlert = (alerts: Record<'rapidLoss' | 'unplannedLoss', object | null>) =>
  alerts.rapidLoss !== null || alerts.unplannedLoss !== null;

export function weightAlerts(file: PetFile, now: Instant) {
  const [rapid, unplanned] = [rapidLoss(file), unplannedLoss(file)];
  const isWithin = (days: number, alert: { weighIn: { at: Instant } } | null) =>
    alert !== null && daysBetween(alert.weighIn.at, now) <= days;
  const losses = {
    rapidLoss: isWithin(PACE_STANDS_DAYS, rapid) ? rapid : null,
    unplannedLoss: isWithin(HALF_YEAR_DAYS, unplanned) ? unplanned : null,
  };
  // One problem gets one notice, and a pet that may be ill is never offered less food.
  const drift = hasLossAlert(losses) ? null : driftOf(file);
  return { ...losses, drift, isFallUnconfirmed: hasUnconfirmedFall(file) };
}
