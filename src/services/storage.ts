// The device's key-value store: AsyncStorage, which in a browser is localStorage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '@/data/ports';

/** On a phone, one value that cannot be read fails every value that was asked for with it. */
async function readEach(keys: string[]) {
  // This throws if it is the whole store that will not open.
  await AsyncStorage.getAllKeys();
  const pairs: [string, string | null][] = [];
  for (const key of keys) pairs.push([key, await AsyncStorage.getItem(key).catch(() => '')]);
  return pairs;
}

export const storage: KeyValueStorage = {
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  async read(keys) {
    if (keys.length === 0) return [];
    const values = new Map(await AsyncStorage.multiGet(keys).catch(() => readEach(keys)));
    return keys.map((key) => values.get(key) ?? null);
  },
  // On a phone, AsyncStorage throws when it is given an empty list.
  async write(pairs) {
    if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
  },
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  ...(Platform.OS === 'web' && {
    watch(prefix: string, listener: () => void) {
      // The key is null when the whole store was cleared.
      const onStorage = ({ key }: StorageEvent) => {
        if (key === null || key.startsWith(prefix)) listener();
      };
      window.addEventListener('storage', onStorage);
      return () => window.removeEventListener('storage', onStorage);
    },
  }),
};
