import type * as Native from './unhandled';

export const watchUnhandled: typeof Native.watchUnhandled = ({ reportError }) => {
  window.addEventListener('error', ({ error }) => {
    // Another origin's script, or a ResizeObserver that is running late, gives no error to tell of.
    if (error) reportError(error, { caughtBy: 'onerror' });
  });
  window.addEventListener('unhandledrejection', ({ reason }) =>
    reportError(reason, { caughtBy: 'onunhandledrejection' }),
  );
};
