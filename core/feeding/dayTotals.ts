// One pet's day: what it was given, against the budget that it had.
import { planOn } from '../coaching/planHistory';
import { dayBounds, dayOf, type DayBounds } from '../days';
import { servedKcal, type Entry, type FeedEntry, type FeedKind } from '../model/entry';
import type { Day, Instant } from '../model/fields';
import type { PetFile } from '../model/ledger';
import type { Plan } from '../model/plan';
import { sum } from '../numbers';

/** Of items in order of time. It looks from the newest back, so years before the day cost nothing. */
export function during<Item extends Pick<Entry, 'at'>>(items: Item[], { start, end }: DayBounds) {
  const firstFrom = (time: Instant) => items.findLastIndex(({ at }) => at < time) + 1;
  return items.slice(firstFrom(start), firstFrom(end));
}

const totalKcal = (feeds: FeedEntry[]) => sum(feeds.map(({ kcal }) => kcal));

export interface DayTotals {
  bounds: DayBounds;
  plan: Plan | null;
  feeds: FeedEntry[];
  eatenKcal: number;
  kcalByKind: Record<FeedKind, number>;
  /** Eaten or not. */
  servedMealsKcal: number;
  /** Null before the pet's first weight, and while its plan is paused. */
  budgetKcal: number | null;
  /** Negative when over budget. */
  leftKcal: number | null;
}

export function dayTotals(file: PetFile, day: Day, timeZone: string): DayTotals {
  const bounds = dayBounds(day, timeZone);
  const plan = planOn(file, day, timeZone);
  const feeds = during(file.feeds, bounds);
  const ofKind = (wanted: FeedKind) => totalKcal(feeds.filter(({ kind }) => kind === wanted));
  const eatenKcal = totalKcal(feeds);
  const budgetKcal = plan?.dailyKcal ?? null;
  return {
    bounds,
    plan,
    feeds,
    eatenKcal,
    kcalByKind: { meal: ofKind('meal'), treat: ofKind('treat'), supplement: ofKind('supplement') },
    servedMealsKcal: sum(feeds.filter(({ kind }) => kind === 'meal').map(servedKcal)),
    budgetKcal,
    leftKcal: budgetKcal === null ? null : budgetKcal - eatenKcal,
  };
}

/** Who gave what, the most first. */
export function feedsByPerson(feeds: FeedEntry[]) {
  return [...new Set(feeds.map(({ userId }) => userId))]
    .map((userId) => {
      const given = feeds.filter((feed) => feed.userId === userId);
      return { userId, feeds: given, kcal: totalKcal(given) };
    })
    .sort((a, b) => b.kcal - a.kcal);
}

/** The days that have a feed, newest first. */
export const fedDays = (feeds: FeedEntry[], timeZone: string): Day[] =>
  [...new Set(feeds.map(({ at }) => dayOf(at, timeZone)))].reverse();
