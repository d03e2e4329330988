// The vet report's first page in words, for the paper and for the screen that shows what it holds.
import type { Period } from '@core/api/intake';
import { bandOf } from '@core/coaching/bodyCondition';
import { isVetsFigure } from '@core/coaching/budget';
import { isOnHold } from '@core/coaching/course';
import { calendarDaysBetween, dayOf } from '@core/days';
import type { WeightEntry } from '@core/model/entry';
import type { WeightUnit } from '@core/model/household';
import type { Plan } from '@core/model/plan';
import { roundTo } from '@core/numbers';
import { dayCount } from '@core/report/period';
import type { VetReport } from '@core/report/vetReport';
import * as describe from './describe';
import { describeEnergy } from './describeFood';
import { describeBudget } from './describePlan';
import * as format from './format';
import { t } from './i18n';

export interface Headline {
  label: string;
  figure: string;
  note: string | null;
}

const headline = (label: string, figure: string | null, note: string | null): Headline => ({
  label,
  figure: figure ?? format.number(null),
  note,
});

const lines = (...parts: (string | false | null)[]) => parts.filter(Boolean).join('\n');

function signedPercent(value: number) {
  const size = roundTo(Math.abs(value), 0.1);
  return `${size === 0 ? '' : value < 0 ? '−' : '+'}${format.percent(size)}`;
}

export const describePeriod = ({ from, to }: Period) =>
  from === to
    ? format.date(to)
    : t('report.dates', { from: format.date(from), to: format.date(to) });

function ageAtEnd({ pet, period }: VetReport) {
  if (!pet.birthDate) return t('report.age.unknown');
  return t(`report.age.${pet.birthDateIsRough ? 'rough' : 'exact'}`, {
    age: describe.age(pet, period.to),
    date: format.date(pet.birthDate),
  });
}

export function describePatient(report: VetReport) {
  const { pet } = report;
  return describe.joined(
    t(`petForm.${pet.species}`),
    describe.breedName(pet),
    t(`report.sex.${pet.sex}.${pet.neutered ? 'neutered' : 'intact'}`),
    ageAtEnd(report),
    t('report.activity', { level: t(`petForm.activityLevel.${pet.activity}`) }),
    report.endsToday && describe.conditions(pet),
  );
}

export function describeAim(plan: Plan, unit: WeightUnit) {
  if (plan.status === 'paused') return t('report.aim.paused');
  const aim = t(`report.aim.${plan.direction}`, {
    rate: format.percent(plan.weeklyRatePct ?? 0),
    goal: format.roughWeight(plan.goalWeightKg ?? plan.startWeightKg, unit),
  });
  return describe.joined(!isOnHold(plan) && aim, isVetsFigure(plan) && t('report.aim.vet'));
}

export function weightHeadlines(report: VetReport, unit: WeightUnit): Headline[] {
  const { weightBefore, timeZone } = report;
  const { first, last, rate, recentRate } = report.weight;
  const tense = report.endsToday ? 'current' : 'past';
  const dateOf = ({ at }: WeightEntry) => format.date(dayOf(at, timeZone));
  const days = first ? calendarDaysBetween(first.at, last.at, timeZone) : 0;
  const lastKnown =
    weightBefore &&
    t('report.weighedBefore', {
      weight: format.weight(weightBefore.kg, unit),
      date: dateOf(weightBefore),
    });
  const lately =
    recentRate &&
    t('report.recentRate', {
      rate: signedPercent(recentRate.pct),
      date: format.dayAndMonth(dayOf(recentRate.since.at, timeZone)),
    });

  return [
    headline(
      t(`report.weight.${tense}.first`),
      first && format.weight(first.kg, unit),
      first && dateOf(first),
    ),
    headline(
      t(`report.weight.${tense}.last`),
      last && format.weight(last.kg, unit),
      last ? lines(dateOf(last), unit !== 'kg' && format.weight(last.kg, 'kg')) : lastKnown,
    ),
    headline(
      t('report.change'),
      first && format.weightChange(first.kg, last.kg, unit),
      first &&
        t('report.changeOver', {
          percent: signedPercent(100 * (last.kg / first.kg - 1)),
          days: format.number(days),
          count: days,
        }),
    ),
    headline(
      t('report.weeklyRate'),
      rate && signedPercent(rate.pct),
      rate ? lines(t('report.onAverage'), lately) : t('report.noRate'),
    ),
  ];
}

export function careHeadlines(report: VetReport, unit: WeightUnit): Headline[] {
  const score = report.scores.at(-1) ?? null;
  const plan = report.plans.at(-1) ?? null;
  return [
    headline(
      t('assessment.title'),
      score && t('assessment.score', { score: score.score }),
      score
        ? lines(
            t(`assessment.band.${bandOf(score.score)}`),
            describeScorer(score),
            format.date(score.day),
          )
        : t('assessment.none'),
    ),
    headline(t('report.plan'), plan && describeBudget(plan), plan && describeAim(plan, unit)),
  ];
}

export const describeScorer = ({ steps }: VetReport['scores'][number]) =>
  t(`report.scoredBy.${steps ? 'owner' : 'vet'}`);

export function intakeHeadlines(report: VetReport): Headline[] {
  const { eaten, partialDayCount, plannedKcal, intakeCovers } = report;
  const count = intakeCovers ? dayCount(intakeCovers) : 0;
  const logged = format.number(eaten?.dayCount ?? 0);
  const treatPct = eaten?.treatPct ?? null;
  return [
    headline(
      t('report.intake'),
      eaten && format.kcal(eaten.kcal),
      lines(
        intakeCovers && t('report.loggedDays', { logged, days: format.number(count), count }),
        partialDayCount > 0 && t('report.partialDays', { days: format.number(partialDayCount) }),
        plannedKcal !== null && t('report.planned', { kcal: format.kcal(plannedKcal) }),
      ),
    ),
    headline(
      t('report.treats'),
      treatPct === null ? null : format.percent(treatPct),
      eaten && t('plan.aDay', { amount: format.kcal(eaten.treatKcal) }),
    ),
  ];
}

export const dietLabel = ({ guide, pet }: VetReport) =>
  describe.joined(t('report.food'), guide && t('report.meals', { count: pet.mealsPerDay }));

/** A line a food: today's menu, or else what was last logged. */
export function describeDiet({ guide, lastFed }: VetReport): string[] {
  if (guide) {
    return guide.rations.map(({ food, unit, perDay }) =>
      describe.joined(
        food.name,
        t('plan.aDay', { amount: format.portion({ amount: perDay, unit }) }),
        describeEnergy(food),
      ),
    );
  }
  const logged = lastFed.flatMap(({ name, lastDay }) =>
    name ? t('report.lastFed', { name, date: format.date(lastDay) }) : [],
  );
  return logged.length > 0 ? logged : [format.number(null)];
}

/** Null if every finished day of the period was looked at. */
export function describeIntakeGap({ lacksIntake, intakeCovers }: VetReport) {
  if (!lacksIntake) return null;
  return intakeCovers
    ? t('report.partIntake', { dates: describePeriod(intakeCovers) })
    : t('report.noIntake');
}
