// What each mark on the chart means.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { isGrowing } from '@core/coaching/growth';
import { chartBandKg } from '@core/coaching/standing';
import { dayOf } from '@core/days';
import { useTimeZone, useUnits } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';
import { useForecast } from '@/hooks/useCoaching';
import * as format from '@/text/format';
import { usePalette } from '@/theme/usePalette';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Layout';
import { diamondAt, markStyles } from './marks';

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

export function Legend({ file }: PetProps) {
  const { t } = useTranslation();
  const units = useUnits();
  const marks = markStyles(usePalette());
  const [today, timeZone, forecast] = [useToday(), useTimeZone(), useForecast(file)];
  const { goalWeightKg: goalKg, goalDate } = file.plans.at(-1) ?? {};
  const isYoung = isGrowing(file.pet, today);
  const bandKg = chartBandKg(file, today, timeZone);
  const band = isYoung
    ? t('chart.typical')
    : bandKg && t('chart.ideal', { range: format.weightRange(bandKg, units) });
  const likely = forecast?.arrivesAt
    ? t('chart.likely', { month: format.month(dayOf(forecast.arrivesAt, timeZone)) })
    : t('chart.likelyNever');
  return (
    <Row wraps>
      <Key label={t('chart.weighIn')}>
        <Path {...marks.readings} d="M8 6h0.01" />
      </Key>
      {!isYoung && (
        <Key label={t('chart.trendKey')}>
          <Path {...marks.trend} d="M0 6h16" />
        </Key>
      )}
      {goalKg ? (
        <Key label={t('pets.goal', { weight: format.roughWeight(goalKg, units) })}>
          <Path {...marks.goal} d="M1 6h16" />
        </Key>
      ) : null}
      {band && (
        <Key label={band}>
          <Rect {...marks.band} stroke={marks.band.fill} width={16} height={12} />
        </Key>
      )}
      {forecast && goalDate && (
        <>
          <Key label={t('chart.planned', { date: format.date(goalDate) })}>
            <Path {...marks.planned} d={diamondAt(8, 6)} />
          </Key>
          <Key label={likely}>
            <Path {...marks.likely} d="M2 6h14" />
          </Key>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ key: { minWidth: '47%' } });
