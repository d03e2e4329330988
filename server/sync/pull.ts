// Answers a device that asks what is new, waiting for a while if nothing is.
import type { SyncPage, SyncQuery } from '@core/api/sync';
import { readAs, readCaller, type Caller } from '../auth/caller';
import type { Services } from '../services';
import { readChanges, type ChangePage } from './changes';
import { cursorAt, startFrom, type Start } from './cursor';
import type { Connection } from './waitingRoom';

export async function pull(
  services: Services,
  seen: Caller,
  { since, wait }: SyncQuery,
  connection: Connection,
): Promise<SyncPage> {
  const { now, settings, waitingRoom } = services;

  const hasNews = (caller: Caller) => {
    const start = startFrom(since, caller, now());
    return start.reset !== null || start.revision < caller.revision;
  };
  const pageFor = (caller: Caller, start: Start, page: ChangePage): SyncPage => ({
    cursor: cursorAt(caller, { revision: page.revision, fresh: start.fresh }),
    reset: start.reset,
    serverTime: now(),
    user: caller.user,
    household: caller.household,
    ...page,
  });

  const latest =
    wait === 0 || hasNews(seen)
      ? seen
      : await waitingRoom.wait({
          householdId: seen.household.id,
          look: () => readCaller(services.db, seen.session.tokenHash, now()),
          until: hasNews,
          seconds: wait,
          connection,
        });

  if (!hasNews(latest)) {
    const { revision } = latest;
    return pageFor(latest, { reset: null, revision }, { changes: [], revision, more: false });
  }
  return readAs(services, latest, async (db, caller) => {
    const start = startFrom(since, caller, now());
    const page = await readChanges(db, caller, start, { pageSize: settings.syncPageSize });
    return pageFor(caller, start, page);
  });
}
