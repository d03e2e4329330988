// The share sheet, for a file.
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FILE_TYPES, type FileType, safeFileName } from './shareFileName';

/**
 * `uri` is `file:` on a phone, and `data:` or `blob:` in a browser. `fileName` is any text, without
 * an ending. Closing the sheet is no error. Android refuses a second call while the sheet is open.
 */
export async function shareFile(uri: string, fileName: string, type: FileType): Promise<void> {
  // A copy, so that `uri` can be shared again. It is left for the system to clear from the cache,
  // since the app that receives it may read it after the sheet has closed.
  const named = new File(Paths.cache, safeFileName(fileName, type));
  await new File(uri).copy(named, { overwrite: true });
  await shareAsync(named.uri, FILE_TYPES[type]);
}
