// The weight chart at the width that it is given, with a finger picking out a reading.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { chartBandKg, firstAdultIndex } from '@core/coaching/standing';
import type { WeightEntry } from '@core/model/entry';
import { chartGeometry, nearestPoint } from '@core/weights/chart';
import type { ChartRange } from '@core/weights/ranges';
import { modelledOf } from '@core/weights/modelled';
import { useTimeZone, useUnits } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';
import { useForecast } from '@/hooks/useCoaching';
import * as format from '@/text/format';
import { space } from '@/theme/tokens';
import { Scale } from '../drawings/Scale';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Layout';
import { plotWithin } from './marks';
import { PlotMarks } from './PlotMarks';

interface Props extends PetProps {
  /** The index of the oldest weight to show. */
  first: number;
  /** With a range, it also shows what lies ahead. */
  range?: ChartRange;
  height: number;
  picked?: WeightEntry;
  onPick?: (weight: WeightEntry) => void;
}

export function WeightPlot({ file, first, range, height, picked, onPick }: Props) {
  const { t } = useTranslation();
  const [unit, today, timeZone] = [useUnits(), useToday(), useTimeZone()];
  const [width, setWidth] = useState(0);
  const forecast = useForecast(file);
  const geometry = useMemo(
    () =>
      chartGeometry({
        weights: file.weights,
        first,
        firstAdult: firstAdultIndex(file),
        modelled: range && modelledOf(file, forecast, { range, today, timeZone }),
        unit,
        goalKg: file.plans.at(-1)?.goalWeightKg ?? null,
        bandKg: chartBandKg(file, today, timeZone),
        plot: plotWithin(width, height),
      }),
    [file, first, range, forecast, unit, today, timeZone, width, height],
  );

  if (!geometry) {
    return (
      <Column centred gap="sm">
        <Scale width={height * 0.8} />
        <AppText centred>
          {file.weights.length < 2 ? t('chart.empty') : t('chart.emptyRange')}
        </AppText>
      </Column>
    );
  }

  const { points } = geometry;
  const [from, to] = [0, width].map((x) => format.weight(nearestPoint(points, x).weight.kg, unit));
  const plot = (
    <View
      accessible
      role="img"
      aria-label={t('chart.spoken', { count: points.length, from, to })}
      collapsable={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <PlotMarks geometry={geometry} width={width} height={height} pickedId={picked?.id} />
      )}
    </View>
  );
  if (!onPick) return plot;

  const pick = ({ x }: { x: number }) => onPick(nearestPoint(points, x).weight);
  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-space.xs, space.xs])
    .onBegin(pick)
    .onUpdate(pick);
  return (
    <GestureDetector gesture={scrub} touchAction="pan-y">
      {plot}
    </GestureDetector>
  );
}
