// What a pet ate on a period's finished days: from this device for those it holds, so that unsent
// entries count, and from the server for those before.
import { useEffect, useMemo, useState } from 'react';
import type { Intake, Period } from '@core/api/intake';
import { during } from '@core/feeding/dayTotals';
import type { PetFile } from '@core/model/ledger';
import { intakeOf, joinIntakes, NO_INTAKE } from '@core/report/intake';
import { periodBounds, splitAt } from '@core/report/period';
import type { KnownIntake } from '@core/report/vetReport';
import { heldSince } from '@/data/ledger/feedSpans';
import { useClient, useClientState, useTimeZone } from './useClient';
import { useToday } from './useClock';

function useFetchedIntake({ pet, feeds }: PetFile, period: Period | null) {
  const client = useClient();
  const timeZone = useTimeZone();
  const isOnline = useClientState(({ online }) => online);
  const [answer, setAnswer] = useState<{ question: string; intake: Intake } | null>(null);
  const [failedTry, setFailedTry] = useState<string | null>(null);

  const { from, to } = period ?? {};
  // News of a feed on one of those days makes it a new question.
  const edits = period ? during(feeds, periodBounds(period, timeZone)) : [];
  const question = [pet.id, from, to, timeZone, ...edits.map((feed) => feed.editedAt)].join();
  const thisTry = `${question} ${String(isOnline)}`;
  const intake = answer?.question === question ? answer.intake : null;
  const isWanted = period !== null && !intake && failedTry !== thisTry;

  useEffect(() => {
    if (!isWanted || !from || !to) return;
    let isCurrent = true;
    client.fetchIntake(pet.id, { from, to }).then(
      (fetched) => isCurrent && setAnswer({ question, intake: fetched }),
      () => isCurrent && setFailedTry(thisTry),
    );
    return () => {
      isCurrent = false;
    };
  }, [client, pet.id, from, to, question, thisTry, isWanted]);

  return { intake, isFetching: isWanted && isOnline, retry: () => setFailedTry(null) };
}

export function useIntake(file: PetFile, period: Period | null) {
  const [today, timeZone] = [useToday(), useTimeZone()];
  const since = useClientState(({ feedSpans }) => heldSince(feedSpans));
  const days = useMemo(() => {
    const finished = period && splitAt(period, today).before;
    return finished && { finished, ...splitAt(finished, since) };
  }, [period, today, since]);
  const { intake: earlier, isFetching, retry } = useFetchedIntake(file, days?.before ?? null);

  const intake = useMemo((): KnownIntake => {
    if (!days || isFetching) return { ...NO_INTAKE, covers: null };
    const held = days.onward ? intakeOf(file.feeds, days.onward, timeZone) : NO_INTAKE;
    return earlier
      ? { ...joinIntakes(earlier, held), covers: days.finished }
      : { ...held, covers: days.onward };
  }, [days, isFetching, earlier, file.feeds, timeZone]);

  return { intake, isFetching, retry };
}
