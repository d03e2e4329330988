// Keeps each person's reminder choices on this device. They lapse when the person changes household.
import { z } from 'zod';
import type { User } from '@core/model/household';
import { ALL_OFF, reminderChoices, type ReminderChoices } from '@core/reminders/choices';
import { parseJson, remindersKey } from '@/data/stored';
import { StorageFailure } from '@/data/types';
import { useLostReminders } from './lostReminders';
import { storage } from './storage';

export type Chooser = Pick<User, 'id' | 'householdId'>;

const VERSION = 1;

const stored = z.object({
  version: z.literal(VERSION),
  householdId: z.string(),
  choices: reminderChoices,
});

export async function loadChoices({ id, householdId }: Chooser) {
  const key = remindersKey(id);
  const [text = null] = await storage.read([key]);
  const found = parseJson(stored, text);
  useLostReminders.setState({ key: text !== null && !found ? key : null });
  return found?.householdId === householdId ? found.choices : ALL_OFF;
}

export async function saveChoices({ id, householdId }: Chooser, choices: ReminderChoices) {
  const text = JSON.stringify({ version: VERSION, householdId, choices });
  await storage.write([[remindersKey(id), text]]).catch((cause: unknown) => {
    throw new StorageFailure({ cause });
  });
  useLostReminders.setState({ key: null });
}
