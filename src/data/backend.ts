// What the app needs of Tuckwell's server. A call that the server turns down throws a `Refusal`;
// one that gets no answer from it throws `Unreachable`.
import type { MailRequest, Session, SessionRequest } from '@core/api/auth';
import type { ExportPage, ExportQuery } from '@core/api/export';
import type { Intake, Period } from '@core/api/intake';
import type { NewInvite } from '@core/api/invites';
import type { BillingStatus } from '@core/api/subscription';
import type { FeedHistory, FeedSpan, SyncPage, SyncQuery } from '@core/api/sync';
import type { BatchReceipt, Receipt, Write, WriteOf } from '@core/api/writes';

export interface Backend {
  requestSignInMail(request: MailRequest): Promise<void>;
  createSession(request: SessionRequest): Promise<Session>;
  /** The calls of the user who holds `token`. */
  as(token: string): SignedInBackend;
}

export interface SignedInBackend {
  pull(query: SyncQuery, signal?: AbortSignal): Promise<SyncPage>;
  exportPage(query: ExportQuery, signal?: AbortSignal): Promise<ExportPage>;
  feedHistory(span: FeedSpan): Promise<FeedHistory>;
  intake(petId: string, period: Period): Promise<Intake>;
  write(write: Write): Promise<Receipt>;
  writeEntries(writes: WriteOf<'saveEntry'>[]): Promise<BatchReceipt>;
  createInvite(): Promise<NewInvite>;
  revokeInvite(inviteId: string): Promise<void>;
  acceptInvite(code: string): Promise<void>;
  /** With one's own id, leaves the household. */
  removeMember(userId: string): Promise<void>;
  sendSubscription(status: BillingStatus): Promise<void>;
  endSession(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export class Unreachable extends Error {
  /** Of a reply that came, but was not the server's answer. */
  readonly status: number | undefined;

  constructor(options?: ErrorOptions & { status?: number }) {
    super('The server did not answer', options);
    this.name = 'Unreachable';
    this.status = options?.status;
  }
}
