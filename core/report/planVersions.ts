// A report's plan versions, each with what was eaten under it.
import type { IntakeDay } from '../api/intake';
import type { Day } from '../model/fields';
import type { Plan } from '../model/plan';
import { roundTo, sum } from '../numbers';
import { meanIntake } from './intake';

type DatedPlan = Plan & { day: Day };

/** A plan with no goal follows each weigh-in, so a batch of old weights makes a run of versions. */
const isRestatedBy = (plan: DatedPlan, next: DatedPlan | undefined) =>
  plan.goalWeightKg === null && next?.day === plan.day && next.reason === plan.reason;

/** A row stands for the versions from `firstVersion` to its own. */
export function planRows(plans: DatedPlan[], days: IntakeDay[]) {
  const rows = plans.filter((plan, index) => !isRestatedBy(plan, plans[index + 1]));
  return rows.map((plan, index) => {
    const [before, next] = [rows[index - 1], rows[index + 1]];
    // A day belongs to the version in force at its end, as on the Today screen.
    const itsDays = days.filter(({ day }) => day >= plan.day && (!next || day < next.day));
    const firstVersion = before ? before.version + 1 : (plans[0] ?? plan).version;
    return { ...plan, firstVersion, eaten: meanIntake(itsDays) };
  });
}

/** The mean budget of the logged days. Null if there are none, or one had no plan. */
export function meanBudgetKcal(rows: ReturnType<typeof planRows>, days: IntakeDay[]) {
  if (!rows[0] || !days[0] || days[0].day < rows[0].day) return null;
  if (rows.some(({ status, eaten }) => status === 'paused' && eaten)) return null;
  const kcal = sum(rows.map(({ dailyKcal, eaten }) => dailyKcal * (eaten?.dayCount ?? 0)));
  return roundTo(kcal / days.length, 1);
}
