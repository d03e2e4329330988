// Does long work a little at a time, leaving the screen free to draw and to take taps.

const SLICE_MS = 25;

interface Watcher<Step> {
  onStep: (step: Step) => void;
  /** Never called for work that ends within one slice. */
  onRest?: () => void;
}

/** Null if it was called off. */
export async function inSlices<Step, Result>(
  work: Iterator<Step, Result, void>,
  calledOff: AbortSignal,
  { onStep, onRest }: Watcher<Step>,
) {
  let restsAt = Date.now() + SLICE_MS;
  while (!calledOff.aborted) {
    const step = work.next();
    if (step.done) return step.value;
    onStep(step.value);
    if (Date.now() < restsAt) continue;
    onRest?.();
    await new Promise((resume) => setTimeout(resume));
    restsAt = Date.now() + SLICE_MS;
  }
  return null;
}
