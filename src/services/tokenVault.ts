// Keeps the sign-in in the phone's keychain or keystore.
import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from '@/data/ports';
import { CREDENTIALS_KEY } from '@/data/stored';

// Readable if the system starts the app while the phone is locked, and never moved to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(CREDENTIALS_KEY, options),
  write: (secret) => SecureStore.setItemAsync(CREDENTIALS_KEY, secret, options),
  clear: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY, options),
};
