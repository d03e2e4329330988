// How much of the day's budget is eaten, around what is left of it.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayTotals } from '@core/feeding/dayTotals';
import * as format from '@/text/format';
import { dataTones } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { AppText } from '../ui/AppText';
import { Ring } from '../ui/Ring';

export function BudgetRing({ totals, isCompact }: { totals: DayTotals; isCompact: boolean }) {
  const { eatenKcal, budgetKcal, leftKcal } = totals;
  const { t } = useTranslation();
  const palette = usePalette();
  const isOver = leftKcal !== null && leftKcal < 0;
  const figure = format.number(leftKcal && Math.abs(leftKcal));
  const words = isOver ? t('today.kcalOver') : t('today.kcalLeft');
  return (
    <View accessible role="img" aria-label={`${figure} ${words}`}>
      <Ring
        size={isCompact ? 76 : 96}
        thickness={isCompact ? 4 : 6}
        share={budgetKcal ? Math.min(1, eatenKcal / budgetKcal) : 0}
        color={palette[isOver ? 'alert' : dataTones.meal]}
        trackColor={palette.hairline}
      />
      <View style={styles.middle}>
        <AppText
          kind={isCompact ? 'rowTitle' : 'figureLarge'}
          tone={isOver ? 'alert' : 'ink'}
          maxFontSizeMultiplier={1.2}
        >
          {figure}
        </AppText>
        <AppText kind="caption" maxFontSizeMultiplier={1.2}>
          {words}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
