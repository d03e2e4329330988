// What screens can read from and ask of the local-first client.
import type { StoreApi } from 'zustand/vanilla';
import type { MailRequest, SessionRequest } from '@core/api/auth';
import type { Problem } from '@core/api/errors';
import type { ExportPage, ExportQuery } from '@core/api/export';
import type { Intake, Period } from '@core/api/intake';
import type { NewInvite } from '@core/api/invites';
import type { BillingStatus } from '@core/api/subscription';
import type { FeedSpan } from '@core/api/sync';
import type { Intent, Write } from '@core/api/writes';
import type { Instant } from '@core/model/fields';
import type { Ledger } from '@core/model/ledger';

export interface FailedWrite {
  write: Write;
  problem: Problem;
}

export interface UnreadableWrite {
  writeId: string;
  madeAt: Instant | null;
}

export type StorageNews =
  /** Room was made by keeping less of the cache. */
  | 'nearlyFull'
  /** The cache cannot be saved. */
  | 'full'
  /** Not even the sign-in can be stored. */
  | 'blocked'
  | 'cacheUnreadable'
  | 'signInUnreadable';

export interface ClientState {
  /** `expired` is signed out by the server, with the queue kept for the same user's return. */
  session: 'starting' | 'signedOut' | 'expired' | 'signedIn';
  /** The server's records with this device's unsent writes on top. Null until first known whole. */
  ledger: Ledger | null;
  /** Writes that the server has not yet acknowledged, oldest first. */
  pending: Write[];
  failed: FailedWrite[];
  /** Queued writes that are damaged, or are from a later version of the app. */
  unreadable: UnreadableWrite[];
  /** How many of `pending` are only in memory, and would be lost if the app were closed. */
  unstoredCount: number;
  /** What the person has yet to dismiss, newest first. */
  storageNews: StorageNews[];
  online: boolean;
  /** How many calls are waiting out a 429. */
  throttledCount: number;
  /** The days whose feeding is all in `ledger`. The span that reaches today ends far in the future. */
  feedSpans: FeedSpan[];
}

export interface Client {
  store: StoreApi<ClientState>;
  /** Opens what is on disk, then syncs until `stop`. */
  start(): Promise<void>;
  stop(): void;
  /** The device's time, corrected by the server's. */
  now(): Instant;
  newId(): string;

  /**
   * Shows the writes in `ledger` at once and resolves when they are queued. Rejects, changing
   * nothing, with a `Refusal` if a rule forbids any of them, or a `StorageFailure` if there is
   * neither room on the disk nor a connection.
   */
  submit(...intents: Intent[]): Promise<void>;
  retry(writeId: string): Promise<void>;
  /** Takes a failed or an unreadable write. */
  discard(writeId: string): Promise<void>;
  dismiss(news: StorageNews): void;

  // These wait out a 429, for up to ten minutes.
  /** Fetches feeding older than the device keeps. */
  loadFeeds(span: FeedSpan): Promise<void>;
  /** Asks the server what a pet ate, once the queue has been sent. Needs Pro. */
  fetchIntake(petId: string, period: Period): Promise<Intake>;
  fetchExportPage: (query: ExportQuery, signal: AbortSignal) => Promise<ExportPage>;
  /** Sends the queue and pulls the news without waiting out a back-off. Rejects if either fails. */
  syncNow(): Promise<void>;

  // These need the network. Those that change the household resolve once `ledger` shows it.
  requestSignInMail(request: MailRequest): Promise<void>;
  signIn(request: SessionRequest): Promise<void>;
  createInvite(): Promise<NewInvite>;
  revokeInvite(inviteId: string): Promise<void>;
  acceptInvite(code: string): Promise<void>;
  removeMember(userId: string): Promise<void>;
  sendSubscription(status: BillingStatus): Promise<void>;
  deleteAccount(): Promise<void>;

  /** Works with no network too. Clears the cache and keeps the queue. */
  signOut(): Promise<void>;
}

export class StorageFailure extends Error {
  constructor(options?: ErrorOptions) {
    super('The device could not store the change', options);
    this.name = 'StorageFailure';
  }
}
