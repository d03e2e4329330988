// Whether this person's reminder choices could not be read, so that none will ring.
import { create } from 'zustand';
import { storage } from './storage';

/** `key` is where the unreadable choices are stored. */
export const useLostReminders = create<{ key: string | null }>(() => ({ key: null }));

/** The person has said to leave them off. */
export async function forgetLostReminders() {
  const { key } = useLostReminders.getState();
  useLostReminders.setState({ key: null });
  // If they stay, the next start only asks again.
  if (key) await storage.remove([key]).catch(() => undefined);
}
