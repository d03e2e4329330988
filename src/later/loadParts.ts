// Fetches the parts that Today can do without, and says how that stands.
import { create } from 'zustand';

export type Parts = typeof import('./parts');

interface Loading {
  parts: Parts | null;
  hasFailed: boolean;
}

export const useParts = create<Loading>(() => ({ parts: null, hasFailed: false }));

/** May be called again at any time, and tries afresh after a failure. */
export async function loadParts() {
  if (useParts.getState().parts) return;
  useParts.setState({ hasFailed: false });
  try {
    useParts.setState({ parts: await import('./parts') });
  } catch {
    useParts.setState({ hasFailed: true });
  }
}
