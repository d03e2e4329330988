// Stores what the owner's app says of their subscription, but never on its word alone.
import { eq } from 'drizzle-orm';
import { refusal } from '@core/api/errors';
import { paidUntil, type BillingStatus } from '@core/api/subscription';
import { requireOwner } from '@core/rules/access';
import type { Caller } from '../auth/caller';
import { households } from '../db/schema/households';
import { raiseRevision, underLock } from '../households/lock';
import type { Services } from '../services';

export interface PurchaseVerifier {
  /** Asks the store whether this is the user's subscription as it stands. */
  confirms(userId: string, status: BillingStatus): Promise<boolean>;
}

export async function storeSubscription(services: Services, seen: Caller, status: BillingStatus) {
  requireOwner(seen);
  // Before the lock, so that a slow store holds up nobody's meals.
  if (!(await services.purchaseVerifier?.confirms(seen.user.id, status))) {
    throw refusal('purchase_unconfirmed', 'No store confirms this subscription');
  }
  await underLock(services, seen, async ({ db, caller, now }) => {
    requireOwner(caller);
    const { id } = caller.household;
    const purchasedUntil = paidUntil(status, now);
    await db.update(households).set({ purchasedUntil }).where(eq(households.id, id));
    await raiseRevision(db, id);
  });
}
