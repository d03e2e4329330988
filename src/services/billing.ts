// The app stores' own billing. The household gets Pro only once the server has confirmed a status.
import type { BillingStatus } from '@core/api/subscription';

export const BILLING_PLANS = ['monthly', 'yearly'] as const;
export type BillingPlan = (typeof BILLING_PLANS)[number];

/** Each call rejects with a `BillingFailure` if the store cannot be reached or refuses the payment. */
export interface Billing {
  /** Asks nothing of the person. */
  getStatus(): Promise<BillingStatus>;
  /** If the person backs out, this resolves to no subscription at all. */
  purchase(plan: BillingPlan): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
}

export class BillingFailure extends Error {
  constructor(options?: ErrorOptions) {
    super('The store did not complete the request', options);
    this.name = 'BillingFailure';
  }
}
