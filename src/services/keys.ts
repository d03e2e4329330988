// What controls need to be worked by a keyboard. A phone sees to these itself.
import type { Role } from 'react-native';

export const keysToPress: (role: Role, press: () => void) => object = () => ({});

export const keysToSlide: (moveBy: (steps: number) => void) => object = () => ({});

/** Gives a function that puts the focus back where it is now. */
export const noteFocus = () => (): void => undefined;
