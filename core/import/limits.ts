// How much a file may hold, and why one may be refused whole.

export const MAX_FILE_MB = 5;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
export const MAX_ROWS = 50_000;

export type FileFault =
  | { reason: 'tooLarge' | 'tooManyRows' | 'empty' | 'noDates' | 'noWeights' }
  | { reason: 'workbook' | 'utf16' | 'notTable' }
  | { reason: 'openQuote'; line: number };
