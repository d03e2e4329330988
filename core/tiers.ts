// What the free and Pro tiers allow.
import type { Instant } from './model/fields';
import type { Household } from './model/household';

/** What a tier has a number of. */
export const ALLOWANCES = ['pets', 'members', 'assessments'] as const;
export type Allowance = (typeof ALLOWANCES)[number];

/** What a tier has or has not. */
const FEATURES = ['dynamicPlans', 'reports', 'cleanCards'] as const;
export type Feature = (typeof FEATURES)[number];

export const PERKS = [...ALLOWANCES, ...FEATURES] as const;
export type Perk = Allowance | Feature;

type Tier = Record<Allowance, number> & Record<Feature, boolean>;

export type TierName = 'free' | 'pro';

export const TIERS: Record<TierName, Tier> = {
  free: {
    pets: 1,
    members: 1,
    assessments: 2,
    dynamicPlans: false,
    reports: false,
    cleanCards: false,
  },
  pro: {
    pets: 20,
    members: 5,
    assessments: Infinity,
    dynamicPlans: true,
    reports: true,
    cleanCards: true,
  },
};

type Subscription = Pick<Household, 'proActive' | 'proExpiresAt'>;

const isPro = ({ proActive, proExpiresAt }: Subscription, now: Instant) =>
  proActive && (proExpiresAt === null || proExpiresAt > now);

export const tierNameOf = (subscription: Subscription, now: Instant): TierName =>
  isPro(subscription, now) ? 'pro' : 'free';

export const tierOf = (subscription: Subscription, now: Instant) =>
  TIERS[tierNameOf(subscription, now)];

/** An operator's grant and a purchase are kept apart, so that neither can cut the other short. */
export function standingOf(grant: Subscription, purchasedUntil: Instant | null, now: Instant) {
  const longer =
    purchasedUntil === null || isPro(grant, purchasedUntil)
      ? grant
      : { proActive: true, proExpiresAt: purchasedUntil };
  const tier = tierOf(longer, now);
  return {
    proActive: isPro(longer, now),
    proExpiresAt: longer.proExpiresAt,
    memberLimit: tier.members,
    petLimit: tier.pets,
  };
}
