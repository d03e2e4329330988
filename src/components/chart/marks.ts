// A chart's geometry as SVG attributes, so that the screen and the printed report draw alike.
import { dayOf } from '@core/days';
import { dotsPath, linePath, timeTicks, trendPath, type ChartGeometry } from '@core/weights/chart';
import * as format from '@/text/format';
import { t } from '@/text/i18n';
import { dataTones, opacity, space, textStyles, type Palette } from '@/theme/tokens';

/** Shared with the legends. */
export const markStyles = (palette: Palette) =>
  ({
    band: { fill: palette[dataTones.ideal], fillOpacity: opacity.band },
    goal: { stroke: palette.inkSoft, strokeWidth: 1.5, strokeDasharray: '5 4' },
    trend: { stroke: palette.ink, strokeWidth: 2, strokeLinejoin: 'round', fill: 'none' },
    readings: { stroke: palette[dataTones.weight], strokeWidth: 6, strokeLinecap: 'round' },
    // Dotted and hollow, as what is modelled must not pass for what was measured.
    likely: {
      stroke: palette[dataTones.weight],
      strokeWidth: 2,
      strokeDasharray: '0.1 5',
      strokeLinecap: 'round',
      fill: 'none',
    },
    planned: { stroke: palette.inkSoft, strokeWidth: 1.5, fill: palette.page },
  }) as const;

export const diamondAt = (x: number, y: number) => `M${x} ${y - 5}l5 5l-5 5l-5 -5Z`;

const ROOM_FOR_A_DOT = 4;
const AXIS_WIDTH = 40;

/** What the labels leave of a chart's box. */
export const plotWithin = (width: number, height: number) => ({
  left: AXIS_WIDTH,
  right: width - space.sm,
  top: space.sm,
  bottom: height - space.xl,
});

/** Band, grid, goal, forecast, readings and trend, from back to front. */
export function chartPaths(geometry: ChartGeometry, palette: Palette) {
  const { plot, points, band, corridor, goalY, likely, plannedX, yTicks, ageTicks } = geometry;
  const marks = markStyles(palette);
  const across = (y: number) => `M${plot.left} ${y}H${plot.right}`;
  const innerDates = ageTicks.length > 1 ? ageTicks : timeTicks(geometry).slice(1, -1);
  const grid = [
    ...yTicks.map(({ y }) => across(y)),
    ...innerDates.map(({ x }) => `M${x} ${plot.top}V${plot.bottom}`),
  ];
  const isCrowded = ((points.at(-1)?.x ?? 0) - plot.left) / points.length < ROOM_FOR_A_DOT;
  return [
    band && { ...marks.band, d: `${across(band.top)}V${band.bottom}H${plot.left}Z` },
    corridor.length > 0 ? { ...marks.band, d: `${linePath(corridor)}Z` } : null,
    { stroke: palette.hairline, d: grid.join('') },
    goalY === null ? null : { ...marks.goal, d: across(goalY) },
    likely.length > 1 ? { ...marks.likely, d: linePath(likely) } : null,
    goalY === null || plannedX === null
      ? null
      : { ...marks.planned, d: diamondAt(plannedX, goalY) },
    { ...marks.readings, ...(isCrowded && { strokeWidth: 3 }), d: dotsPath(points) },
    { ...marks.trend, d: trendPath(points) },
  ].filter((path) => path !== null);
}

export function chartLabels(geometry: ChartGeometry, palette: Palette, timeZone: string) {
  const { plot, yTicks, ageTicks } = geometry;
  const { fontFamily, fontSize } = textStyles.figureSmall;
  const label = (text: string, x: number, y: number, textAnchor: 'start' | 'middle' | 'end') => ({
    text,
    place: { x, y, textAnchor, fontFamily, fontSize, fill: palette.inkQuiet },
  });
  const under = (text: string, x: number) => {
    const anchor =
      x - plot.left < space.xs ? 'start' : plot.right - x < space.md ? 'end' : 'middle';
    return label(text, x, plot.bottom + space.xl - space.xs, anchor);
  };
  return [
    ...yTicks.map(({ value, y }) =>
      label(format.number(value), plot.left - space.sm, y + space.xs, 'end'),
    ),
    ...(ageTicks.length > 1
      ? ageTicks.map(({ months, x }) => under(t('chart.age', { months }), x))
      : timeTicks(geometry).map(({ at, x }) => under(format.date(dayOf(at, timeZone)), x))),
  ];
}
