// Draws a chart's geometry, and rings the reading that is picked.
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import type { ChartGeometry } from '@core/weights/chart';
import { useTimeZone } from '@/hooks/useClient';
import { dataTones } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { chartLabels, chartPaths } from './marks';

interface Props {
  geometry: ChartGeometry;
  width: number;
  height: number;
  pickedId?: string;
}

export function PlotMarks({ geometry, width, height, pickedId }: Props) {
  const palette = usePalette();
  const timeZone = useTimeZone();
  const { plot, points } = geometry;
  const picked = points.find(({ weight }) => weight.id === pickedId);

  return (
    <Svg width={width} height={height}>
      {picked && (
        <Line x1={picked.x} x2={picked.x} y1={plot.top} y2={plot.bottom} stroke={palette.outline} />
      )}
      {chartPaths(geometry, palette).map((path, index) => (
        <Path key={index} {...path} />
      ))}
      {chartLabels(geometry, palette, timeZone).map(({ text, place }, index) => (
        <Text key={index} {...place}>
          {text}
        </Text>
      ))}
      {picked && (
        <Circle
          cx={picked.x}
          cy={picked.y}
          r={6}
          fill={palette[dataTones.weight]}
          stroke={palette.ink}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
