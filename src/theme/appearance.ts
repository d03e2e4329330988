// Dark, light or the system's: a choice of this device, whoever is signed in.
import { create } from 'zustand';
import { APPEARANCE_KEY } from '@/data/stored';
import { storage } from '@/services/storage';

export const APPEARANCES = ['dark', 'light', 'system'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** Null until the stored choice has been read. */
export const useAppearance = create<Appearance | null>(() => null);

export async function loadAppearance() {
  const [stored] = await storage.read([APPEARANCE_KEY]).catch(() => []);
  useAppearance.setState(APPEARANCES.find((choice) => choice === stored) ?? 'dark', true);
}

export function chooseAppearance(choice: Appearance) {
  useAppearance.setState(choice, true);
  // On a full device it lasts until the app is closed.
  storage.write([[APPEARANCE_KEY, choice]]).catch(() => undefined);
}
