// What the app needs in order to offer Apple and Google.
import type { ProviderName, ProviderProof } from '@core/api/auth';

export interface ProviderOffer {
  name: ProviderName;
  /** Null if the person backs out. Call it straight from a tap, or a browser blocks its window. */
  prompt(): Promise<ProviderProof | null>;
}

export interface ProviderSignIn {
  /** The providers that the server has configured. */
  offers(): Promise<ProviderOffer[]>;
}

export class WindowNotOpened extends Error {
  constructor(options?: ErrorOptions) {
    super("The provider's page could not be opened", options);
    this.name = 'WindowNotOpened';
  }
}
