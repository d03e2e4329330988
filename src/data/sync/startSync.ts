// Keeps a replica in step with the server: one loop sends its queue, and another pulls the news.
import { Refusal } from '@core/api/errors';
import type { FeedSpan } from '@core/api/sync';
import type { Receipt } from '@core/api/writes';
import { Unreachable, type SignedInBackend } from '../backend';
import { hasReached } from '../ledger/confirmed';
import { firstGap } from '../ledger/feedSpans';
import type { Context } from '../context';
import type { Replica } from '../replica';
import { queuePrefix } from '../stored';
import { oneAtATime } from '../tasks';
import { reportingFailures } from './failures';
import { createPullStep } from './pullStep';
import { createRetryLoop, type RetryLoop } from './retryLoop';
import { createSendStep } from './sendStep';
import { isThrottle } from './backOff';

export type Sync = ReturnType<typeof startSync>;

export function startSync(
  context: Context,
  server: SignedInBackend,
  replica: Replica,
  onRefusal: (refused: Refusal) => void,
) {
  const { store, show, serverClock, reportError } = context;
  const backend = reportingFailures(server, context.reportSyncFailure);
  const inTurn = oneAtATime();
  const stopping = new AbortController();
  const stopped = stopping.signal;

  /** The first answer after a silence ends the other loop's back-off too. */
  function noteAnswer(otherLoop: { wake: () => void }) {
    if (stopped.aborted || store.getState().online) return;
    show({ online: true });
    otherLoop.wake();
  }

  function onFailure(error: unknown, otherLoop: { wake: () => void }) {
    if (stopped.aborted) return;
    if (isThrottle(error)) noteAnswer(otherLoop);
    if (error instanceof Unreachable) show({ online: false });
    else if (error instanceof Refusal) onRefusal(error);
    else reportError(error);
  }

  const pull: SignedInBackend['pull'] = async (query, signal) => {
    const sentAtMs = context.clock.nowMs();
    const page = await backend.pull(query, signal);
    serverClock.learn(page.serverTime, sentAtMs);
    noteAnswer(sender);
    return page;
  };

  function onReceipt(receipt: Receipt) {
    noteAnswer(puller);
    // Either the news outran the receipt, or a restore has set the counter back. A pull tells which.
    const confirmed = replica.confirmed();
    if (confirmed && hasReached(confirmed, receipt)) puller.wake();
  }

  const sender: RetryLoop = createRetryLoop(
    context,
    createSendStep(backend, replica, onReceipt),
    (error) => onFailure(error, puller),
  );
  const puller: RetryLoop = createRetryLoop(
    context,
    createPullStep(pull, replica, sender.wake),
    (error) => onFailure(error, sender),
  );

  const sendWhatIsOnDisk = () => void replica.queue.load().catch(reportError).then(sender.wake);
  const watches = [
    context.storage.watch?.(queuePrefix(replica.userId), sendWhatIsOnDisk),
    context.connectivity.watch(() => {
      puller.wake();
      sendWhatIsOnDisk();
    }),
  ];
  puller.start();
  sender.start();

  async function loadFeeds(span: FeedSpan): Promise<void> {
    const confirmed = replica.confirmed();
    if (!confirmed || stopped.aborted) throw new Unreachable();
    const gap = firstGap(confirmed.feedSpans, span);
    if (!gap) return;
    const { feeds } = await backend.feedHistory(gap);
    if (replica.confirmed()?.origin === confirmed.origin) replica.addHistory(gap, feeds);
    return loadFeeds(span);
  }

  return {
    stopped,
    sendSoon: sender.wake,
    sendAll: () => sender.catchUp(),
    pullNow: () => puller.catchUp(),
    loadFeeds: (span: FeedSpan) => inTurn(() => loadFeeds(span)),
    stop() {
      stopping.abort();
      for (const cancel of watches) cancel?.();
      puller.stop();
      sender.stop();
    },
  };
}
