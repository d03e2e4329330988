import { expect, test } from 'vitest';
import { homeWith, MEMBER } from '../../__tests__/home';
import { fastOf } from '../appetite';

const note = (home, hoursAgo, more?) =>
  home.send({
    type: 'noteAppetite',
    petId: home.petId,
    notEatingSince: hoursAgo && new Date(Date.parse(home.now) - hoursAgo * 3_600_000).toISOString(),
    ...more,
  });

const STEPS = {
  ate: (home) => home.log({ kind: 'meal', kcal: 100 }),
  nibbled: (home) => home.log({ kind: 'meal', kcal: 25, uneatenKcal: 75 }),
  left: (home) => home.log({ kind: 'meal', kcal: 0, uneatenKcal: 100 }),
  diabetic: (home) => home.setHealth('diabetic'),
  treat: (home) => home.log({ kind: 'treat', kcal: 2 }),
  'not eating for 12': (home) => note(home.as(MEMBER), 12),
  'not eating for 24': (home) => note(home, 24),
  'eating again': (home) => note(home, null),
};

/** From 09:00. A number passes that many hours. */
function stateAfter(steps, details = {}) {
  const home = homeWith({ species: 'cat', range: [3.5, 5.5], ...details }, 5);
  for (const step of steps) {
    if (STEPS[step]) STEPS[step](home);
    else home.pass(step / 24);
  }
  return fastOf(home.file, home.now, 'UTC')?.state ?? 'fine';
}

test.each([
  [['ate', 100], 'fine'],
  [['nibbled', 9, 'nibbled', 15, 'nibbled'], 'fine'],
  [['ate', 9, 'left'], 'watched'],
  [['ate', 9, 'left', 48], 'watched'],
  [['ate', 9, 'left', 14, 'left'], 'watched'],
  [['ate', 9, 'left', 15, 'left'], 'urgent'],
  [['ate', 9, 'left', 14, 'left', 1], 'urgent'],
  [['ate', 24, 'left', 1, 'left'], 'watched'],
  [['left', 9, 'left'], 'watched'],
  [['left', 9, 'left', 15], 'urgent'],
  [['left', 24, 'left'], 'urgent'],
  [['left', 9, 'treat', 15, 'left'], 'urgent'],
  [['left', 9, 'ate', 15, 'left'], 'watched'],
  [['left', 120, 'left'], 'watched'],
  [['left', 24, 'left', 1, 'ate'], 'served'],
  [['left', 24, 'left', 1, 'ate', 8, 'ate'], 'fine'],
  [['left', 24, 'left', 1, 'nibbled'], 'fine'],
  [['left', 24, 'left', 'eating again'], 'fine'],
  [['ate', 'left'], 'fine'],
  [['not eating for 12', 11], 'watched'],
  [['not eating for 12', 12], 'urgent'],
  [['ate', 1, 'not eating for 24'], 'urgent'],
  [['not eating for 24', 1, 'left'], 'urgent'],
  [['not eating for 12', 1, 'ate'], 'fine'],
  [['not eating for 24', 1, 'ate'], 'served'],
  [['not eating for 24', 1, 'ate', 'eating again'], 'fine'],
  [['not eating for 24', 'eating again'], 'fine'],
])('a cat after %j is %s', (steps, state) => {
  expect(stateAfter(steps)).toBe(state);
});

test('a dog that leaves its meals raises no alert', () => {
  expect(stateAfter(['left', 24, 'left'], { species: 'dog' })).toBe('fine');
});

test('a word from an offline phone does not overrule a later one', () => {
  const home = homeWith({ species: 'cat' }, 5);
  const editedAt = home.now;
  note(home, 24);
  note(home, null, { editedAt });
  expect(fastOf(home.file, home.now, 'UTC').state).toBe('urgent');
});

test('a diabetic cat cannot wait at all, nor a kitten past half a day', () => {
  expect(stateAfter(['diabetic', 'left'])).toBe('urgent');
  expect(stateAfter(['not eating for 12', 0.1], { birthDate: '2026-11-01' })).toBe('urgent');
});

test('the day is counted from the meal before the one that was left', () => {
  const home = homeWith({ species: 'cat' }, 5);
  const { at } = STEPS.ate(home);
  home.pass(0.4);
  STEPS.left(home);
  expect(fastOf(home.file, home.now, 'UTC')).toMatchObject({ since: at, state: 'watched' });
});
