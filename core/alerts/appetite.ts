// A cat that has stopped eating. It is known from what people marked, and never from missing logs.
import { DAY_MS, daysBetween } from '../days';
import { givenMealNumbers } from '../feeding/meals';
import { areTogether } from '../feeding/sittings';
import { servedKcal } from '../model/entry';
import type { Instant } from '../model/fields';
import type { PetFile } from '../model/ledger';

/** With no word for this long, a mark no longer says how the cat is. */
const STALE_DAYS = 7;

export interface Fast {
  /** When it last ate or, if that is not known, first left a meal. */
  since: Instant;
  /** A day after that. */
  vetBy: Instant;
  /** Whether it is known to have gone that day without food. */
  isUrgent: boolean;
}

export function fastOf({ pet, feeds }: PetFile, now: Instant, timeZone: string): Fast | null {
  if (pet.species !== 'cat') return null;
  const isFresh = (at: Instant) => daysBetween(at, now) < STALE_DAYS;
  const eatenIndex = feeds.findLastIndex(
    ({ kind, kcal, at }) => (kind === 'meal' && kcal > 0) || !isFresh(at),
  );
  const eatenAt = feeds[eatenIndex]?.at ?? '';
  // A meal is logged when it is served, so what someone said later outweighs it.
  const notedAt = pet.appetiteNotedAt && pet.appetiteNotedAt > eatenAt ? pet.appetiteNotedAt : null;
  const saidSince = notedAt && isFresh(notedAt) ? pet.notEatingSince : null;
  const lastAteAt = notedAt && !pet.notEatingSince ? notedAt : eatenAt;
  const left = feeds
    .slice(eatenIndex + 1)
    .filter((feed) => feed.kind === 'meal' && servedKcal(feed) > 0 && feed.at > lastAteAt)
    .filter(({ at }) => !areTogether(at, eatenAt));
  const [first, last] = [left[0]?.at, left.at(-1)?.at];

  // With each of a day's meals left, no gap in the logs can hide one that was eaten.
  const leftThemAll = givenMealNumbers(pet, left, timeZone).size >= pet.mealsPerDay;
  const followsMeal = leftThemAll && first && lastAteAt && daysBetween(lastAteAt, first) <= 1.1;
  const leftSince = followsMeal ? lastAteAt : first;
  const [since] = [saidSince, leftSince].flatMap((at) => at ?? []).sort();
  if (!since) return null;

  const vetBy = new Date(Date.parse(since) + DAY_MS).toISOString();
  const knownUntil = saidSince || leftThemAll ? now : (last ?? since);
  return { since, vetBy, isUrgent: knownUntil >= vetBy };
}
