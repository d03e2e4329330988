// Puts right what was logged with a food whose label was mistyped.
import { servedKcal, type FeedEntry } from '../model/entry';
import { portionUnit, type FoodDetails, type PortionUnit } from '../model/food';
import { clamp, ENTRY_KCAL } from '../model/limits';
import { roundTo } from '../numbers';
import { kcalIn, kcalPerUnit, type Label } from './portions';

function differsIn(unit: PortionUnit, before: Label, after: Label) {
  const [was, is] = [kcalPerUnit(before, unit), kcalPerUnit(after, unit)];
  return was !== null && is !== null && was !== is;
}

/** Whether an amount logged by the one label would have other kcal by the other. */
export const changesEnergy = (before: Label, after: Label) =>
  portionUnit.options.some((unit) => differsIn(unit, before, after));

/** An entry's kcal are whole, and its amount may be a rounded third. */
const ENTRY_ROUNDING_KCAL = 0.501;

/** An entry that disagrees with `before` was logged by an earlier label, and is left alone. */
export const correctedFeeds = (feeds: FeedEntry[], before: FoodDetails, after: Label) =>
  feeds.flatMap((feed): FeedEntry[] => {
    const { foodId, portion } = feed;
    if (foodId !== before.id || !portion || !differsIn(portion.unit, before, after)) return [];
    const logged = servedKcal(feed);
    const agreed = Math.abs((kcalIn(before, portion) ?? 0) - logged) < ENTRY_ROUNDING_KCAL;
    const served = clamp(roundTo(kcalIn(after, portion) ?? 0, 1), ENTRY_KCAL);
    if (!agreed || served === logged) return [];
    const uneatenKcal = logged && roundTo((served * feed.uneatenKcal) / logged, 1);
    return [{ ...feed, kcal: served - uneatenKcal, uneatenKcal }];
  });
