// A browser's own share sheet.
export async function shareInBrowser(content: ShareData): Promise<void> {
  try {
    await navigator.share(content);
  } catch (error) {
    // Closing the sheet is reported as an error.
    if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
  }
}
