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

export const handsOverBy = 'share' as 'share' | 'download';

/** A text file that is written a piece at a time, since it may be too large for one string. */
export interface Draft {
  name: string;
  append(text: string): void;
  /** Opens the share sheet on a phone, and downloads in a browser. It can be called again. */
  handOver(): Promise<void>;
  discard(): void;
}

export function startDraft(fileName: string, type: FileType): Draft {
  const name = safeFileName(fileName, type);
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return {
    name,
    // As bytes, so that no conversion to a native string can drop a leading byte order mark.
    append: (text) => file.write(new TextEncoder().encode(text), { append: true }),
    handOver: () => shareAsync(file.uri, FILE_TYPES[type]),
    discard: () => file.delete(),
  };
}
