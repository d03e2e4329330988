import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dogOnADiet, MEMBER } from '../../__tests__/home';
import { clockTimeOf, daysBetween } from '../../days';
import { ALL_MEAL_NAMES, ALL_OFF } from '../choices';
import { wantedReminders } from '../schedule';

function meals(times = {}) {
  const each = Object.entries(ALL_OFF.meals.each).map(([name, { time }]) => [
    name,
    { isOn: times[name] !== null, time: times[name] ?? time },
  ]);
  return { ...ALL_OFF, meals: { isOn: true, each: Object.fromEntries(each) } };
}

const weighIn = (weekday) => ({ ...ALL_OFF, weighIn: { isOn: true, weekday, time: '09:00' } });

const lines = (home, choices) =>
  wantedReminders(home.ledger, choices, home.now).map(({ at, kind, meal, pets }) =>
    [at.slice(5, 16), meal ?? kind, ...pets.map(({ name }) => name)].join(' '),
  );

const on = (date, home, choices) => lines(home, choices).filter((line) => line.startsWith(date));
const today = (home, choices = meals()) =>
  on(home.today.slice(5), home, choices).map((line) => line.slice(6));

/** At 09:00 UTC on Friday 8 January 2027. */
function biscuitsHome(options?) {
  const home = dogOnADiet(options);
  home.saveFood({ kcalPer100g: 350 });
  return home;
}

function withMiso(mealsPerDay = 2) {
  const home = biscuitsHome({ pro: true });
  home.editPet({ id: randomUUID(), name: 'Miso', mealsPerDay });
  return home;
}

test('there are none until asked for', () => {
  expect(lines(biscuitsHome(), ALL_OFF)).toEqual([]);
});

describe('meals', () => {
  test.each([
    [1, ['18:00 only']],
    [2, ['08:00 breakfast', '18:00 dinner']],
    [3, ['08:00 breakfast', '12:30 lunch', '18:00 dinner']],
    [4, ['08:00 breakfast', '12:30 lunch', '18:00 dinner', '21:00 supper']],
  ])('%i a day have a reminder each', (mealsPerDay, expected) => {
    const home = biscuitsHome();
    home.editPet({ mealsPerDay });
    expect(today(home)).toEqual(expected.map((line) => `${line} Biscuit`));
  });

  test('one can be switched off alone', () => {
    expect(today(biscuitsHome(), meals({ breakfast: null }))).toEqual(['18:00 dinner Biscuit']);
  });

  test('one that anyone gave has none today, and has it again once undone', () => {
    const home = biscuitsHome();
    const { id } = home.as(MEMBER).log({ kind: 'meal', kcal: 252 });
    expect(today(home)).toEqual(['18:00 dinner Biscuit']);
    expect(on('01-09', home, meals())).toHaveLength(2);
    home.remove('feeds', id);
    expect(today(home)).toHaveLength(2);
  });

  test.each([
    ['a treat', { kind: 'treat', kcal: 20 }, 2],
    [
      'an early dinner, with breakfast never logged,',
      { kind: 'meal', kcal: 252, mealNumber: 2 },
      0,
    ],
    ["the whole day's food at breakfast", { kind: 'meal', kcal: 504 }, 0],
  ])('%s leaves what Today still offers', (_, entry, left) => {
    const home = biscuitsHome();
    home.log(entry);
    expect(today(home)).toHaveLength(left);
  });

  test('a pet with no food set has them too', () => {
    const home = dogOnADiet();
    home.log({ kind: 'meal', kcal: 200 });
    expect(today(home)).toEqual(['18:00 dinner Biscuit']);
  });

  test('a time has one reminder, for the pets that still wait', () => {
    const home = withMiso(3);
    home.log({ kind: 'meal', kcal: 252 });
    expect(today(home)).toEqual([
      '08:00 breakfast Miso',
      '12:30 lunch Miso',
      '18:00 dinner Biscuit Miso',
    ]);
  });

  test('different meals at one time share a reminder', () => {
    expect(today(withMiso(1))).toEqual(['08:00 breakfast Biscuit', '18:00 meal Biscuit Miso']);
  });
});

describe('who has none', () => {
  const both = { ...meals(), weighIn: weighIn(3).weighIn };
  const named = (home) => new Set(lines(home, both).flatMap((line) => line.split(' ').slice(2)));

  test('an archived pet', () => {
    const home = withMiso();
    home.editPet({ archived: true });
    expect(named(home)).toEqual(new Set(['Miso']));
  });

  test('a pet that became read-only when Pro ended', () => {
    const home = withMiso();
    home.ledger.household.proExpiresAt = '2027-01-09T00:00:00.000Z';
    expect(named(home)).toEqual(new Set(['Biscuit', 'Miso']));
    home.pass(1);
    expect(named(home)).toEqual(new Set(['Biscuit']));
  });

  test('a read-only member', () => {
    const home = biscuitsHome().as(MEMBER);
    expect(named(home)).toEqual(new Set(['Biscuit']));
    home.ledger.household.members = [
      { userId: randomUUID(), joinedAt: '2026-01-01' },
      { userId: MEMBER, joinedAt: '2026-02-01' },
    ];
    expect(lines(home, both)).toEqual([]);
  });
});

describe('the weigh-in', () => {
  test.each([
    ['that day', 5, '01-15'],
    ['the day before', 6, '01-16'],
    ['two days before', 7, '01-17'],
    ['three days before', 1, '01-11'],
  ])('after a weight %s (weekday %i) is next on %s', (_, weekday, date) => {
    expect(lines(biscuitsHome(), weighIn(weekday))[0]).toBe(`${date}T09:00 weighIn Biscuit`);
  });

  test('stands for the rest of its week, until every pet is weighed', () => {
    const home = withMiso();
    home.pass(5);
    expect(lines(home, weighIn(1))[0]).toBe('01-11T09:00 weighIn Biscuit Miso');
    home.weigh(19.8);
    expect(lines(home, weighIn(1))[0]).toBe('01-11T09:00 weighIn Miso');
  });

  test('runs for four weeks, and then says that it has paused', () => {
    expect(lines(biscuitsHome(), weighIn(1)).slice(3)).toEqual([
      '02-01T09:00 weighIn Biscuit',
      '02-08T09:00 pause',
    ]);
  });
});

describe("the household's clock", () => {
  function inNewYork(now) {
    const home = biscuitsHome({ timeZone: 'America/New_York' });
    return Object.assign(home, { now });
  }

  test('decides which day a meal belongs to', () => {
    const home = biscuitsHome({ timeZone: 'Pacific/Auckland' });
    home.log({ kind: 'meal', kcal: 252 });
    home.now = '2027-01-08T18:00:00.000Z';
    expect(lines(home, meals())[0]).toBe('01-08T19:00 breakfast Biscuit');
  });

  test('is followed across a change to summer time', () => {
    const found = lines(inNewYork('2027-03-13T06:00:00.000Z'), meals({ dinner: null }));
    expect(found.slice(0, 2)).toEqual([
      '03-13T13:00 breakfast Biscuit',
      '03-14T12:00 breakfast Biscuit',
    ]);
  });

  test('gives one reminder for a time that is skipped, and one for a time that comes twice', () => {
    const at = (breakfast) => meals({ breakfast, dinner: null });
    expect(on('03-14', inNewYork('2027-03-13T06:00:00.000Z'), at('02:30'))).toEqual([
      '03-14T07:30 breakfast Biscuit',
    ]);
    expect(on('11-07', inNewYork('2027-11-06T06:00:00.000Z'), at('01:30'))).toHaveLength(1);
  });
});

test('any choices fit in what iOS keeps, and leave no meal out before the pause', () => {
  const time = fc.constantFrom('00:00', '06:15', '08:00', '12:30', '18:00', '21:00', '23:59');
  const times = fc.record(Object.fromEntries(ALL_MEAL_NAMES.map((name) => [name, time])));
  const zone = fc.constantFrom('UTC', 'Europe/London', 'Asia/Kathmandu', 'Australia/Lord_Howe');
  const [weekday, hours] = [fc.integer({ min: 1, max: 7 }), fc.nat(365 * 24)];
  const count = fc.integer({ min: 1, max: 4 });
  fc.assert(
    fc.property(times, zone, weekday, hours, count, (chosen, timeZone, day, later, mealsPerDay) => {
      const home = withMiso(1);
      home.editPet({ mealsPerDay });
      home.ledger.household.timeZone = timeZone;
      home.pass(later / 24);
      const choices = { ...meals(chosen), weighIn: weighIn(day).weighIn };
      const coming = wantedReminders(home.ledger, choices, home.now).filter(
        ({ at }) => at > home.now,
      );

      expect(coming.length).toBeLessThanOrEqual(64);
      expect(new Set(coming.map(({ kind, at }) => kind + at)).size).toBe(coming.length);
      expect(coming.at(-1).kind).toBe('pause');
      expect(daysBetween(home.now, coming.at(-1).at)).toBeGreaterThan(10);

      const misos = coming.filter(
        ({ kind, pets }) => kind === 'meal' && pets.at(-1).name === 'Miso',
      );
      expect(new Set(misos.map(({ at }) => clockTimeOf(at, timeZone)))).toEqual(
        new Set([chosen.only]),
      );
      const marks = [home.now, ...misos.map(({ at }) => at), coming.at(-1).at];
      const gaps = marks.slice(1).map((at, index) => daysBetween(marks[index], at));
      expect(Math.max(...gaps)).toBeLessThanOrEqual(25 / 24);
    }),
    { seed: 64, numRuns: 60 },
  );
});
