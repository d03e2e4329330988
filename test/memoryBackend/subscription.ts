// Stores a subscription that the verifier confirms.
import { parseOrRefuse, refusal } from '@core/api/errors';
import { billingStatus, paidUntil, type BillingStatus } from '@core/api/subscription';
import { requireOwner } from '@core/rules/access';
import type { PurchaseVerifier } from '../../server/pro/purchases';
import type { Database } from './database';

export async function storeSubscription(
  db: Database,
  userId: string,
  sent: BillingStatus,
  verifier: PurchaseVerifier | undefined,
) {
  const status = parseOrRefuse(billingStatus, sent);
  requireOwner(db.ledgerOf(userId));
  if (!(await verifier?.confirms(userId, status))) {
    throw refusal('purchase_unconfirmed', 'No store confirms this subscription');
  }
  db.householdOf(userId).purchasedUntil = paidUntil(status, db.now());
  db.touch(db.householdOf(userId));
}
