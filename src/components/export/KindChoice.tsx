// Which file to make: one of the spreadsheets, or everything.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CSV_KINDS, type ExportKind } from '@core/export/kinds';
import { opacity, space } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import { ChoiceCard } from '../ui/Choices';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row, Section } from '../ui/Layout';
import type { Exporter } from './useExport';

const ICONS: Record<ExportKind, IconName> = {
  weights: 'weight',
  feeding: 'meal',
  bodyChecks: 'bodyCheck',
  plans: 'goal',
  household: 'archive',
};

export function KindChoice({ kind: chosen, state, choose }: Exporter) {
  const { t } = useTranslation();
  const card = (kind: ExportKind) => (
    <ChoiceCard
      key={kind}
      isChosen={kind === chosen}
      onPress={() => choose(kind)}
      style={[styles.card, state.status === 'working' && kind !== chosen && styles.waiting]}
    >
      <Row gap="md">
        <Icon name={ICONS[kind]} tone={kind === chosen ? 'ink' : 'inkQuiet'} />
        <Column fills>
          <AppText kind="rowTitle">{t(`exporting.kinds.${kind}.title`)}</AppText>
          <AppText kind="caption">{t(`exporting.kinds.${kind}.holds`)}</AppText>
        </Column>
      </Row>
    </ChoiceCard>
  );
  return (
    <Column gap="xl" role="radiogroup" aria-label={t('exporting.which')}>
      <Section label={t('exporting.forSpreadsheets')}>
        <Column gap="sm">{CSV_KINDS.map(card)}</Column>
      </Section>
      <Section label={t('exporting.wholeHousehold')}>{card('household')}</Section>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm },
  waiting: { opacity: opacity.disabled },
});
