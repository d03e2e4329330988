// Shares the file where the browser can, and downloads it otherwise.
import type * as Native from './shareFile';
import { FILE_TYPES, safeFileName } from './shareFileName';
import { shareInBrowser } from './shareInBrowser';

function download(uri: string, name: string) {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
}

export const shareFile: typeof Native.shareFile = async (uri, fileName, type) => {
  const name = safeFileName(fileName, type);
  const content = await (await fetch(uri)).blob();
  const files = [new File([content], name, { type: FILE_TYPES[type].mimeType })];
  if (!('canShare' in navigator && navigator.canShare({ files }))) {
    download(uri, name);
    return;
  }
  try {
    await shareInBrowser({ files });
  } catch (error) {
    // A browser opens its sheet only just after a tap, and some never do for files.
    if (!(error instanceof DOMException && error.name === 'NotAllowedError')) throw error;
    download(uri, name);
  }
};

export const handsOverBy: typeof Native.handsOverBy = 'download';

/** Nothing tells when a download has begun, and Safari first asks whether it may. */
const KEEP_ADDRESS_MS = 60_000;

export const startDraft: typeof Native.startDraft = (fileName, type) => {
  const name = safeFileName(fileName, type);
  const parts: Blob[] = [];
  return {
    name,
    append: (text) => void parts.push(new Blob([text])),
    handOver() {
      const uri = URL.createObjectURL(new Blob(parts, { type: FILE_TYPES[type].mimeType }));
      download(uri, name);
      setTimeout(() => URL.revokeObjectURL(uri), KEEP_ADDRESS_MS);
      return Promise.resolve();
    },
    discard: () => void parts.splice(0),
  };
};
