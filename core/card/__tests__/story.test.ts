import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dogOnADiet, homeWith } from '../../__tests__/home';
import { curveOf } from '../curve';
import { isAchievement, storyOf } from '../story';

function after(home, ...kgs) {
  for (const kg of kgs) {
    home.pass(21);
    home.weigh(kg);
  }
  return storyOf(home.file, 'UTC');
}

const told = ({ kind, start, now, milestone }) => [kind, start.kg, now.kg, milestone];
const TO_GOAL = [19, 18, 17, 16];

test('a pet with no weigh-in has no card', () => {
  expect(after(homeWith({}, null))).toBeNull();
});

describe('a diet from 20 kg to 16 kg', () => {
  test.each([
    ['just begun', [], 'aiming', null],
    ['going the wrong way', [20.4], 'aiming', null],
    ['short of a milestone', [19.6], 'nearingGoal', null],
    ['past its first 5%', [19], 'nearingGoal', 'first5pct'],
    ['a wobble short of it again', [19, 19.2], 'nearingGoal', 'first5pct'],
    ['clearly short of it again', [19, 19.5], 'nearingGoal', null],
    ['back from halfway', [19, 18, 18.8], 'nearingGoal', 'first5pct'],
    ['at its goal', TO_GOAL, 'finished', 'goal'],
    ['held near its goal', [...TO_GOAL, 15.8, 16.3], 'finished', 'goal'],
    ['drifting from its goal', [...TO_GOAL, 16.6], 'finished', 'idealBand'],
    ['regained', [...TO_GOAL, 17, 18.5], 'record', null],
    ['still losing after it ended', [...TO_GOAL, 15.5, 15], 'record', null],
  ])('%s', (_, kgs, kind, milestone) => {
    expect(told(after(dogOnADiet(), ...kgs))).toEqual([kind, 20, kgs.at(-1) ?? 20, milestone]);
  });

  test('ended early by an ideal score, it keeps its loss but is no longer halfway', () => {
    const home = dogOnADiet();
    after(home, 19, 17.5);
    home.score(5);
    expect(after(home)).toMatchObject({ kind: 'finished', goalKg: null, milestone: 'idealBand' });
  });

  test('it is not halfway once its goal has moved further off', () => {
    const home = dogOnADiet();
    home.setGoal(17.6);
    expect(after(home, 19, 18.8).milestone).toBe('halfway');
    home.setGoal(16);
    expect(after(home).milestone).toBe('first5pct');
  });

  test('a corrected start counts, and a deleted one is remembered', () => {
    const home = dogOnADiet();
    const [start] = home.file.weights;
    after(home, 19.6);
    home.log({ ...start, kg: 19.6 });
    expect(told(after(home))).toEqual(['aiming', 19.6, 19.6, null]);
    home.log(start);
    after(home, 19.4);
    home.remove('weights', start.id);
    expect(told(after(home))).toEqual(['nearingGoal', 20, 19.4, null]);
  });
});

test('a loss from before the diet is not credited to it', () => {
  const home = homeWith({}, 22);
  after(home, 21, 20);
  home.score(8);
  expect(told(after(home, 19.5))).toEqual(['nearingGoal', 20, 19.5, null]);
});

test('a thin pet is praised for a gain, and not for a loss', () => {
  const home = homeWith({}, 14);
  home.score(3);
  expect(told(after(home, 14.8))).toEqual(['nearingGoal', 14, 14.8, 'first5pct']);
  expect(told(after(home, 13.6))).toEqual(['aiming', 14, 13.6, null]);
});

test('a puppy is growing until it loses weight, and an adult starts afresh', () => {
  const home = homeWith({ birthDate: '2026-10-01' }, 5);
  expect(told(after(home, 7, 9))).toEqual(['growing', 5, 9, null]);
  expect(after(home, 8.2).kind).toBe('record');
  home.pass(300);
  expect(told(after(home, 17, 17.2))).toEqual(['steady', 17, 17.2, null]);
});

test('a weight is steady only if it stayed so', () => {
  expect(after(homeWith({}, 17)).kind).toBe('record');
  expect(after(homeWith({}, 17), 17.2, 16.9).kind).toBe('steady');
  expect(after(homeWith({}, 17), 18, 18.5, 17).kind).toBe('record');
});

const weighIns = fc.array(
  fc.integer({ min: 120, max: 230 }).map((tenths) => tenths / 10),
  { maxLength: 8 },
);

test('an adult that has had no diet is never praised for a change', () => {
  fc.assert(
    fc.property(weighIns, fc.boolean(), (kgs, isScored) => {
      const home = homeWith({}, 17);
      if (isScored) home.score(5);
      const story = after(home, ...kgs);
      expect([isAchievement(story), story.milestone]).toEqual([false, null]);
    }),
    { seed: 1 },
  );
});

test('on a diet, praise means a loss, and a milestone a weight near its mark', () => {
  const marksKg = { first5pct: 19, halfway: 18, idealBand: 18, goal: 16 };
  fc.assert(
    fc.property(weighIns, (kgs) => {
      const story = after(dogOnADiet(), ...kgs);
      const mostKg = story.milestone ? marksKg[story.milestone] * 1.03 : story.start.kg;
      expect(!isAchievement(story) || story.now.kg < mostKg).toBe(true);
    }),
    { seed: 1 },
  );
});

describe('the curve', () => {
  const plot = { left: 0, right: 900, top: 0, bottom: 300 };

  test('one weigh-in is a point above its goal', () => {
    const { path, start, goalY } = curveOf(after(dogOnADiet()), plot);
    expect(path).toBeNull();
    expect(goalY).toBeGreaterThan(start.y);
  });

  test('ten years of daily weights are a few bends inside the plot, without a mistyped one', () => {
    const { file } = homeWith({}, 17);
    const weights = Array.from({ length: 3650 }, (_, day) => ({
      id: String(day),
      at: new Date(Date.UTC(2017, 0, day)).toISOString(),
      kg: day === 900 ? 170 : 17 + day / 1000,
    }));
    const { path, start, end } = curveOf(storyOf({ ...file, weights }, 'UTC'), plot);
    expect(path.match(/Q/g)).toHaveLength(16);
    expect([start.x, end.x]).toEqual([0, 900]);
    expect(start.y - end.y).toBeGreaterThan(200);
  });
});
