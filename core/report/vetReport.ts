// The facts of a vet report: a pet's records over a period, and where it stood at the end of it.
import type { Intake, LoggedFood, Period } from '../api/intake';
import { budgetOf, grownUpVersion } from '../coaching/planHistory';
import { chartBandKg, firstAdultIndex } from '../coaching/standing';
import { during } from '../feeding/dayTotals';
import { feedingGuide } from '../feeding/guide';
import { feedKind } from '../model/entry';
import type { Day, Instant } from '../model/fields';
import type { PetFile } from '../model/ledger';
import { householdClock } from '../householdClock';
import { meanIntake } from './intake';
import { periodBounds } from './period';
import { meanBudgetKcal, planRows } from './planVersions';
import { weightSummary } from './weightSummary';

export interface KnownIntake extends Intake {
  /** The days that were looked at. Null if none could be. */
  covers: Period | null;
}

export interface ReportRequest {
  file: PetFile;
  period: Period;
  intake: KnownIntake;
  today: Day;
  timeZone: string;
}

/** The file without what came after the period. */
function fileAtEnd({ file, period, timeZone }: ReportRequest, end: Instant): PetFile {
  const plans = file.plans.concat(grownUpVersion(file, period.to, timeZone) ?? []);
  return {
    ...file,
    weights: file.weights.filter(({ at }) => at < end),
    assessments: file.assessments.filter(({ createdAt }) => createdAt < end),
    plans: plans.filter(({ startsAt }) => startsAt < end),
  };
}

/** The record that stood at `start`, and those that followed it. */
function standingFrom<Item>(start: Instant, items: Item[], timeOf: (item: Item) => Instant) {
  const standing = items.findLastIndex((item) => timeOf(item) <= start);
  return items.slice(Math.max(0, standing));
}

const byKindThenUse = (a: LoggedFood, b: LoggedFood) =>
  feedKind.options.indexOf(a.kind) - feedKind.options.indexOf(b.kind) || b.dayCount - a.dayCount;

export function vetReport(request: ReportRequest) {
  const { period, intake, today, timeZone } = request;
  const bounds = periodBounds(period, timeZone);
  const { dayOf } = householdClock(timeZone);
  const file = fileAtEnd(request, bounds.end);
  const { pet, foods } = file;
  const weights = during(file.weights, bounds);
  const plan = file.plans.at(-1) ?? null;
  const budgetKcal = plan && budgetOf(plan);
  const endsToday = period.to >= today;
  const versions = standingFrom(bounds.start, file.plans, ({ startsAt }) => startsAt).map(
    (version) => ({ ...version, day: dayOf(version.startsAt) }),
  );
  const plans = planRows(versions, intake.days);
  const lastMealDay = intake.days.at(-1)?.day;

  return {
    pet,
    period,
    today,
    timeZone,
    endsToday,
    weight: weightSummary(weights, timeZone),
    /** The newest weigh-in from before the period. */
    weightBefore: file.weights.at(-weights.length - 1) ?? null,
    chart: {
      weights: file.weights,
      first: file.weights.length - weights.length,
      firstAdult: firstAdultIndex(file),
      goalKg: plan?.goalWeightKg ?? null,
      bandKg: chartBandKg(file, period.to, timeZone),
    },
    /** Saved foods keep no history, so only the logs tell what a past period was fed. */
    guide: budgetKcal && endsToday ? feedingGuide(budgetKcal, foods, pet.mealsPerDay) : null,
    lastFed: intake.foods.filter(({ kind, lastDay }) => kind === 'meal' && lastDay === lastMealDay),
    eaten: meanIntake(intake.days),
    /** Logged days with a meal missing, which may make the mean too low. */
    partialDayCount: intake.days.filter(({ mealCount }) => mealCount < pet.mealsPerDay).length,
    plannedKcal: meanBudgetKcal(plans, intake.days),
    intakeCovers: intake.covers,
    /** Whether some of the period's finished days could not be looked at. */
    lacksIntake: period.from < (intake.covers?.from ?? today),

    weights: weights.map((weight) => ({ ...weight, day: dayOf(weight.at) })),
    scores: standingFrom(bounds.start, file.assessments, ({ createdAt }) => createdAt).map(
      (assessment) => ({ ...assessment, day: dayOf(assessment.createdAt) }),
    ),
    plans,
    foods: [...intake.foods].sort(byKindThenUse),
  };
}

export type VetReport = ReturnType<typeof vetReport>;
