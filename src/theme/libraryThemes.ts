// Our tokens, in the shapes that Paper and the router expect.
import { DarkTheme, type Theme } from 'expo-router';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';
import { corner, faces, type Palette } from './tokens';

export const paperTheme = (palette: Palette, reducedMotion: boolean): MD3Theme => ({
  ...MD3DarkTheme,
  roundness: corner.medium,
  animation: { scale: reducedMotion ? 0 : 1 },
  fonts: configureFonts({
    config: { fontFamily: faces.prose, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: palette.ink,
    onPrimary: palette.page,
    background: palette.page,
    surface: palette.card,
    surfaceVariant: 'transparent',
    onSurface: palette.ink,
    onSurfaceVariant: palette.inkQuiet,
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
