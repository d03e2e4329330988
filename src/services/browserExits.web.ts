import type * as Native from './browserExits';

export const guardBrowserExits: typeof Native.guardBrowserExits = (mayLeave) => {
  const guard = new AbortController();
  const { signal } = guard;

  async function askThenGo(event: NavigateEvent) {
    if (event.navigationType !== 'traverse' || !event.cancelable) return;
    event.preventDefault();
    if (!(await mayLeave())) return;
    guard.abort();
    navigation.traverseTo(event.destination.key);
  }

  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  if ('navigation' in window)
    navigation.addEventListener('navigate', (event) => void askThenGo(event), { signal });
  return () => guard.abort();
};
