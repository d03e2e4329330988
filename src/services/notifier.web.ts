// A closed page can be woken only by a push service.
import type * as Native from './notifier';

export const notifier: typeof Native.notifier = null;
