// What a phone does with stored values that it cannot read.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { remindersKey } from '@/data/stored';
import { storage } from '@/services/storage';
import { createWorld, sees, tap } from './app';

async function openWithDamagedReminders() {
  const world = createWorld();
  const key = remindersKey((await world.backend.signIn('ann@example.com')).user.id);
  await AsyncStorage.setItem(key, '{"version":1,"househ');
  await world.openAsAnn('/today');
  sees('Your reminders are off');
  return key;
}

test('unreadable reminder choices are kept until the person says to leave them off', async () => {
  const key = await openWithDamagedReminders();
  expect(await AsyncStorage.getItem(key)).not.toBeNull();
  await tap('Leave them off');
  expect(screen.queryByText('Your reminders are off')).toBeNull();
  expect(await AsyncStorage.getItem(key)).toBeNull();
});

test('one value that the phone cannot read does not hide the others', async () => {
  await storage.write([['sound', 'Biscuit']]);
  const failure = new Error('Failed to read storage file.');
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(failure);
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(failure);
  expect(await storage.read(['damaged', 'sound', 'absent'])).toEqual(['', 'Biscuit', null]);
});

test('a store that will not open is not taken for a damaged one', async () => {
  const failure = new Error('Database Error');
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(failure);
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(failure);
  await expect(storage.read(['any'])).rejects.toBe(failure);
});
