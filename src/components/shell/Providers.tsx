// What every screen sits inside: gestures, themes, the centred column and the confirm dialog.
import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { PaperProvider, useTheme } from 'react-native-paper';
import { useReducedMotion } from '@/services/reducedMotion';
import { i18n } from '@/text/i18n';
import { paperTheme, routerTheme } from '@/theme/libraryThemes';
import { size } from '@/theme/tokens';
import { themedStyles, usePalette } from '@/theme/usePalette';
import { ConfirmOutlet } from '../ui/Confirm';
import { GestureRoot } from './GestureRoot';

export function Providers({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const palette = usePalette();
  const reducedMotion = useReducedMotion();
  const paperDefaults = useTheme();
  const themes = useMemo(
    () => ({
      paper: paperTheme(paperDefaults, palette, reducedMotion),
      router: routerTheme(palette),
    }),
    [paperDefaults, palette, reducedMotion],
  );
  return (
    <GestureRoot style={styles.window}>
      <I18nextProvider i18n={i18n}>
        <PaperProvider theme={themes.paper}>
          <ThemeProvider value={themes.router}>
            <StatusBar style="light" />
            <View style={styles.column}>{children}</View>
            <ConfirmOutlet />
          </ThemeProvider>
        </PaperProvider>
      </I18nextProvider>
    </GestureRoot>
  );
}

const useStyles = themedStyles((palette) => ({
  window: { flex: 1, backgroundColor: palette.page },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: size.column },
}));
