// Puts a slow or failing network in front of any backend.
import { Refusal, refusal, type Problem } from '@core/api/errors';
import { Unreachable, type Backend, type SignedInBackend } from '@/data/backend';

/** With `replyLost` the server does the work. A `Problem` is sent as its refusal. */
export type Failure = 'unreachable' | 'replyLost' | 'unauthenticated' | Problem;
export type CallName = Exclude<keyof Backend, 'as'> | keyof SignedInBackend;

interface Scope {
  /** Every call unless given. */
  only?: CallName[];
  /** Until it is set again unless given. */
  times?: number;
}

export const WRITES: CallName[] = ['write', 'writeEntries'];

export function withFaults(inner: Backend) {
  const calls: { name: CallName; args: unknown[] }[] = [];
  const waitingPulls = new Set<AbortController>();
  const heldReplies = new Map<CallName, Promise<void>>();
  let fault: (Scope & { failure: Failure; times: number }) | null = null;
  let delayMs = 0;

  const isFailing = (name: CallName) => !!fault?.times && (fault.only?.includes(name) ?? true);

  function takeFailure(name: CallName) {
    if (!fault || !isFailing(name)) return null;
    fault.times -= 1;
    return fault.failure;
  }

  const faulty =
    <Args extends unknown[], Reply>(name: CallName, call: (...args: Args) => Promise<Reply>) =>
    async (...args: Args) => {
      calls.push({ name, args });
      const failure = takeFailure(name);
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (failure === 'unreachable') throw new Unreachable();
      if (failure === 'unauthenticated') throw refusal('unauthenticated', 'Sign in again');
      if (failure && failure !== 'replyLost') throw new Refusal(failure);
      return call(...args).finally(async () => {
        await heldReplies.get(name);
        if (failure === 'replyLost') throw new Unreachable();
      });
    };

  const cuttable =
    (signedIn: SignedInBackend): SignedInBackend['pull'] =>
    async (query, signal) => {
      const line = new AbortController();
      signal?.addEventListener('abort', () => line.abort());
      if (signal?.aborted) line.abort();
      waitingPulls.add(line);
      return signedIn.pull(query, line.signal).finally(() => waitingPulls.delete(line));
    };

  return {
    requestSignInMail: faulty('requestSignInMail', inner.requestSignInMail),
    createSession: faulty('createSession', inner.createSession),
    as(token: string): SignedInBackend {
      const signedIn = inner.as(token);
      const whole = { ...signedIn, pull: cuttable(signedIn) };
      const calls = Object.entries(whole) as [CallName, (...args: never[]) => Promise<unknown>][];
      return {
        ...whole,
        ...Object.fromEntries(calls.map(([name, call]) => [name, faulty(name, call)])),
      };
    },

    /** Every call so far, failed ones included. */
    calls,
    setDelay(ms: number) {
      delayMs = ms;
    },
    /** Null mends the network. A failure that covers pulls also cuts those that are waiting. */
    setFailure(failure: Failure | null, { only, times = Infinity }: Scope = {}) {
      fault = failure && { failure, only, times };
      if (isFailing('pull')) waitingPulls.forEach((line) => line.abort());
    },
    /** Holds back the replies to one kind of call until the function returned is called. */
    holdReplies(name: CallName) {
      let release = () => {};
      heldReplies.set(name, new Promise((resolve) => (release = resolve)));
      return release;
    },
  };
}
