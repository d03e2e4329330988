// All that was logged on a day, for every pet, newest first. What the server turned down leads.
import { useTranslation } from 'react-i18next';
import { dayBounds } from '@core/days';
import { during } from '@core/feeding/dayTotals';
import type { Day } from '@core/model/fields';
import type { PetFile } from '@core/model/ledger';
import { useClientState, useTimeZone } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';
import { EntryRow } from '../log/EntryRow';
import { FailedWriteCard } from '../sync/FailedWriteCard';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Layout';

export function DayRail({ files, day }: { files: PetFile[]; day: Day }) {
  const { t } = useTranslation();
  const [bounds, isToday] = [dayBounds(day, useTimeZone()), useToday() === day];
  const stops = files
    .flatMap(({ pet, feeds, weights }) =>
      [...during(feeds, bounds), ...during(weights, bounds)].map((entry) => ({ entry, pet })),
    )
    .sort((a, b) => Number(a.entry.at < b.entry.at) - Number(a.entry.at > b.entry.at));
  const refused = useClientState(({ failed }) =>
    failed.filter(
      ({ write }) => write.type === 'saveEntry' && during([write.entry], bounds).length > 0,
    ),
  );
  return (
    <Column gap="sm">
      {refused.map((item) => (
        <FailedWriteCard key={item.write.writeId} {...item} />
      ))}
      <Column>
        {stops.map(({ entry, pet }) => (
          <EntryRow
            key={pet.id + entry.id}
            entry={entry}
            petName={files.length > 1 ? pet.name : undefined}
          />
        ))}
        {stops.length === 0 && (
          <AppText kind="caption" centred>
            {isToday ? t('today.nothingYet') : t('today.nothing')}
          </AppText>
        )}
      </Column>
    </Column>
  );
}
