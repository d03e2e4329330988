// The day that Today shows. A day picked yesterday is forgotten when the date changes.
import { useState } from 'react';
import type { Day } from '@core/model/fields';
import { useToday } from './useClock';

export interface ShownDay {
  day: Day;
  today: Day;
  show: (day: Day) => void;
}

export function useShownDay(): ShownDay {
  const today = useToday();
  const [picked, setPicked] = useState({ day: today, on: today });
  return {
    day: picked.on === today ? picked.day : today,
    today,
    show: (day) => setPicked({ day, on: today }),
  };
}
