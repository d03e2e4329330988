// A cat that has stopped eating. It is known from what people marked, and never from missing logs.
import { DAY_MS, daysBetween } from '../days';
import { givenMealNumbers } from '../feeding/meals';
import { areTogether } from '../feeding/sittings';
import { servedKcal, type FeedEntry } from '../model/entry';
import type { Instant } from '../model/fields';
import type { PetFile } from '../model/ledger';
import type { Pet } from '../model/pet';

/** With no word for this long, a mark no longer says how the cat is. */
const STALE_DAYS = 7;
const GAP_DAYS = 1.5;
const SMALL_KITTEN_DAYS = 183;
export const SAFE_DAYS = { none: 1, kitten: 0.5, diabetic: 0 };

export interface Fast {
  /** When it last ate or, if that is not known, first left a meal. */
  since: Instant;
  frailty: keyof typeof SAFE_DAYS;
  /** A day after that, or sooner for a frail cat. */
  vetBy: Instant;
  /** `urgent` once it is known to have had no food by then, and `served` if it then got a meal. */
  state: 'watched' | 'urgent' | 'served';
}

/** Insulin with no food can kill within hours, and a small kitten has no reserves. */
export function frailtyOf({ conditions, birthDate }: Pet, now: Instant) {
  if (conditions.includes('diabetic')) return 'diabetic';
  return birthDate && daysBetween(birthDate, now) < SMALL_KITTEN_DAYS ? 'kitten' : 'none';
}

/** Meals left days apart say nothing of those between them. */
const lastRunOf = (left: FeedEntry[]) =>
  left.slice(
    left.findLastIndex(({ at }, index) => daysBetween(at, left[index + 1]?.at ?? at) > GAP_DAYS) +
      1,
  );

function fastIn({ pet, feeds }: PetFile, now: Instant, timeZone: string): Fast | null {
  const isFresh = (at: Instant) => daysBetween(at, now) < STALE_DAYS;
  const eatenIndex = feeds.findLastIndex(
    ({ kind, kcal, at }) => (kind === 'meal' && kcal > 0) || !isFresh(at),
  );
  const eatenAt = feeds[eatenIndex]?.at ?? '';
  // A meal is logged when it is served, so what someone said later outweighs it.
  const notedAt = pet.appetiteNotedAt && pet.appetiteNotedAt > eatenAt ? pet.appetiteNotedAt : null;
  const saidSince = notedAt && isFresh(notedAt) ? pet.notEatingSince : null;
  const lastAteAt = notedAt && !pet.notEatingSince ? notedAt : eatenAt;
  const left = lastRunOf(
    feeds
      .slice(eatenIndex + 1)
      .filter((feed) => feed.kind === 'meal' && servedKcal(feed) > 0 && feed.at > lastAteAt)
      .filter(({ at }) => !areTogether(at, eatenAt)),
  );
  const [first, last] = [left[0]?.at, left.at(-1)?.at];

  // With each of a day's meals left, no gap in the logs can hide one that was eaten.
  const leftThemAll = givenMealNumbers(pet, left, timeZone).size >= pet.mealsPerDay;
  const mealGapDays = leftThemAll ? 1.1 : 1 / pet.mealsPerDay + 0.25;
  const followsMeal = first && lastAteAt && daysBetween(lastAteAt, first) <= mealGapDays;
  const leftSince = followsMeal ? lastAteAt : first;
  const [since] = [saidSince, leftSince].flatMap((at) => at ?? []).sort();
  if (!since) return null;

  const frailty = frailtyOf(pet, now);
  const vetBy = new Date(Date.parse(since) + SAFE_DAYS[frailty] * DAY_MS).toISOString();
  const isOngoing = saidSince !== null || leftThemAll;
  const isUrgent = (isOngoing && now >= vetBy) || (last ?? since) >= vetBy;
  return { since, frailty, vetBy, state: isUrgent ? 'urgent' : 'watched' };
}

/** Serving a meal is not eating it, so the first after an urgent fast leaves a question. */
function fastBeforeLastMeal(file: PetFile, now: Instant, timeZone: string): Fast | null {
  const meal = file.feeds.findLast(({ kind }) => kind === 'meal');
  const isOpen = meal?.uneatenKcal === 0 && meal.at > (file.pet.appetiteNotedAt ?? '');
  if (!isOpen || daysBetween(meal.at, now) > 1) return null;
  const feeds = file.feeds.slice(
    0,
    file.feeds.findLastIndex(({ at }) => at < meal.at && !areTogether(at, meal.at)) + 1,
  );
  const fast = fastIn({ ...file, feeds }, meal.at, timeZone);
  return fast?.state === 'urgent' ? { ...fast, state: 'served' } : null;
}

export const fastOf = (file: PetFile, now: Instant, timeZone: string) =>
  file.pet.species === 'cat'
    ? (fastIn(file, now, timeZone) ?? fastBeforeLastMeal(file, now, timeZone))
    : null;
