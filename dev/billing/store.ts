// Stands in for an app store. It keeps each buyer's subscription in memory, and is both the
// billing that the app calls and the store that the server's verifier asks.
import { dequal } from 'dequal/lite';
import { DateTime } from 'luxon';
import type { BillingStatus } from '@core/api/subscription';
import type { Instant } from '@core/model/fields';
import { BillingFailure, type Billing } from '@/services/billing';
import { systemClock } from '../../server/clock';
import type { PurchaseVerifier } from '../../server/pro/purchases';
import type { StoreOutcome } from '../api';

const MONTHS = { monthly: 1, yearly: 12 };

export type Store = ReturnType<typeof createStore>;

export function createStore(clock = systemClock) {
  const expiries = new Map<string, Instant | null>();
  const outcomes = new Map<string, StoreOutcome>();
  const now = () => clock().toISOString();
  const outcomeOf = (userId: string) => outcomes.get(userId) ?? 'success';

  function statusOf(userId: string): BillingStatus {
    const expiresAt = expiries.get(userId) ?? null;
    return { proActive: expiresAt !== null && expiresAt > now(), expiresAt };
  }

  function answer(userId: string): Promise<BillingStatus> {
    const outcome = outcomeOf(userId);
    if (outcome === 'failed') return Promise.reject(new BillingFailure());
    const nothing = { proActive: false, expiresAt: null };
    return Promise.resolve(outcome === 'cancelled' ? nothing : statusOf(userId));
  }

  const billingFor = (userId: string): Billing => ({
    getStatus: () => Promise.resolve(statusOf(userId)),
    purchase(plan) {
      const paidUntil = DateTime.fromJSDate(clock()).toUTC().plus({ months: MONTHS[plan] });
      if (outcomeOf(userId) === 'success') expiries.set(userId, paidUntil.toISO());
      return answer(userId);
    },
    restore: () => answer(userId),
  });

  /** How this buyer's purchases and restores end from now on. `expired` also ends what they hold. */
  function setOutcome(userId: string, outcome: StoreOutcome) {
    outcomes.set(userId, outcome);
    const isOver = expiries.has(userId) && !statusOf(userId).proActive;
    if (outcome === 'expired' && !isOver) expiries.set(userId, now());
  }

  const verifier: PurchaseVerifier = {
    confirms: (userId, status) => Promise.resolve(dequal(status, statusOf(userId))),
  };

  return { billingFor, setOutcome, verifier };
}
