// Buying and restoring Pro: the store first, then the server, which asks the store for itself.
import { useEffect, useRef } from 'react';
import type { BillingStatus } from '@core/api/subscription';
import { dayOf } from '@core/days';
import { showToast } from '@/components/ui/Toast';
import { BillingFailure, type BillingPlan } from '@/services/billing';
import { useServices } from '@/services/services';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import { t } from '@/text/i18n';
import { useAttemptWithFailure } from './useAttempt';
import { useIsOwner, useTimeZone } from './useClient';

/** The store answered, but with no subscription that is running. */
class NotSubscribed extends Error {}

function describeFailure(error: unknown) {
  if (error instanceof NotSubscribed) return error.message;
  return error instanceof BillingFailure ? t('pro.failed') : describe.failure(error);
}

export type Purchases = NonNullable<ReturnType<typeof usePurchases>>;

/** Null for a member, and in a build with no billing. */
export function usePurchases(onBought?: () => void) {
  const { billing, client } = useServices();
  const [isOwner, timeZone] = [useIsOwner(), useTimeZone()];
  const { run, isBusy, failure } = useAttemptWithFailure(describeFailure);
  // A slow store may answer after the paywall was closed, and must not close another screen.
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);
  if (!billing || !isOwner) return null;

  async function takeUp(status: BillingStatus, whenNone: string) {
    if (status.expiresAt === null) throw new NotSubscribed(whenNone);
    await client.sendSubscription(status);
    const date = format.date(dayOf(status.expiresAt, timeZone));
    if (!status.proActive) throw new NotSubscribed(t('pro.expired', { date }));
    showToast(t('pro.bought'));
    if (isShown.current) onBought?.();
  }

  return {
    isBusy,
    failure,
    buy: (plan: BillingPlan) =>
      run(async () => {
        // Nobody should pay while the server cannot be told.
        await client.syncNow();
        await takeUp(await billing.purchase(plan), t('pro.cancelled'));
      }),
    restore: () => run(async () => takeUp(await billing.restore(), t('pro.nothingToRestore'))),
  };
}
