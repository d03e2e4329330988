// Draws a chart's geometry: band, grid, goal, trend and readings, from back to front.
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { dayOf } from '@core/days';
import { dotsPath, trendPath, type ChartGeometry } from '@core/weights/chart';
import { useTimeZone } from '@/hooks/useClient';
import * as format from '@/text/format';
import { dataTones, opacity, space, textStyles, type Palette } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

/** Shared with the legend. */
export const markStyles = (palette: Palette) =>
  ({
    band: { fill: palette[dataTones.ideal], fillOpacity: opacity.band },
    goal: { stroke: palette.inkSoft, strokeWidth: 1.5, strokeDasharray: '5 4' },
    trend: { stroke: palette.ink, strokeWidth: 2, strokeLinejoin: 'round', fill: 'none' },
    readings: { stroke: palette[dataTones.weight], strokeWidth: 6, strokeLinecap: 'round' },
  }) as const;

const CROWDED_READINGS = 60;

interface Props {
  geometry: ChartGeometry;
  width: number;
  height: number;
  pickedId: string | undefined;
}

export function PlotMarks({ geometry, width, height, pickedId }: Props) {
  const palette = usePalette();
  const timeZone = useTimeZone();
  const marks = markStyles(palette);
  const { plot, points, band, goalY, yTicks } = geometry;
  const { fontFamily, fontSize } = textStyles.figureSmall;
  const labelAt = (x: number, y: number) => ({
    x,
    y,
    fontFamily,
    fontSize,
    fill: palette.inkQuiet,
  });
  const across = (y: number) => ({ x1: plot.left, x2: plot.right, y1: y, y2: y });
  const picked = points.find(({ weight }) => weight.id === pickedId);

  return (
    <Svg width={width} height={height}>
      {band && (
        <Path
          {...marks.band}
          d={`M${plot.left} ${band.top}H${plot.right}V${band.bottom}H${plot.left}Z`}
        />
      )}
      {yTicks.map(({ value, y }) => (
        <G key={value}>
          <Line {...across(y)} stroke={palette.hairline} />
          <Text {...labelAt(plot.left - space.sm, y + space.xs)} textAnchor="end">
            {format.number(value)}
          </Text>
        </G>
      ))}
      <Text {...labelAt(plot.left, height - space.xs)}>
        {format.date(dayOf(geometry.from, timeZone))}
      </Text>
      <Text {...labelAt(plot.right, height - space.xs)} textAnchor="end">
        {format.date(dayOf(geometry.to, timeZone))}
      </Text>
      {goalY !== null && <Line {...marks.goal} {...across(goalY)} />}
      {picked && (
        <Line x1={picked.x} x2={picked.x} y1={plot.top} y2={plot.bottom} stroke={palette.outline} />
      )}
      <Path
        {...marks.readings}
        {...(points.length > CROWDED_READINGS && { strokeWidth: 3 })}
        d={dotsPath(points)}
      />
      <Path {...marks.trend} d={trendPath(points)} />
      {picked && (
        <Circle
          cx={picked.x}
          cy={picked.y}
          r={6}
          fill={marks.readings.stroke}
          stroke={palette.ink}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
