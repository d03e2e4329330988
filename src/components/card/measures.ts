// The card is designed at 360 by 450 and laid out afresh at any size, so that it is never stretched.
import { createContext, use, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { Palette } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

export const CARD = { width: 360, height: 450, edge: 24, ledge: 232 };

/** Four by five, the upright picture that social feeds show whole. */
export const PICTURE_PIXELS = { width: 1080, height: 1350 };

/** In the picture's pixels. */
export const CURVE = {
  width: PICTURE_PIXELS.width,
  height: 400,
  plot: { left: 84, right: 990, top: 66, bottom: 360 },
};

/** Points on the screen for each unit of the design. */
export const CardScale = createContext(1);

/** Makes a hook for a style sheet whose lengths are multiples of `unit`. */
export function scaledStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (unit: number, palette: Palette) => Styles,
) {
  return function useStyles() {
    const [unit, palette] = [use(CardScale), usePalette()];
    return useMemo(() => StyleSheet.create(build(unit, palette)), [unit, palette]);
  };
}
