// What the free and Pro tiers allow.
import type { Instant } from './model/fields';
import type { Household } from './model/household';

export const TIERS = {
  free: { pets: 1, members: 1, assessments: 2 },
  pro: { pets: 20, members: 5, assessments: Infinity },
} as const;

export const ALLOWANCES = ['pets', 'members', 'assessments'] as const;
export type Allowance = (typeof ALLOWANCES)[number];

type Subscription = Pick<Household, 'proActive' | 'proExpiresAt'>;

export const isPro = ({ proActive, proExpiresAt }: Subscription, now: Instant) =>
  proActive && (proExpiresAt === null || proExpiresAt > now);

export const allowancesOf = (subscription: Subscription, now: Instant) =>
  TIERS[isPro(subscription, now) ? 'pro' : 'free'];
