// A phone scales text to its owner's setting by itself.
import { PixelRatio, type TextStyle } from 'react-native';

type Sized = { fontSize: number; lineHeight?: number };

/** What to add to a text style for it to follow the setting, up to a scale. */
export const followingTextSize: (style: Sized, largestScale?: number) => TextStyle = () => ({});

/** A length that grows with the text, such as the room that a word needs. */
export const textLength = (points: number) => points * PixelRatio.getFontScale();
