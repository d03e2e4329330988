// One day in a pet's feeding history.
import { dayTotals } from '@core/feeding/dayTotals';
import type { Day } from '@core/model/fields';
import { useTimeZone } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';
import * as describe from '@/text/describe';
import { EntryRow } from '../log/EntryRow';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Layout';
import { BudgetBar, EatenFigure } from './BudgetBar';

export function HistoryDay({ file, day }: PetProps & { day: Day }) {
  const totals = dayTotals(file, day, useTimeZone());
  return (
    <Column gap="sm">
      <Row spread wraps>
        <AppText kind="label" role="heading" aria-level={2}>
          {describe.day(day, useToday())}
        </AppText>
        <EatenFigure totals={totals} />
      </Row>
      <BudgetBar totals={totals} />
      <Column>
        {[...totals.feeds].reverse().map((feed) => (
          <EntryRow key={feed.id} entry={feed} />
        ))}
      </Column>
    </Column>
  );
}
