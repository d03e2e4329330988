// The time for screens. It moves on by itself, so that an app left open overnight shows the new day.
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf } from '@core/days';
import type { Instant } from '@core/model/fields';
import { useClient, useTimeZone } from './useClient';

const TICK_MS = 10_000;

function onTick(listener: () => void) {
  const timer = setInterval(listener, TICK_MS);
  // Timers stand still in the background.
  const resumed = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    resumed.remove();
  };
}

/** The start of the current minute. */
export function useNow(): Instant {
  const client = useClient();
  return useSyncExternalStore(onTick, () => `${client.now().slice(0, 16)}:00.000Z`);
}

// Asking a time zone is slow, and most of a screen's components ask about the same minute.
let known = { now: '', timeZone: '', today: '' };

function todayAt(now: Instant, timeZone: string) {
  if (known.now !== now || known.timeZone !== timeZone) {
    known = { now, timeZone, today: dayOf(now, timeZone) };
  }
  return known.today;
}

export const useToday = () => todayAt(useNow(), useTimeZone());
