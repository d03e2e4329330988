// The columns of each CSV file. Programs read these headings, so they are never translated.
import { bandOf } from '../coaching/bodyCondition';
import { budgetOf } from '../coaching/planHistory';
import type { Ledger } from '../model/ledger';
import { roundTo } from '../numbers';
import { personCell, textCell, weightCell, wordsCell } from './cells';
import { csvOf } from './csv';

export function weightsCsv(ledger: Ledger) {
  const { units } = ledger.user;
  return csvOf(ledger, {
    itemsOf: (file) => file.weights,
    timeOf: ({ at }) => at,
    columns: {
      [`Weight (${units})`]: ({ kg }) => weightCell(kg, units),
      Note: ({ note }) => textCell(note),
      'Logged by': ({ userId }) => personCell(userId, ledger.household),
    },
  });
}

export const feedingCsv = (ledger: Ledger) =>
  csvOf(ledger, {
    itemsOf: (file) => file.feeds,
    timeOf: ({ at }) => at,
    columns: {
      Type: ({ kind }) => kind,
      'Meal number': ({ mealNumber }) => mealNumber,
      Food: ({ foodName }) => textCell(foodName),
      'Amount served': ({ portion }) => portion && portion.amount,
      Unit: ({ portion }) => portion && portion.unit,
      'Eaten (kcal)': ({ kcal }) => kcal,
      'Uneaten (kcal)': ({ uneatenKcal }) => uneatenKcal,
      Note: ({ note }) => textCell(note),
      'Logged by': ({ userId }) => personCell(userId, ledger.household),
    },
  });

const ANSWERS = { 1: 'thin', 2: 'ideal', 3: 'heavy' };

export function bodyChecksCsv(ledger: Ledger) {
  const { units } = ledger.user;
  return csvOf(ledger, {
    itemsOf: (file) => file.assessments,
    timeOf: ({ createdAt }) => createdAt,
    columns: {
      'Score (1-9)': ({ score }) => score,
      Band: ({ score }) => bandOf(score),
      'Scored by': ({ steps }) => (steps ? 'owner' : 'vet'),
      Ribs: ({ steps }) => steps && ANSWERS[steps[0]],
      Waist: ({ steps }) => steps && ANSWERS[steps[1]],
      Tuck: ({ steps }) => steps && ANSWERS[steps[2]],
      [`Weight (${units})`]: ({ weightKg }) => weightCell(weightKg, units),
      'Logged by': ({ userId }) => personCell(userId, ledger.household),
    },
  });
}

export function plansCsv(ledger: Ledger) {
  const { units } = ledger.user;
  return csvOf(ledger, {
    itemsOf: (file) => file.plans,
    timeOf: ({ startsAt }) => startsAt,
    columns: {
      Version: ({ version }) => version,
      Reason: ({ reason }) => (reason === 'assessment' ? 'body check' : wordsCell(reason)),
      Status: ({ status }) => status,
      Direction: ({ direction }) => direction,
      Method: ({ working }) => wordsCell(working.method),
      // A paused version keeps the budget that it stopped, which must not read as one to feed.
      'Budget (kcal a day)': budgetOf,
      'Food (g a day)': ({ status, gramsPerDay }) => (status === 'paused' ? null : gramsPerDay),
      [`Start weight (${units})`]: ({ startWeightKg }) => weightCell(startWeightKg, units),
      [`Goal weight (${units})`]: ({ goalWeightKg }) => weightCell(goalWeightKg, units),
      'Goal date': ({ goalDate }) => goalDate,
      'Planned pace (% a week)': ({ weeklyRatePct }) => weeklyRatePct,
      'Measured change (% a week)': ({ review }) => review && roundTo(review.weeklyChangePct, 0.01),
    },
  });
}
