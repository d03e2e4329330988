import { expect, test } from 'vitest';
import { addDays, dayBounds, daysBetween, weekAround, wholeMonthsBetween } from '../days';
import { dayTotals } from '../feeding/dayTotals';
import { dogOnADiet } from './home';

const timeZone = 'America/New_York';
const totalsOn = (home, day) => dayTotals(home.file, day, timeZone);

test('a meal at 02:00 UTC counts for the evening before in New York', () => {
  const home = dogOnADiet({ timeZone });
  home.log({ kind: 'meal', kcal: 200, at: '2027-01-08T03:00:00+01:00' });
  expect(totalsOn(home, '2027-01-07').eatenKcal).toBe(200);
  expect(totalsOn(home, '2027-01-08').eatenKcal).toBe(0);
});

test.each([
  ['2026-03-08', 23],
  ['2026-11-01', 25],
])('on %s, a day of %s hours, each hourly entry counts once', (day, hours) => {
  const home = dogOnADiet({ timeZone });
  const start = Date.parse(dayBounds(addDays(day, -1), timeZone).start);
  for (let hour = 0; hour < 48 + hours; hour++) {
    home.log({ kind: 'treat', kcal: 1, at: new Date(start + hour * 3_600_000).toISOString() });
  }
  const eaten = [-1, 0, 1, 2].map((offset) => totalsOn(home, addDays(day, offset)).eatenKcal);
  expect(eaten).toEqual([24, hours, 24, 0]);
});

test('a day with no midnight starts when its clocks do', () => {
  const { start, end } = dayBounds('2026-09-06', 'America/Santiago');
  expect(daysBetween(start, end) * 24).toBe(23);
});

test('yesterday keeps the budget that it had, and today starts at nothing eaten', () => {
  const home = dogOnADiet({ timeZone });
  home.log({ kind: 'meal', kcal: 550 });
  home.pass(1);
  home.setGoal(14.9);
  expect(totalsOn(home, '2027-01-08')).toMatchObject({ budgetKcal: 560, leftKcal: 10 });
  expect(totalsOn(home, '2027-01-09')).toMatchObject({ budgetKcal: 530, eatenKcal: 0 });
  expect(totalsOn(home, '2027-01-07')).toMatchObject({ budgetKcal: null, leftKcal: null });
});

test("a week starts on the locale's first day", () => {
  expect(weekAround('2027-01-03', 1)[0]).toBe('2026-12-28');
  expect(weekAround('2027-01-03', 7)[0]).toBe('2027-01-03');
});

test('a month of age is complete on its date', () => {
  expect(wholeMonthsBetween('2026-09-08', '2027-01-07')).toBe(3);
  expect(wholeMonthsBetween('2026-09-08', '2027-01-08')).toBe(4);
});
