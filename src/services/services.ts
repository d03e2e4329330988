// What an entry point builds and hands to the app.
import { createContext, use, type ComponentType } from 'react';
import type { Client } from '@/data/types';
import type { Billing } from './billing';
import type { CrashReporter } from './crash/reporter';
import type { ProviderSignIn } from './providerSignIn';

export interface Services {
  client: Client;
  /** Hears of an error that the app has caught and cannot explain. */
  reportError?: CrashReporter['reportError'];
  noteRoute?: CrashReporter['noteRoute'];
  /** With none, there is no button for Apple or Google. */
  providerSignIn?: ProviderSignIn;
  /** Shown under the sign-in form, for an entry that has more ways in. */
  SignInExtras?: ComponentType;
  /** With none, the paywall says that purchases are not available. */
  billing?: Billing;
  /** Shown at the foot of the paywall, for a store that has more to say. */
  PaywallExtras?: ComponentType;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new Error('The app was started with no services');
  return services;
}
