// Short phrases for our own things: a pet, a food, an entry, a day, an error.
import { Refusal, type Problem } from '@core/api/errors';
import type { Write } from '@core/api/writes';
import { findBreed } from '@core/breeds/breeds';
import { bandOf } from '@core/coaching/bodyCondition';
import { dayOf, daysBetween, wholeMonthsBetween } from '@core/days';
import { eatenShareOf } from '@core/feeding/leftovers';
import { asFraction } from '@core/input/fraction';
import type { EntryDetails, FeedDetails } from '@core/model/entry';
import type { Day, Instant } from '@core/model/fields';
import type { Household, WeightUnit } from '@core/model/household';
import type { Pet } from '@core/model/pet';
import type { TierName } from '@core/tiers';
import { StorageFailure } from '@/data/types';
import { Unreachable } from '@/data/backend';
import * as format from './format';
import { t } from './i18n';

export const joined = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

export const breedName = (pet: Pet) => findBreed(pet.breedId)?.name ?? t('petForm.mixed');

export function age({ birthDate }: Pet, today: Day) {
  if (!birthDate) return null;
  const months = Math.max(0, wholeMonthsBetween(birthDate, today));
  return months < 24
    ? t('units.months', { count: months })
    : t('units.years', { count: Math.floor(months / 12) });
}

export const conditions = (pet: Pet) =>
  joined(...pet.conditions.map((condition) => t(`health.condition.${condition}`)));

export const score = (value: number) =>
  t('assessment.scoreAndBand', { score: value, band: t(`assessment.band.${bandOf(value)}`) });

export const eaten = (eatenKcal: number | null, budgetKcal: number | null) =>
  budgetKcal === null
    ? eatenKcal === null
      ? t('today.noPlan')
      : format.kcal(eatenKcal)
    : t('today.eaten', { eaten: format.number(eatenKcal), budget: format.kcal(budgetKcal) });

export const entryTitle = (entry: EntryDetails) =>
  (entry.kind !== 'weight' && entry.foodName) || t(`log.kind.${entry.kind}`);

/** "72 g · Ate ½" */
export function helping(feed: FeedDetails) {
  const share = eatenShareOf(feed);
  const eatenPart = asFraction(share) ?? format.percent(Math.round(share * 100));
  return joined(
    feed.portion && format.portion(feed.portion),
    share < 1 && (share > 0 ? t('leftSome.ate', { share: eatenPart }) : t('leftSome.ateNone')),
  );
}

export const entryFigure = (entry: EntryDetails, unit: WeightUnit) =>
  entry.kind === 'weight' ? format.weight(entry.kg, unit) : format.kcal(entry.kcal);

export function write(made: Write, unit: WeightUnit) {
  if (made.type === 'saveEntry')
    return joined(entryTitle(made.entry), entryFigure(made.entry, unit));
  const subject = made.type === 'savePet' ? made.pet : made.type === 'saveFood' ? made.food : null;
  return joined(t(`sync.write.${made.type}`), subject?.name);
}

/** "Today" or "Yesterday", or null for any other day. */
const nearDay = (value: Day, today: Day) =>
  [t('days.today'), t('days.yesterday')][daysBetween(value, today)] ?? null;

export const day = (value: Day, today: Day) =>
  nearDay(value, today) ??
  (value.slice(0, 4) === today.slice(0, 4) ? format.dayAndMonth(value) : format.date(value));

/** The time, with its day unless that is today. */
export function moment(at: Instant, today: Day, timeZone: string) {
  const [itsDay, time] = [dayOf(at, timeZone), format.time(at, timeZone)];
  return itsDay === today ? time : t('days.at', { day: day(itsDay, today), time });
}

/** When Pro runs out or ran out. Null if it has no such date. */
export function proTerm({ proExpiresAt, timeZone }: Household, tier: TierName) {
  if (!proExpiresAt) return null;
  // One that ends at midnight does not cover the day which then begins.
  const lastMoment = new Date(Date.parse(proExpiresAt) - 1).toISOString();
  return t(`pro.term.${tier}`, { date: format.date(dayOf(lastMoment, timeZone)) });
}

export const problem = ({ code, retryAfterSeconds = 60 }: Problem) =>
  code === 'throttled'
    ? t('problems.throttled', { count: Math.ceil(retryAfterSeconds / 60) })
    : t(`problems.${code}`);

/** Rethrows what is a fault in the app rather than something that a person can act on. */
export function failure(error: unknown) {
  if (error instanceof Refusal) return problem(error.problem);
  if (error instanceof Unreachable) return t('problems.unreachable');
  if (error instanceof StorageFailure) return t('problems.storage');
  throw error;
}

/** With its date even if that is today, for a write that may have waited long. */
export const datedMoment = (at: Instant, timeZone: string) =>
  t('days.at', { day: format.dayAndMonth(dayOf(at, timeZone)), time: format.time(at, timeZone) });
