// A subscription as a store tells of it.
import { z } from 'zod';
import { instant, type Instant } from '../model/fields';

export const billingStatus = z
  .object({
    proActive: z.boolean(),
    /** Null if nothing was ever bought. */
    expiresAt: instant.nullable(),
  })
  .refine(({ proActive, expiresAt }) => !proActive || expiresAt !== null, {
    path: ['expiresAt'],
    error: 'An active subscription must say when it expires',
  });
export type BillingStatus = z.infer<typeof billingStatus>;

/** One that is inactive before its date was refunded, and ends now. */
export const paidUntil = ({ proActive, expiresAt }: BillingStatus, now: Instant) =>
  !proActive && expiresAt !== null && expiresAt > now ? now : expiresAt;
