// The days on which a pet was fed, newest first, fetched from the server a stretch at a time.
import { useMemo, useState } from 'react';
import { RECENT_FEED_DAYS } from '@core/api/sync';
import { addDays, dayBounds } from '@core/days';
import { fedDays } from '@core/feeding/dayTotals';
import type { PetFile } from '@core/model/ledger';
import { useAttempt } from './useAttempt';
import { useClient, useTimeZone } from './useClient';
import { useToday } from './useClock';

export function useFedDays({ pet, feeds }: PetFile) {
  const client = useClient();
  const timeZone = useTimeZone();
  const today = useToday();
  const [since, setSince] = useState(() => addDays(today, 1 - RECENT_FEED_DAYS));
  const [attempt, isLoading] = useAttempt();
  const days = useMemo(
    () => fedDays(feeds, timeZone).filter((day) => day >= since),
    [feeds, since, timeZone],
  );

  async function loadEarlier() {
    const from = addDays(since, -RECENT_FEED_DAYS);
    if (await attempt(() => client.loadFeeds({ from, to: addDays(since, -1) }))) setSince(from);
  }

  const hasEarlier = pet.createdAt < dayBounds(since, timeZone).start;
  return { days, since, isLoading, loadEarlier: hasEarlier ? loadEarlier : null };
}
