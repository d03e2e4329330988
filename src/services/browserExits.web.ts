import type * as Native from './browserExits';

export const guardBrowserExits: typeof Native.guardBrowserExits = (mayGoBack) => {
  const guard = new AbortController();
  const { signal } = guard;

  async function askThenGo(event: NavigateEvent) {
    if (!mayGoBack || event.navigationType !== 'traverse' || !event.cancelable) return;
    event.preventDefault();
    if (!(await mayGoBack())) return;
    guard.abort();
    navigation.traverseTo(event.destination.key);
  }

  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  if ('navigation' in window)
    navigation.addEventListener('navigate', (event) => void askThenGo(event), { signal });
  return () => guard.abort();
};
