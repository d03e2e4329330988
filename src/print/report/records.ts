// The report's records in full, oldest first: weights, scores, plan versions and foods.
import type { Day } from '@core/model/fields';
import type { WeightUnit } from '@core/model/household';
import { roundTo } from '@core/numbers';
import type { VetReport } from '@core/report/vetReport';
import * as describe from '@/text/describe';
import { describeBudget, describeReason } from '@/text/describePlan';
import { describeAim, describeIntakeGap, describeScorer } from '@/text/describeReport';
import * as format from '@/text/format';
import { t } from '@/text/i18n';
import { asTyped, html } from '../html';
import { list, table } from './table';
import { weightLists } from './weights';

type PlanRow = VetReport['plans'][number];

const beneath = (text: string) => html`<p class="small">${text}</p>`;

const versions = ({ firstVersion, version }: PlanRow) =>
  firstVersion === version
    ? format.number(version)
    : t('units.range', { from: format.number(firstVersion), to: format.number(version) });

const eatenUnder = ({ eaten }: PlanRow) => (eaten ? format.kcal(eaten.kcal) : format.number(null));

export function records(report: VetReport, unit: WeightUnit) {
  const dated = ({ day }: { day: Day }) => [
    format.date(day),
    day < report.period.from && beneath(t('report.earlier')),
  ];
  const aimAndReason = (plan: PlanRow) => [
    describeAim(plan, unit),
    beneath(describeReason(report.pet, plan, unit)),
  ];

  const scores = table(report.scores, [
    ['date', 'figure', dated],
    ['score', 'figure', ({ score }) => describe.score(score)],
    ['weight', 'figure amount', ({ weightKg }) => format.weight(weightKg, unit)],
    ['source', 'wide', describeScorer],
  ]);
  const plans = table(report.plans, [
    ['from', 'figure', dated],
    ['version', 'figure', versions],
    ['budget', 'figure amount', describeBudget],
    ['eaten', 'figure amount', eatenUnder],
    ['aim', 'wide', aimAndReason],
  ]);
  const foods = table(report.foods, [
    ['food', 'wide', ({ name }) => asTyped(name) ?? t('report.unnamedFood')],
    ['kind', 'word', ({ kind }) => t(`log.kind.${kind}`)],
    ['dayCount', 'figure amount', ({ dayCount }) => format.number(dayCount)],
    ['perDay', 'figure amount', ({ kcal, dayCount }) => format.kcal(roundTo(kcal / dayCount, 1))],
    ['lastDay', 'figure amount', ({ lastDay }) => format.date(lastDay)],
  ]);

  return [
    weightLists(report.weights, unit),
    list('scores', scores),
    list('plans', plans),
    list('foods', foods, describeIntakeGap(report)),
  ];
}
