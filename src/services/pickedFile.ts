// A file from the document picker, which on a phone is a copy in the app's cache.
import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

// Android's apps call a CSV anything from `text/comma-separated-values` to `application/vnd.ms-excel`
// or `octet-stream`. iOS knows only the first wildcard. A workbook is offered so as to be explained.
export const PICKED_TYPES = [
  'text/*',
  'application/*',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export function openPicked({ uri }: DocumentPickerAsset) {
  const file = new File(uri);
  // On iOS `text()` throws at the first byte that is not UTF-8, and so could not name the cause.
  return {
    size: file.size,
    bytes: (): Promise<Uint8Array> => file.bytes(),
    close: () => file.delete(),
  };
}
