// Fetches one page of news, and hands the pages on once they are whole.
import { MAX_WAIT_SECONDS, type SyncPage } from '@core/api/sync';
import type { SignedInBackend } from '../backend';
import type { Replica } from '../replica';
import type { Turn } from './retryLoop';

const joined = (earlier: SyncPage | null, page: SyncPage): SyncPage =>
  earlier && !page.reset
    ? { ...page, reset: earlier.reset, changes: earlier.changes.concat(page.changes) }
    : page;

export function createPullStep(
  pull: SignedInBackend['pull'],
  replica: Replica,
  sendSoon: () => void,
) {
  let unfinished: SyncPage | null = null;
  /** A partial cache is fetched afresh, but only once its cursor has shown any move or restore. */
  let startsOver = false;

  async function nextPage({ isIdle, woken }: Turn) {
    const since = unfinished?.cursor ?? (startsOver ? undefined : replica.confirmed()?.cursor);
    if (!isIdle) return pull({ since, wait: 0 });
    try {
      return await pull({ since, wait: MAX_WAIT_SECONDS }, woken);
    } catch (error) {
      if (woken.aborted) return null;
      throw error;
    }
  }

  return async (turn: Turn) => {
    const page = await nextPage(turn);
    if (!page) return false;
    const news = joined(unfinished, page);
    await replica.receive(news);
    unfinished = news.more ? news : null;
    if (news.more) return false;
    if (news.reset === 'restored') sendSoon();
    startsOver = replica.confirmed()?.partial ?? false;
    return !startsOver;
  };
}
