import { describe, expect, test } from 'vitest';
import { addDays } from '../../days';
import { chartGeometry, nearestPoint, timeTicks } from '../chart';
import { firstInRange } from '../ranges';
import { isUnlikelyFor, surprisingJump } from '../checks';
import { trendKgAt } from '../trend';

const weekly = (...kgs) =>
  kgs.map((kg, week) => ({
    id: `w${week}`,
    kg,
    at: `${addDays('2026-11-06', week * 7)}T08:00:00.000Z`,
  }));

test('the trend is the average of the last seven entries', () => {
  const weights = weekly(1, 2, 3, 4, 5, 6, 7, 8, 9);
  expect([0, 1, 6, 8].map((index) => trendKgAt(weights, index))).toEqual([1, 1.5, 4, 6]);
});

describe('a surprising weight', () => {
  const at = '2027-01-08T08:00:00.000Z';

  test('is more than 10% from the last', () => {
    expect(surprisingJump(weekly(20), { id: 'new', kg: 17, at })).toEqual({
      fromKg: 20,
      share: -0.15,
    });
    expect(surprisingJump(weekly(20), { id: 'new', kg: 22, at })).toBeNull();
    expect(surprisingJump([], { id: 'new', kg: 22, at })).toBeNull();
  });

  test('is judged against its own time, and never against itself', () => {
    const weights = weekly(10, 10.5, 20);
    expect(surprisingJump(weights, { ...weights[1], kg: 10.2 })).toBeNull();
    expect(surprisingJump(weights, { ...weights[2], kg: 10.9 })).toBeNull();
  });

  test("includes a Labrador's 85 lb typed as kg, but not a small puppy", () => {
    const range = { min: 24.9, max: 36.3 };
    expect(isUnlikelyFor(85, range, false)).toBe(true);
    expect(isUnlikelyFor(48, range, false)).toBe(false);
    expect(isUnlikelyFor(5, range, true)).toBe(false);
  });
});

describe('the chart', () => {
  const plot = { left: 0, right: 300, top: 0, bottom: 200 };
  const draw = (weights, more?) =>
    chartGeometry({ weights, first: 0, goalKg: null, bandKg: null, unit: 'kg', plot, ...more });

  test('needs two readings', () => {
    expect(draw(weekly(5))).toBeNull();
  });

  test("keeps a scale's noise small", () => {
    const [a, b] = draw(weekly(5, 5.1)).points;
    expect(a.y - b.y).toBeLessThanOrEqual(40);
  });

  test('holds the goal, and cuts the band to the plot', () => {
    const chart = draw(weekly(20, 19, 18), { goalKg: 16, bandKg: { min: 8, max: 17 } });
    expect(chart.yTicks.map(({ value }) => value)).toEqual([15, 16, 17, 18, 19, 20, 21]);
    expect(chart.goalY).toBe(chart.yTicks[1].y);
    expect(chart.band).toEqual({ top: chart.yTicks[2].y, bottom: 200 });
    expect(nearestPoint(chart.points, 170)).toMatchObject({ x: 150, weight: { kg: 19 } });
  });

  test('has dates between its ends only where there is room, and never one day twice', () => {
    const wide = { plot: { ...plot, right: 640 } };
    const daysOf = (chart) => timeTicks(chart).map(({ at, x }) => `${at.slice(5, 10)} at ${x}`);
    const weights = weekly(5, 5, 5, 5, 5);
    const narrow = draw(weights, { plot: { ...plot, right: 260 } });
    expect(daysOf(narrow)).toEqual(['11-06 at 0', '12-04 at 260']);
    expect(daysOf(draw(weights, wide)).slice(1, -1)).toEqual([
      '11-13 at 160',
      '11-20 at 320',
      '11-27 at 480',
    ]);
    const nextDay = { ...weights[1], at: '2026-11-07T09:00:00.000Z' };
    expect(daysOf(draw([weights[0], nextDay], wide))).toEqual(['11-06 at 0', '11-07 at 640']);
  });

  test('a range starts at its date, and earlier readings still feed its trend', () => {
    const weights = weekly(9, 9, 9, 9, 9, 8, 8, 8, 8, 8);
    const first = firstInRange(weights, '1M', '2027-01-08', 'UTC');
    const [point] = draw(weights, { first }).points;
    expect(point.weight.id).toBe('w5');
    expect(point.trendY).toBeLessThan(point.y);
  });
});
