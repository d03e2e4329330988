// The day that Today shows. A day picked yesterday is forgotten when the date changes.
import { useState } from 'react';
import { create } from 'zustand';
import type { Day } from '@core/model/fields';
import { useToday } from './useClock';

export interface ShownDay {
  day: Day;
  today: Day;
  show: (day: Day) => void;
}

const useReturns = create(() => 0);

/** Forgets the picked day, from outside the screen. */
export const showToday = () => useReturns.setState((returns) => returns + 1);

export function useShownDay(): ShownDay {
  const today = useToday();
  const visit = `${today}/${useReturns()}`;
  const [picked, setPicked] = useState({ day: today, visit });
  return {
    day: picked.visit === visit ? picked.day : today,
    today,
    show: (day) => setPicked({ day, visit }),
  };
}
