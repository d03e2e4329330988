// Reports the sync calls that fail, once for each run of like failures.
import { z } from 'zod';
import { Refusal, type Problem } from '@core/api/errors';
import { Unreachable, type SignedInBackend } from '../backend';
import type { Ports, SyncFailure } from '../ports';

/** A lift, or a trip to another app, cuts off a call or two. */
const UNANSWERED_TRIES = 4;

type Cause = Omit<SyncFailure, 'call'>;

const refusedFor = ({ code, field }: Problem): Cause => ({ reason: code, field });

function causeOf(error: unknown): Cause | null {
  if (error instanceof Refusal) return refusedFor(error.problem);
  if (!(error instanceof Unreachable)) return null;
  const { cause, status } = error;
  if (cause instanceof z.ZodError) {
    return { reason: 'unreadable', field: cause.issues[0]?.path.join('.') };
  }
  if (cause instanceof SyntaxError) return { reason: 'unreadable' };
  return { reason: status ? `status_${status}` : 'no_answer' };
}

export function reportingFailures(
  backend: SignedInBackend,
  report: Ports['reportSyncFailure'],
): SignedInBackend {
  /** For each call, how often each reason has come up since it last succeeded. */
  const runs = new Map<SyncFailure['call'], Partial<Record<Cause['reason'], number>>>();

  function note(call: SyncFailure['call'], cause: Cause | null) {
    // Every session ends with a 401.
    if (!cause || cause.reason === 'unauthenticated') return;
    const times = (runs.get(call)?.[cause.reason] ?? 0) + 1;
    runs.set(call, { ...runs.get(call), [cause.reason]: times });
    if (times === (cause.reason === 'no_answer' ? UNANSWERED_TRIES : 1)) report({ call, ...cause });
  }

  async function watch<Reply>(
    call: SyncFailure['call'],
    answer: Promise<Reply>,
    calledOff?: AbortSignal,
  ) {
    try {
      const reply = await answer;
      runs.delete(call);
      return reply;
    } catch (error) {
      if (!calledOff?.aborted) note(call, causeOf(error));
      throw error;
    }
  }

  return {
    ...backend,
    pull: (query, signal) => watch('pull', backend.pull(query, signal), signal),
    feedHistory: (span) => watch('feedHistory', backend.feedHistory(span)),
    write: (write) => watch(write.type, backend.write(write)),
    async writeEntries(writes) {
      const receipt = await watch('writeEntries', backend.writeEntries(writes));
      for (const { error } of receipt.refused) note('saveEntry', refusedFor(error));
      return receipt;
    },
  };
}
