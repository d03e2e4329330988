// A chart's geometry as SVG attributes, so that the screen and the printed report draw alike.
import { dayOf } from '@core/days';
import { dotsPath, timeTicks, trendPath, type ChartGeometry } from '@core/weights/chart';
import * as format from '@/text/format';
import { dataTones, opacity, space, textStyles, type Palette } from '@/theme/tokens';

/** Shared with the legends. */
export const markStyles = (palette: Palette) =>
  ({
    band: { fill: palette[dataTones.ideal], fillOpacity: opacity.band },
    goal: { stroke: palette.inkSoft, strokeWidth: 1.5, strokeDasharray: '5 4' },
    trend: { stroke: palette.ink, strokeWidth: 2, strokeLinejoin: 'round', fill: 'none' },
    readings: { stroke: palette[dataTones.weight], strokeWidth: 6, strokeLinecap: 'round' },
  }) as const;

const CROWDED_READINGS = 60;
const AXIS_WIDTH = 40;

/** What the labels leave of a chart's box. */
export const plotWithin = (width: number, height: number) => ({
  left: AXIS_WIDTH,
  right: width - space.sm,
  top: space.sm,
  bottom: height - space.xl,
});

/** Band, grid, goal, readings and trend, from back to front. */
export function chartPaths(geometry: ChartGeometry, palette: Palette) {
  const { plot, points, band, goalY, yTicks } = geometry;
  const marks = markStyles(palette);
  const across = (y: number) => `M${plot.left} ${y}H${plot.right}`;
  const innerDates = timeTicks(geometry).slice(1, -1);
  const grid = [
    ...yTicks.map(({ y }) => across(y)),
    ...innerDates.map(({ x }) => `M${x} ${plot.top}V${plot.bottom}`),
  ];
  const isCrowded = points.length > CROWDED_READINGS;
  return [
    band && { ...marks.band, d: `${across(band.top)}V${band.bottom}H${plot.left}Z` },
    { stroke: palette.hairline, d: grid.join('') },
    goalY === null ? null : { ...marks.goal, d: across(goalY) },
    { ...marks.readings, ...(isCrowded && { strokeWidth: 3 }), d: dotsPath(points) },
    { ...marks.trend, d: trendPath(points) },
  ].filter((path) => path !== null);
}

export function chartLabels(geometry: ChartGeometry, palette: Palette, timeZone: string) {
  const { plot, yTicks } = geometry;
  const { fontFamily, fontSize } = textStyles.figureSmall;
  const label = (text: string, x: number, y: number, textAnchor: 'start' | 'middle' | 'end') => ({
    text,
    place: { x, y, textAnchor, fontFamily, fontSize, fill: palette.inkQuiet },
  });
  return [
    ...yTicks.map(({ value, y }) =>
      label(format.number(value), plot.left - space.sm, y + space.xs, 'end'),
    ),
    ...timeTicks(geometry).map(({ at, x }, index, { length }) => {
      const anchor = index === 0 ? 'start' : index === length - 1 ? 'end' : 'middle';
      return label(format.date(dayOf(at, timeZone)), x, plot.bottom + space.xl - space.xs, anchor);
    }),
  ];
}
