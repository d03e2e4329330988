// Two ways to keep asynchronous work from overlapping.

/** Makes a function that runs each task given to it after the one before has ended. */
export function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Result | Promise<Result>) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** However often it is called while `task` runs, `task` runs once more. */
export function coalesced(task: () => Promise<void>) {
  const inTurn = oneAtATime();
  let next: Promise<void> | null = null;
  return () =>
    (next ??= inTurn(() => {
      next = null;
      return task();
    }));
}
