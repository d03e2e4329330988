// The full chart: a figure that follows the finger, the range switch, the plot and its legend.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { firstAdultIndex } from '@core/coaching/standing';
import { dayOf } from '@core/days';
import { shownWeight } from '@core/units';
import { CHART_RANGES, type ChartRange } from '@core/weights/ranges';
import { TREND_WINDOW, trendKgAt } from '@core/weights/trend';
import { useTimeZone, useUnits } from '@/hooks/useClient';
import { useMayLog } from '@/hooks/useTier';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import { size, space } from '@/theme/tokens';
import { ImportRow } from '../import/ImportRow';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';
import { SegmentedSwitch } from '../ui/Choices';
import { Hero } from '../ui/Figures';
import { Column } from '../ui/Layout';
import { RowGroup } from '../ui/Rows';
import { Legend } from './Legend';
import { WeightPlot } from './WeightPlot';

interface Props extends PetProps {
  first: number;
  range: ChartRange;
  onRange: (range: ChartRange) => void;
}

export function ChartExplorer({ file, first, range, onRange }: Props) {
  const { t } = useTranslation();
  const [units, timeZone] = [useUnits(), useTimeZone()];
  const { weights } = file;
  const mayLog = useMayLog(file.pet);
  const [pickedId, setPickedId] = useState<string | null>(null);
  const pickedIndex = weights.findIndex(({ id }) => id === pickedId);
  const index = pickedIndex >= first ? pickedIndex : weights.length - 1;
  const shown = weights[index];
  const hasTrend = weights.length - first >= 2;
  const firstAdult = firstAdultIndex(file);

  return (
    <Column gap="lg" style={styles.explorer}>
      <Column>
        <Hero
          figure={format.number(shown && shownWeight(shown.kg, units))}
          unit={t(`units.${units}`)}
        />
        {shown && (
          <AppText>
            {describe.joined(
              format.date(dayOf(shown.at, timeZone)),
              hasTrend &&
                index >= firstAdult &&
                t('chart.trend', {
                  weight: format.roughWeight(trendKgAt(weights, index, firstAdult), units),
                }),
            )}
          </AppText>
        )}
      </Column>
      <SegmentedSwitch
        label={t('chart.range')}
        options={CHART_RANGES}
        labelOf={(option) => t(`chart.ranges.${option}`)}
        value={range}
        onChange={onRange}
      />
      <WeightPlot
        file={file}
        first={first}
        range={range}
        height={size.chart}
        picked={shown}
        onPick={({ id }) => setPickedId(id)}
      />
      {hasTrend && <Legend file={file} />}
      {mayLog && weights.length < TREND_WINDOW && (
        <RowGroup>
          <ImportRow pet={file.pet} />
        </RowGroup>
      )}
      {weights.length > first && (
        <AppText kind="label" role="heading" aria-level={2} style={styles.listLabel}>
          {t('chart.readings')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  explorer: { paddingBottom: space.sm },
  listLabel: { marginTop: space.sm },
});
