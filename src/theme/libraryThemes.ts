// Our tokens, in the shapes that Paper and the router expect.
import { DarkTheme, type Theme } from 'expo-router';
import { configureFonts, type MD3Theme } from 'react-native-paper';
import { corner, faces, palettes, type Palette, type Scheme } from './tokens';

const paperColors = (palette: Palette) => ({
  primary: palette.ink,
  onPrimary: palette.page,
  background: palette.page,
  surface: palette.card,
  surfaceVariant: 'transparent',
  onSurface: palette.ink,
  onSurfaceVariant: palette.inkQuiet,
  onSurfaceDisabled: palette.inkQuiet,
  surfaceDisabled: palette.hairline,
  outline: palette.outline,
  error: palette.alert,
  backdrop: palette.scrim,
  inverseSurface: palette.raised,
  inverseOnSurface: palette.ink,
  inversePrimary: palette.ink,
});

/** Not on `MD3DarkTheme`: Paper's Babel plugin does not know it, and would bundle all of Paper. */
export const paperTheme = (defaults: MD3Theme, scheme: Scheme): MD3Theme => ({
  ...defaults,
  dark: scheme === 'dark',
  roundness: corner.medium,
  fonts: configureFonts({
    config: { fontFamily: faces.prose, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: { ...defaults.colors, ...paperColors(palettes[scheme]) },
});

export function routerTheme(scheme: Scheme): Theme {
  const { ink, page, hairline, alert } = palettes[scheme];
  return {
    fonts: DarkTheme.fonts,
    dark: scheme === 'dark',
    colors: {
      primary: ink,
      background: page,
      card: page,
      text: ink,
      border: hairline,
      notification: alert,
    },
  };
}
