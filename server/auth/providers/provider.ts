// What the server needs to know of a party that vouches for people.
import type { JWTPayload, JWTVerifyGetKey } from 'jose';
import type { ProviderName } from '@core/api/auth';

export interface Provider {
  clientId: string;
  authorizeUrl: string;
  /** What this provider is asked for, beyond what every one is. */
  authorizeQuery: Record<string, string>;
  issuers: string[];
  keys: JWTVerifyGetKey;
  /** Any other mailbox may have changed hands since the provider checked it. */
  hostsMailbox(email: string, claims: JWTPayload): boolean;
}

/** Those that are configured. */
export type Providers = Partial<Record<ProviderName, Provider>>;

export interface Identity {
  provider: ProviderName;
  subject: string;
  /** Null unless the provider has verified the address and hosts its mailbox. */
  email: string | null;
}
