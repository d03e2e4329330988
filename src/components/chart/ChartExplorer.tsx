// The full chart: a figure that follows the finger, the range switch, the plot and its legend.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { chartBandKg } from '@core/coaching/standing';
import { dayOf } from '@core/days';
import { shownWeight } from '@core/units';
import { CHART_RANGES, type ChartRange } from '@core/weights/chart';
import { trendKgAt } from '@core/weights/trend';
import { useTimeZone, useUnits } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import { size, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';
import { SegmentedSwitch } from '../ui/Choices';
import { Hero } from '../ui/Figures';
import { Column, Row } from '../ui/Layout';
import { markStyles } from './marks';
import { WeightPlot } from './WeightPlot';

function Key({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row style={styles.key}>
      <Svg aria-hidden width={16} height={12}>
        {children}
      </Svg>
      <AppText kind="caption">{label}</AppText>
    </Row>
  );
}

function Legend({ file }: PetProps) {
  const { t } = useTranslation();
  const units = useUnits();
  const marks = markStyles(usePalette());
  const goalKg = file.plans.at(-1)?.goalWeightKg;
  const bandKg = chartBandKg(file, useToday(), useTimeZone());
  return (
    <Row wraps>
      <Key label={t('chart.weighIn')}>
        <Path {...marks.readings} d="M8 6h0.01" />
      </Key>
      <Key label={t('chart.trendKey')}>
        <Path {...marks.trend} d="M0 6h16" />
      </Key>
      {goalKg ? (
        <Key label={t('pets.goal', { weight: format.roughWeight(goalKg, units) })}>
          <Path {...marks.goal} d="M1 6h16" />
        </Key>
      ) : null}
      {bandKg && (
        <Key label={t('chart.ideal', { range: format.weightRange(bandKg, units) })}>
          <Rect {...marks.band} stroke={marks.band.fill} width={16} height={12} />
        </Key>
      )}
    </Row>
  );
}

interface Props extends PetProps {
  first: number;
  range: ChartRange;
  onRange: (range: ChartRange) => void;
}

export function ChartExplorer({ file, first, range, onRange }: Props) {
  const { t } = useTranslation();
  const [units, timeZone] = [useUnits(), useTimeZone()];
  const { weights } = file;
  const [pickedId, setPickedId] = useState<string | null>(null);
  const pickedIndex = weights.findIndex(({ id }) => id === pickedId);
  const index = pickedIndex >= first ? pickedIndex : weights.length - 1;
  const shown = weights[index];
  const hasTrend = weights.length - first >= 2;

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
                t('chart.trend', { weight: format.roughWeight(trendKgAt(weights, index), units) }),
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
        height={size.chart}
        picked={shown}
        onPick={({ id }) => setPickedId(id)}
      />
      {hasTrend && <Legend file={file} />}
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
  key: { minWidth: '40%' },
  listLabel: { marginTop: space.sm },
});
