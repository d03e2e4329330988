import type { KeyboardEvent } from 'react';
import type * as Native from './keys';

type KeyEvent = KeyboardEvent<HTMLElement>;

const STEPS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };
const ALONG_A_LIST: typeof STEPS = { ...STEPS, ArrowUp: -1, ArrowDown: 1 };
const ALONG_A_SLIDER: typeof STEPS = { ...STEPS, ArrowUp: 1, ArrowDown: -1 };

/** It only moves the focus, since choosing may save. */
function focusNeighbour({ currentTarget }: KeyEvent, role: string, step: number) {
  const group = currentTarget.closest('[role="radiogroup"], [role="tablist"]');
  const options = [...(group?.querySelectorAll<HTMLElement>(`[role="${role}"]`) ?? [])];
  options.at((options.indexOf(currentTarget) + step) % options.length)?.focus();
}

/** react-native-web takes the space bar only for a button. */
export const keysToPress: typeof Native.keysToPress = (role, press) => {
  function onKeyDown(event: KeyEvent) {
    const step = ALONG_A_LIST[event.key];
    if (event.key !== ' ' && !step) return;
    event.preventDefault();
    if (step) focusNeighbour(event, role, step);
    else if (!event.repeat) press();
  }
  return role === 'button' ? {} : { onKeyDown };
};

export const keysToSlide: typeof Native.keysToSlide = (moveBy) => ({
  tabIndex: 0,
  onKeyDown(event: KeyEvent) {
    const steps = ALONG_A_SLIDER[event.key];
    if (!steps) return;
    event.preventDefault();
    moveBy(steps);
  },
});

export const noteFocus: typeof Native.noteFocus = () => {
  const focused = document.activeElement;
  return () => {
    if (focused instanceof HTMLElement) focused.focus();
  };
};
