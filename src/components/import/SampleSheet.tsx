// A picture of the kind of table that an import takes, in this person's dates and unit.
import { useTranslation } from 'react-i18next';
import { addMonths } from '@core/days';
import { useUnits } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';
import * as format from '@/text/format';
import { dataTones, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Layout';
import { RowGroup } from '../ui/Rows';

export function useSampleRows() {
  const { t } = useTranslation();
  const [today, units] = [useToday(), useUnits()];
  return [
    [t('importing.sample.date'), t('importing.sample.weight')],
    ...[6.4, 6.25, 6.15].map((kg, index) => [
      format.date(addMonths(today, index - 3)),
      format.weight(kg, units),
    ]),
  ];
}

export function SampleSheet() {
  const styles = useStyles();
  return (
    <Column aria-hidden>
      <RowGroup>
        {useSampleRows().map(([date, weight], index) => (
          <Row key={date} align="stretch">
            <AppText kind={index ? 'figure' : 'tag'} style={styles.cell}>
              {date}
            </AppText>
            <Column style={styles.rule} />
            <AppText
              kind={index ? 'figure' : 'tag'}
              tone={index ? dataTones.weight : undefined}
              style={styles.cell}
            >
              {weight}
            </AppText>
          </Row>
        ))}
      </RowGroup>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
  rule: { width: 1, backgroundColor: palette.hairline },
}));
