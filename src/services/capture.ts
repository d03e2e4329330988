// Takes a view's picture, as a PNG of an exact size.
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface Size {
  width: number;
  height: number;
}

/** The size in points at which to lay the view out, so that its picture is never enlarged. */
export const layoutFor = ({ width, height }: Size): Size => ({
  width: width / PixelRatio.get(),
  height: height / PixelRatio.get(),
});

/** Resolves to a URI for `shareFile`. What the view shows must not change while it is mounted. */
export async function capture(view: View, pixels: Size): Promise<string> {
  const ref = { current: view };
  // iOS takes points and gives a bare path. Android takes pixels and gives a URI.
  return Platform.OS === 'ios'
    ? `file://${await captureRef(ref, { format: 'png', ...layoutFor(pixels) })}`
    : captureRef(ref, { format: 'png', ...pixels });
}

/** Starts on a picture that may soon be asked for. Null where there is no hurry. */
export const captureAhead: ((view: View, pixels: Size) => void) | null = null;

/** Fetches what `capture` needs to work offline. Null where that is part of the app. */
export const preloadCapture: (() => void) | null = null;
