import { describe, expect, test } from 'vitest';
import { addDays } from '../../days';
import { errorOf, fitOf, weeklyChangePct } from '../fit';
import { seriesOf } from '../series';

const on = (day) => `${addDays('2027-01-08', day)}T09:00:00.000Z`;
const weekly = (...kgs) => seriesOf(kgs.map((kg, week) => ({ at: on(7 * week), kg })));

test.each([
  ['a slip between two that agree', [5, 5.1, 11.2, 5], [5, 5.1, 5]],
  ['a slip at the start', [50, 5, 5.1], [5, 5.1]],
  ['two slips in a row', [5, 5, 11, 0.5, 5, 5], [5, 5, 5, 5]],
  ['a leap that nothing bears out yet', [5, 5.1, 4.3], [5, 5.1]],
  ['nothing of a leap that the next bears out', [5, 5.1, 4.3, 4.3], [5, 5.1, 4.3, 4.3]],
  ['nothing of a steep, steady loss', [5, 4.7, 4.4, 4.15], [5, 4.7, 4.4, 4.15]],
])('a series leaves out %s', (_, kgs, kept) => {
  expect(weekly(...kgs).readings.map(({ kg }) => kg)).toEqual(kept);
});

describe('a fit', () => {
  test('of two readings is their difference, by their times', () => {
    const fortnight = seriesOf([
      { at: on(0), kg: 20 },
      { at: on(14), kg: 19.602 },
    ]);
    expect(weeklyChangePct(fitOf(fortnight))).toBeCloseTo(-1, 4);
  });

  test('needs a day between its readings', () => {
    expect(
      fitOf(
        seriesOf([
          { at: on(0), kg: 20 },
          { at: on(0), kg: 19.9 },
        ]),
      ),
    ).toBeNull();
  });

  test('is surer of a scale that has proved steady', () => {
    const [steady, jumpy] = [0, 0.4].map((jump) =>
      fitOf(weekly(...Array.from({ length: 12 }, (_, week) => 20 + jump * (-1) ** week))),
    );
    expect(errorOf(jumpy)).toBeGreaterThan(2 * errorOf(steady));
  });

  test('expects a cut to speed up a loss before the scale can show it', () => {
    const series = weekly(20, 20.1, 19.9, 20, 20);
    const same = [{ startsAt: on(0), dailyKcal: 560 }];
    const cut = [...same, { startsAt: on(21), dailyKcal: 530 }];
    expect(fitOf(series, cut).slope - fitOf(series, same).slope).toBeCloseTo(-0.11, 2);
  });
});
