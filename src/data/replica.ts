// One user's records on this device: those the server confirmed, the queue, and the view of both.
import { dequal } from 'dequal/lite';
import type { FeedSpan, SyncPage } from '@core/api/sync';
import type { Intent, Write } from '@core/api/writes';
import type { FeedEntry } from '@core/model/entry';
import { refKey } from '@core/model/ledger';
import { recordsNamedBy } from '@core/rules/scope';
import { Unreachable } from './backend';
import { createCacheKeeper } from './cache/cacheKeeper';
import type { Context } from './context';
import { hasReached, withHistory, withNews, type Confirmed } from './ledger/confirmed';
import { keepIfEqual } from './ledger/keepUnchanged';
import { lostInRestore } from './ledger/lostInRestore';
import { replay, withIntents, type View } from './ledger/view';
import { idOf, withDependents, withoutLaterBatches } from './queue/item';
import { createWriteQueue } from './queue/writeQueue';
import { coalesced } from './tasks';

export type Replica = ReturnType<typeof createReplica>;

export function createReplica(context: Context, userId: string) {
  const { serverClock, newId, reportError } = context;
  const cache = createCacheKeeper(context, userId);
  const queue = createWriteQueue(context, userId, cache.makeRoomFor, publish);
  let isOpen = false;
  let confirmed: Confirmed | null = null;
  let view: View | null = null;
  /** What `view` was made from, so that it is played again only when that changes. */
  let basis: { confirmed: Confirmed | null; writes: Write[] } = { confirmed, writes: [] };

  function publish(): void {
    if (!isOpen) return;
    const writes = queue.at('storing', 'waiting', 'acknowledged').map(({ write }) => write);
    if (basis.confirmed !== confirmed || !dequal(basis.writes, writes)) {
      view = confirmed && replay(view, confirmed, writes, serverClock.now());
      basis = { confirmed, writes };
    }
    const pending = queue.at('storing', 'waiting').map(({ write }) => write);
    const failed = withoutLaterBatches(queue.at('failed')).map(({ write, problem }) => ({
      write,
      problem,
    }));
    const shown = context.store.getState();
    context.show({
      session: 'signedIn',
      ledger: view?.ledger ?? null,
      pending: keepIfEqual(shown.pending, pending),
      failed: keepIfEqual(shown.failed, failed),
      unreadable: keepIfEqual(shown.unreadable, queue.unreadable()),
      unstoredCount: queue.at('waiting', 'failed').filter(queue.isOnlyInMemory).length,
      feedSpans: keepIfEqual(shown.feedSpans, confirmed?.feedSpans ?? []),
    });
  }

  /** After a restart, only a tombstone that a queued write names can matter. */
  function withNeededTombstones(records: Confirmed): Confirmed {
    const items = queue.at('storing', 'waiting', 'failed', 'acknowledged', 'pulled');
    const named = new Set(items.flatMap(({ write }) => recordsNamedBy(write)).map(refKey));
    return { ...records, tombstones: records.tombstones.filter((key) => named.has(key)) };
  }

  /** A write leaves the disk only once no cache there lacks its effects. */
  const persist = coalesced(async () => {
    const records = confirmed;
    const pulled = new Set(queue.at('pulled'));
    if (!isOpen || !records) return;
    if (!(await cache.save(records, withNeededTombstones))) return;
    await queue.remove(queue.at('pulled').filter((item) => pulled.has(item)));
  });

  /** Takes the pages of a pull so far. The records change only once there are no more. */
  async function receive(news: SyncPage) {
    if (!isOpen) return;
    if (confirmed && confirmed.ledger.household.id !== news.household.id) {
      confirmed = null;
      cache.clear().catch(reportError);
    }
    if (!news.more) {
      const next = withNews(confirmed, news);
      if (news.reset === 'restored') {
        if (confirmed) await queue.prepend(lostInRestore(confirmed.ledger, next, newId));
        queue.voidReceipts();
      }
      confirmed = next;
      queue.markPulled((receipt) => hasReached(next, receipt));
      persist().catch(reportError);
    }
    publish();
  }

  async function submit(intents: Intent[]) {
    if (!view) throw new Unreachable();
    const outcome = withIntents(view, intents, serverClock.now(), newId);
    view = outcome.view;
    basis = { ...basis, writes: [...basis.writes, ...outcome.writes] };
    // The cache may have been given up to make room, and may fit again in what is left.
    await queue.append(outcome.writes).finally(() => void persist().catch(reportError));
  }

  function failedWithDependents(writeId: string) {
    const item = queue.at('failed').find((failed) => idOf(failed) === writeId);
    const unsent = queue.at('waiting', 'failed');
    return item ? withDependents(item, unsent, view?.ledger.files ?? {}) : [];
  }

  return {
    userId,
    queue,
    confirmed: () => confirmed,
    receive,
    submit,
    retry: (writeId: string) => queue.retry(failedWithDependents(writeId)),
    discard: (writeId: string) =>
      queue.unreadable().some((write) => write.writeId === writeId)
        ? queue.discardUnreadable(writeId)
        : queue.remove(failedWithDependents(writeId)),

    addHistory(span: FeedSpan, feeds: FeedEntry[]) {
      confirmed &&= withHistory(confirmed, span, feeds);
      publish();
    },

    async load() {
      // The queue first: a write that another tab takes from it meanwhile is then in the cache.
      await queue.load().catch(reportError);
      confirmed = (await cache.load().catch(reportError)) ?? null;
    },

    open() {
      isOpen = true;
      publish();
    },

    /** Resolves once what was on its way to the disk has arrived. */
    async close() {
      isOpen = false;
      await queue.idle();
      await cache.idle();
      context.storageNews.withdraw('nearlyFull', 'full', 'cacheUnreadable');
    },
  };
}
