// Has a person choose a file, and reads it as UTF-8.
import { getDocumentAsync } from 'expo-document-picker';
import type { Reading } from '@core/input/number';
import { openPicked, PICKED_TYPES } from './pickedFile';

export interface PickFault {
  reason: 'tooLarge' | 'unopened';
}

/** Null if they chose none. */
export async function pickText(
  maxBytes: number,
): Promise<Reading<{ name: string; text: string }, PickFault> | null> {
  try {
    const [asset] = (await getDocumentAsync({ type: PICKED_TYPES, base64: false })).assets ?? [];
    if (!asset) return null;
    const file = openPicked(asset);
    try {
      if (file.size > maxBytes) return { fault: { reason: 'tooLarge' } };
      return { value: { name: asset.name, text: new TextDecoder().decode(await file.bytes()) } };
    } finally {
      file.close();
    }
  } catch {
    // As when it is in a cloud folder and the phone is offline.
    return { fault: { reason: 'unopened' } };
  }
}
