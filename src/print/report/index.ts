// The vet report on paper: a first page that answers at a glance, then the records behind it.
import type { WeightUnit } from '@core/model/household';
import type { VetReport } from '@core/report/vetReport';
import { joined } from '@/text/describe';
import * as words from '@/text/describeReport';
import * as format from '@/text/format';
import { t } from '@/text/i18n';
import { asTyped, html } from '../html';
import { masthead } from '../parts';
import type { Printout } from '../printout';
import { chart } from './chart';
import { records } from './records';
import { REPORT_STYLES } from './styles';

const headline = ({ label, figure, note }: words.Headline) =>
  html`<div>
    <dt class="label">${label}</dt>
    <dd class="large">${figure}</dd>
    <dd class="soft">${note}</dd>
  </div>`;

const headlines = (row: words.Headline[]) =>
  html`<dl class="ruled headlines">${row.map(headline)}</dl>`;

export function reportPrintout(
  report: VetReport,
  unit: WeightUnit,
  ownerName: string | null,
): Printout {
  const { pet, period } = report;
  const gap = words.describeIntakeGap(report);
  const origin = joined(
    ownerName && t('report.owner', { name: ownerName }),
    t('report.madeOn', { date: format.date(report.today) }),
  );
  return {
    title: t('report.fileName', { name: pet.name, date: format.date(period.to) }),
    styles: REPORT_STYLES,
    body: html`
      ${masthead(t('report.title'), words.describePeriod(period))}
      <section class="patient">
        <h1>${asTyped(pet.name)}</h1>
        <p>${words.describePatient(report)}</p>
        <p class="soft">${origin}</p>
      </section>
      ${headlines(words.weightHeadlines(report, unit))}
      ${headlines([...words.careHeadlines(report, unit), ...words.intakeHeadlines(report)])}
      ${gap && html`<p class="ruled figure">${gap}</p>`}
      <section class="ruled">
        <p class="label">${words.dietLabel(report)}</p>
        ${words.describeDiet(report).map((line) => html`<p>${asTyped(line)}</p>`)}
      </section>
      ${chart(report, unit)}
      <footer class="ruled small">
        <p>${t('report.sources')}</p>
        <p>${t('common.disclaimer')}</p>
      </footer>
      <div class="${report.weights.length > 1 ? 'new-page' : ''}">${records(report, unit)}</div>
    `,
  };
}
