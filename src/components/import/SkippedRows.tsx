// The rows that give no weight, by reason. Each reason opens to its rows, with their lines.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { SkipGroup, Skipped } from '@core/import/review/skips';
import { WEIGHT_KG } from '@core/model/limits';
import { useUnits } from '@/hooks/useClient';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import { space } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import { Column, Section } from '../ui/Layout';
import { ListRow, RowGroup } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';
import { rowText } from './wording';

const FEW = 5;

function SkippedRow({ row, heading }: Skipped) {
  const { t } = useTranslation();
  const line = t('importing.lines', { count: 1, lines: row.line });
  return (
    <Column>
      <AppText kind="rowTitle">{describe.joined(line, heading)}</AppText>
      <AppText numberOfLines={3}>{rowText(row)}</AppText>
    </Column>
  );
}

export function SkippedRows({ groups }: { groups: SkipGroup[] }) {
  const { t } = useTranslation();
  const range = format.weightRange(WEIGHT_KG, useUnits());
  const [open, setOpen] = useState<SkipGroup | null>(null);
  if (groups.length === 0) return null;

  const titleOf = ({ reason }: SkipGroup) => t(`importing.reason.${reason}`, { range });
  function linesOf({ rows }: SkipGroup) {
    const first = [...new Set(rows.slice(0, FEW).map(({ row }) => row.line))];
    const lines = first.join(', ') + (rows.length > FEW ? '…' : '');
    return t('importing.lines', { count: first.length, lines });
  }

  return (
    <Section label={t('importing.skipped')}>
      <RowGroup>
        {groups.map((group) => (
          <ListRow
            key={group.reason}
            title={titleOf(group)}
            detail={linesOf(group)}
            value={format.number(group.rows.length)}
            onPress={() => setOpen(group)}
          />
        ))}
      </RowGroup>
      {open && (
        <Sheet isTall={open.rows.length > FEW} title={titleOf(open)} onClose={() => setOpen(null)}>
          {open.rows.length > FEW ? (
            <FlatList
              data={open.rows}
              renderItem={({ item }) => <SkippedRow {...item} />}
              windowSize={5}
              contentContainerStyle={styles.list}
            />
          ) : (
            open.rows.map((skipped, index) => <SkippedRow key={index} {...skipped} />)
          )}
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ list: { gap: space.lg } });
