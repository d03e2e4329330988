// A plan's versions: adding one, and finding the one that a day was fed by.
import { dayBounds, daysBetween } from '../days';
import { gramsPerDay } from '../feeding/guide';
import type { Day, Instant } from '../model/fields';
import type { PetFile } from '../model/ledger';
import type { Plan } from '../model/plan';
import { isVetsFigure } from './budget';
import { isChosen } from './course';
import { GROWN_WEIGHT_WITHIN_DAYS, grownUpOn } from './growth';
import { estimateTerms, type PlanTerms } from './planTerms';

export type Occasion = Pick<Plan, 'reason' | 'writeId' | 'startsAt'>;

export const gramsUnder = ({ status, dailyKcal }: PlanTerms, { foods }: PetFile) =>
  status === 'paused' ? null : gramsPerDay(dailyKcal, foods);

export const keepingVetsFigure = (terms: PlanTerms, last: Plan | undefined): PlanTerms =>
  last && isVetsFigure(last)
    ? { ...terms, dailyKcal: last.dailyKcal, working: last.working, review: null }
    : terms;

const ENDS_VETS_FIGURE: Plan['reason'][] = ['vet', 'health', 'paused', 'resumed'];

/** Every version is made here, so no new goal, score or weigh-in can move a vet's figure. */
export function nextVersion(file: PetFile, wanted: PlanTerms, occasion: Occasion): Plan {
  const last = file.plans.at(-1);
  const terms = ENDS_VETS_FIGURE.includes(occasion.reason)
    ? wanted
    : keepingVetsFigure(wanted, last);
  const version = (last?.version ?? 0) + 1;
  return {
    ...terms,
    ...occasion,
    id: `${file.pet.id}.${version}`,
    petId: file.pet.id,
    version,
    startsAt: last && last.startsAt > occasion.startsAt ? last.startsAt : occasion.startsAt,
    gramsPerDay: gramsUnder(terms, file),
  };
}

/**
 * The adult plan that takes over from a growth plan by the calendar alone. Every device works it
 * out alike, and it is stored with the next write that touches the plan.
 */
export function grownUpVersion(file: PetFile, day: Day, timeZone: string): Plan | null {
  if (file.plans.at(-1)?.direction !== 'grow') return null;
  const grownUp = grownUpOn(file.pet);
  const weight = file.weights.at(-1);
  if (!grownUp || day < grownUp || !weight) return null;
  const startsAt: Instant = dayBounds(grownUp, timeZone).start;
  if (daysBetween(weight.at, startsAt) > GROWN_WEIGHT_WITHIN_DAYS) return null;
  const occasion = { reason: 'grownUp', writeId: null, startsAt } as const;
  return nextVersion(file, estimateTerms(file.pet, weight), occasion);
}

/** Those stored, and the adult one if it has taken over by `day`. */
export function versionsBy(file: PetFile, day: Day, timeZone: string) {
  const grownUp = grownUpVersion(file, day, timeZone);
  return grownUp ? [...file.plans, grownUp] : file.plans;
}

/**
 * The version in force at the end of `day`, so that a past day keeps the budget that it had. Null
 * while the plan is paused, as there is then no budget.
 */
export function planOn(file: PetFile, day: Day, timeZone: string): Plan | null {
  const { end } = dayBounds(day, timeZone);
  const plan = versionsBy(file, day, timeZone).findLast(({ startsAt }) => startsAt < end);
  return plan && plan.status !== 'paused' ? plan : null;
}

export const versionBefore = ({ plans }: PetFile, plan: Plan) =>
  plans.findLast(({ version }) => version < plan.version);

/** How long Today tells of what a weigh-in led to. */
export const NEWS_DAYS = 3;
/** This change comes with a birthday, when nobody is looking for one. */
const GROWN_UP_NEWS_DAYS = 14;

export const isGrowthSlowing = (before: Plan | undefined, plan: Plan) =>
  before?.reason === 'growth' &&
  plan.reason === 'growth' &&
  plan.working.factor < before.working.factor;

/** Today's version, while it is news that the budget changed by more than following the weight. */
export function planNews(file: PetFile, plan: Plan | null, now: Instant): Plan | null {
  const before = plan && versionBefore(file, plan);
  if (!before || isChosen(plan) || before.dailyKcal === plan.dailyKcal) return null;
  const isNews =
    plan.goalWeightKg !== null ||
    plan.reason === 'grownUp' ||
    plan.review !== null ||
    isGrowthSlowing(before, plan);
  const days = plan.reason === 'grownUp' ? GROWN_UP_NEWS_DAYS : NEWS_DAYS;
  return isNews && daysBetween(plan.startsAt, now) < days ? plan : null;
}

export const budgetOf = ({ status, dailyKcal }: PlanTerms) =>
  status === 'paused' ? null : dailyKcal;

export const isPaused = ({ plans }: PetFile) => plans.at(-1)?.status === 'paused';
