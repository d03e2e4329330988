import { expect, test } from 'vitest';
import { dogOnADiet } from '@core/__tests__/home';
import { weightAlerts } from '@core/alerts/weightAlerts';
import { addDays } from '@core/days';
import { sharedWeightAlerts } from '../sharedWeightAlerts';

function wasting() {
  const home = dogOnADiet();
  home.weighWeekly(19.4, 18.8, 18.2);
  return home;
}

test('the alerts are shared between callers, and stand after a meal', () => {
  const { file, today } = wasting();
  const alerts = sharedWeightAlerts(file, today);
  expect(alerts.rapidLoss).not.toBeNull();
  expect(sharedWeightAlerts({ ...file, feeds: [...file.feeds] }, today)).toBe(alerts);
});

test('they are worked out again when anything that they read changes', () => {
  const { file, today } = wasting();
  const others = [
    [{ ...file, weights: file.weights.slice(0, 2) }, today],
    [{ ...file, plans: [] }, today],
    [{ ...file, assessments: [] }, today],
    [{ ...file, pet: { ...file.pet, species: 'cat' } }, today],
    [file, addDays(today, 60)],
  ];
  for (const [other, day] of others) {
    const before = sharedWeightAlerts(file, today);
    const after = sharedWeightAlerts(other, day);
    expect(after).not.toBe(before);
    expect(after).toEqual(weightAlerts(other, day));
  }
});
