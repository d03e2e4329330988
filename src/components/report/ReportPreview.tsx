// What the report will hold: its first page's figures and chart, and the length of each list.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { VetReport } from '@core/report/vetReport';
import { chartGeometry } from '@core/weights/chart';
import { useUnits } from '@/hooks/useClient';
import * as words from '@/text/describeReport';
import * as format from '@/text/format';
import { size } from '@/theme/tokens';
import { plotWithin } from '../chart/marks';
import { PlotMarks } from '../chart/PlotMarks';
import { AppText } from '../ui/AppText';
import { Stat } from '../ui/Figures';
import { Column, Panel, Row, Section } from '../ui/Layout';
import { ListRow, RowGroup } from '../ui/Rows';

const LISTS = [
  ['weights', 'weight'],
  ['scores', 'bodyCheck'],
  ['plans', 'goal'],
  ['foods', 'food'],
] as const;

function Chart({ series }: { series: VetReport['chart'] }) {
  const { t } = useTranslation();
  const unit = useUnits();
  const [width, setWidth] = useState(0);
  const geometry = useMemo(
    () => chartGeometry({ ...series, unit, plot: plotWithin(width, size.chart) }),
    [series, unit, width],
  );
  if (!geometry) return <AppText kind="caption">{t('report.noChart')}</AppText>;
  return (
    <View
      accessible
      role="img"
      aria-label={t('chart.row')}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <PlotMarks geometry={geometry} width={width} height={size.chart} />}
    </View>
  );
}

function Pair({ of }: { of: words.Headline[] }) {
  return (
    <Row gap="lg" align="flex-start">
      {of.map((headline) => (
        <Stat key={headline.label} {...headline} />
      ))}
    </Row>
  );
}

export function ReportPreview({ report, isFetching }: { report: VetReport; isFetching: boolean }) {
  const { t } = useTranslation();
  const unit = useUnits();
  const weight = words.weightHeadlines(report, unit);
  const intake = words.intakeHeadlines(report);
  const areFoodsUnknown = report.lacksIntake && !report.intakeCovers;
  return (
    <>
      <Section label={t('report.firstPage')}>
        <Panel gap="lg" testID="report-summary" aria-busy={isFetching}>
          <Column>
            <AppText kind="heading">{report.pet.name}</AppText>
            <AppText kind="caption">{words.describePatient(report)}</AppText>
          </Column>
          <Pair of={weight.slice(0, 2)} />
          <Pair of={weight.slice(2)} />
          <Pair of={words.careHeadlines(report, unit)} />
          <Pair
            of={isFetching ? intake.map((one) => ({ ...one, note: t('report.fetching') })) : intake}
          />
          <Column gap="xs">
            <AppText kind="tag">{words.dietLabel(report)}</AppText>
            <AppText>{words.describeDiet(report).join('\n')}</AppText>
          </Column>
          <Chart series={report.chart} />
        </Panel>
      </Section>
      <Section label={t('report.laterPages')}>
        <RowGroup>
          {LISTS.map(([list, icon]) => (
            <ListRow
              key={list}
              icon={icon}
              title={t(`report.list.${list}`)}
              value={format.number(
                list === 'foods' && areFoodsUnknown ? null : report[list].length,
              )}
            />
          ))}
        </RowGroup>
      </Section>
      <AppText kind="caption">{t('report.sources')}</AppText>
    </>
  );
}

const styles = StyleSheet.create({ chart: { height: size.chart } });
