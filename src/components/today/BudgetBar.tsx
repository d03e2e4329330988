// The day's energy split into meals, treats and supplements.
import { useTranslation } from 'react-i18next';
import type { DayTotals } from '@core/feeding/dayTotals';
import { feedKind } from '@core/model/entry';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import { dataTones } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import { Bar, Dot } from '../ui/Figures';
import { Row } from '../ui/Layout';

export function BudgetBar({ totals }: { totals: DayTotals }) {
  const parts = feedKind.options.map((kind) => ({
    tone: dataTones[kind],
    amount: totals.kcalByKind[kind],
  }));
  return <Bar parts={parts} whole={totals.budgetKcal ?? 0} />;
}

export function EatenFigure({
  totals: { eatenKcal, budgetKcal, leftKcal },
}: {
  totals: DayTotals;
}) {
  const { t } = useTranslation();
  const over =
    leftKcal !== null && leftKcal < 0 && t('today.over', { kcal: format.number(-leftKcal) });
  return (
    <AppText kind="figure" tone={over ? 'alert' : 'ink'}>
      {describe.joined(describe.eaten(eatenKcal, budgetKcal), over)}
    </AppText>
  );
}

export function BudgetKey({ totals }: { totals: DayTotals }) {
  const { t } = useTranslation();
  const kinds = feedKind.options.filter(
    (kind) => kind !== 'supplement' || totals.kcalByKind.supplement > 0,
  );
  return (
    <Row wraps gap="lg">
      {kinds.map((kind) => (
        <Row key={kind} gap="xs">
          <Dot tone={dataTones[kind]} />
          <AppText kind="caption">{`${t(`today.kind.${kind}`)} ${format.number(totals.kcalByKind[kind])}`}</AppText>
        </Row>
      ))}
    </Row>
  );
}
