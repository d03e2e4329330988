import type * as Native from './shareText';

async function share(text: string) {
  try {
    await navigator.share({ text });
  } catch (error) {
    // Closing the sheet is reported as an error.
    if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
  }
}

export const shareText: typeof Native.shareText = 'share' in navigator ? share : null;
