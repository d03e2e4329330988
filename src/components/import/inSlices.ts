// Does long work a little at a time, leaving the screen free to draw and to take taps.
import type { Work } from '@core/import/work';

const SLICE_MS = 25;

/** Null if it was called off. Work that ends within one slice reports no progress. */
export async function inSlices<Result>(
  work: Work<Result>,
  onProgress: (share: number) => void,
  calledOff: AbortSignal,
) {
  let [restsAt, share] = [Date.now() + SLICE_MS, 0];
  while (!calledOff.aborted) {
    const step = work.next();
    if (step.done) return step.value;
    share = Math.max(share, step.value);
    if (Date.now() < restsAt) continue;
    onProgress(share);
    await new Promise((resume) => setTimeout(resume));
    restsAt = Date.now() + SLICE_MS;
  }
  return null;
}
