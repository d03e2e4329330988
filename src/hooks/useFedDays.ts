// The days on which a pet was fed, newest first, fetched from the server a stretch at a time.
import { useMemo } from 'react';
import { RECENT_FEED_DAYS } from '@core/api/sync';
import { addDays, dayBounds } from '@core/days';
import { fedDays } from '@core/feeding/dayTotals';
import type { PetFile } from '@core/model/ledger';
import { heldSince } from '@/data/ledger/feedSpans';
import { useAttempt } from './useAttempt';
import { useClient, useClientState, useTimeZone } from './useClient';

export function useFedDays({ pet, feeds }: PetFile) {
  const client = useClient();
  const timeZone = useTimeZone();
  const since = useClientState(({ feedSpans }) => heldSince(feedSpans));
  const [attempt, isLoading] = useAttempt();
  const days = useMemo(
    () => fedDays(feeds, timeZone).filter((day) => day >= since),
    [feeds, since, timeZone],
  );

  const loadEarlier = () =>
    attempt(() => client.loadFeeds({ from: addDays(since, -RECENT_FEED_DAYS), to: since }));

  const hasEarlier = pet.createdAt < dayBounds(since, timeZone).start;
  return { days, since, isLoading, loadEarlier: hasEarlier ? loadEarlier : null };
}
