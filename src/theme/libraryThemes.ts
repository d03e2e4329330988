// Our tokens, in the shapes that Paper and the router expect.
import { DarkTheme, type Theme } from 'expo-router';
import { configureFonts, type MD3Theme } from 'react-native-paper';
import { corner, faces, type Palette } from './tokens';

/** Not on `MD3DarkTheme`: Paper's Babel plugin does not know it, and would bundle all of Paper. */
export const paperTheme = (
  defaults: MD3Theme,
  palette: Palette,
  reducedMotion: boolean,
): MD3Theme => ({
  ...defaults,
  dark: true,
  roundness: corner.medium,
  animation: { scale: reducedMotion ? 0 : 1 },
  fonts: configureFonts({
    config: { fontFamily: faces.prose, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: {
    ...defaults.colors,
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
  },
});

export const routerTheme = (palette: Palette): Theme => ({
  ...DarkTheme,
  colors: {
    primary: palette.ink,
    background: palette.page,
    card: palette.page,
    text: palette.ink,
    border: palette.hairline,
    notification: palette.alert,
  },
});
