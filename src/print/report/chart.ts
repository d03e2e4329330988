// The report's weight chart and its legend. Each mark has a shape of its own, for black and white.
import type { WeightUnit } from '@core/model/household';
import type { VetReport } from '@core/report/vetReport';
import { chartGeometry } from '@core/weights/chart';
import { chartLabels, chartPaths, markStyles, plotWithin } from '@/components/chart/marks';
import * as format from '@/text/format';
import { t } from '@/text/i18n';
import { attributes, html, type Markup } from '../html';
import { path } from '../parts';
import { inks } from '../printout';

const [WIDTH, HEIGHT] = [680, 270];

const key = (label: string, mark: Markup | null) =>
  html`<span>${mark && html`<svg width="16" height="12">${mark}</svg>`}${label}</span>`;

export function chart({ chart: series, timeZone }: VetReport, unit: WeightUnit) {
  const geometry = chartGeometry({ ...series, unit, plot: plotWithin(WIDTH, HEIGHT) });
  if (!geometry) return html`<p class="ruled soft">${t('report.noChart')}</p>`;

  const { goalKg, bandKg } = series;
  const marks = markStyles(inks);
  const labels = chartLabels(geometry, inks, timeZone).map(
    ({ text, place }) => html`<text ${attributes(place)}>${text}</text>`,
  );
  const legend = [
    key(t('chart.weighIn'), path({ ...marks.readings, d: 'M8 6h0.01' })),
    key(t('chart.trendKey'), path({ ...marks.trend, d: 'M0 6h16' })),
    goalKg !== null &&
      key(
        t('pets.goal', { weight: format.roughWeight(goalKg, unit) }),
        path({ ...marks.goal, d: 'M1 6h16' }),
      ),
    bandKg &&
      key(
        t('chart.ideal', { range: format.weightRange(bandKg, unit) }),
        geometry.band && path({ ...marks.band, d: 'M0 0h16v12h-16Z' }),
      ),
  ];
  return html`<figure class="ruled">
    <p class="label">${t('report.chart', { unit: t(`units.${unit}`) })}</p>
    <svg class="plot" viewBox="0 0 ${WIDTH} ${HEIGHT}">
      ${chartPaths(geometry, inks).map(path)} ${labels}
    </svg>
    <figcaption class="small">${legend}</figcaption>
  </figure>`;
}
