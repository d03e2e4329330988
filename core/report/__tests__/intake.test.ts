import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, DAY_MS, dayOf } from '../../days';
import { householdClock } from '../../householdClock';
import { intakeOf, joinIntakes, meanIntake, NO_INTAKE } from '../intake';
import { splitAt } from '../period';

const NOVEMBER = { from: '2026-11-01', to: '2026-11-30' };
const fed = (at, kcal, kind = 'meal', foodName = null) => ({
  at: `2026-${at}:00.000Z`,
  kcal,
  kind,
  foodName,
});

test.each([
  'UTC',
  'Europe/London',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Katmandu',
  'Pacific/Apia',
])('finds the same days as dayOf in %s, through every change of clocks', (zone) => {
  // Samoa skipped 30 December 2011.
  const instants = Array.from({ length: 3000 }, (_, step) =>
    new Date(Date.parse('2011-01-10') + step * 175 * 60_000).toISOString(),
  );
  expect(instants.map(householdClock(zone).dayOf)).toEqual(instants.map((at) => dayOf(at, zone)));
});

test("counts each feed on its household's day, a 25-hour one too", () => {
  const feeds = [
    fed('11-01T03:59', 1),
    fed('11-01T04:00', 10),
    fed('11-02T04:59', 20),
    fed('11-02T05:00', 400),
  ];
  expect(intakeOf(feeds, NOVEMBER, 'America/New_York').days).toEqual([
    { day: '2026-11-01', kcal: 30, treatKcal: 0, mealCount: 2 },
    { day: '2026-11-02', kcal: 400, treatKcal: 0, mealCount: 1 },
  ]);
});

test('a day with no meal logged is unknown, but one whose meal was left is a real 0', () => {
  const feeds = [
    fed('11-01T08:00', 500),
    fed('11-01T09:00', 45, 'treat', 'Chew'),
    fed('11-01T10:00', 45, 'treat', 'Chew'),
    fed('11-01T11:00', 10, 'supplement', 'Chew'),
    fed('11-05T08:00', 45, 'treat', 'Chew'),
    fed('11-09T08:00', 0),
  ];
  const { days, foods } = intakeOf(feeds, NOVEMBER, 'UTC');
  expect(meanIntake(days)).toEqual({ kcal: 300, treatKcal: 45, treatPct: 15, dayCount: 2 });
  expect(meanIntake(days.slice(1))).toMatchObject({ kcal: 0, treatPct: null });
  expect(meanIntake([])).toBeNull();
  expect(foods).toEqual([
    { kind: 'meal', name: null, kcal: 500, dayCount: 2, lastDay: '2026-11-09' },
    { kind: 'treat', name: 'Chew', kcal: 135, dayCount: 2, lastDay: '2026-11-05' },
    { kind: 'supplement', name: 'Chew', kcal: 10, dayCount: 1, lastDay: '2026-11-01' },
  ]);
});

test("the server's days and the device's add up to the same, wherever they meet", () => {
  const feed = fc.record({
    at: fc.nat(40 * DAY_MS).map((ms) => new Date(Date.parse('2026-10-27') + ms).toISOString()),
    kind: fc.constantFrom('meal', 'treat', 'supplement'),
    foodName: fc.constantFrom(null, 'Kibble', '__proto__'),
    kcal: fc.nat(500),
  });
  const zone = 'America/New_York';
  fc.assert(
    fc.property(
      fc.array(feed, { size: 'medium' }),
      fc.integer({ min: -2, max: 32 }),
      (feeds, days) => {
        feeds.sort((a, b) => a.at.localeCompare(b.at));
        const { before, onward } = splitAt(NOVEMBER, addDays(NOVEMBER.from, days));
        const [earlier, later] = [before, onward].map((part) =>
          part ? intakeOf(feeds, part, zone) : NO_INTAKE,
        );
        expect(joinIntakes(earlier, later)).toEqual(intakeOf(feeds, NOVEMBER, zone));
      },
    ),
    { seed: 11 },
  );
});
