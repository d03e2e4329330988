// Gives the app, its libraries and the system's own parts the colours of the chosen appearance.
import { NavigationBar } from 'expo-navigation-bar';
import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, useTheme } from 'react-native-paper';
import { useAppearance } from './appearance';
import { paperTheme, routerTheme } from './libraryThemes';
import { colourSystemParts } from './systemParts';
import { SchemeContext } from './usePalette';

export function Themed({ children }: { children: ReactNode }) {
  const appearance = useAppearance() ?? 'dark';
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const paperDefaults = useTheme();
  const themes = useMemo(
    () => ({
      paper: paperTheme(paperDefaults, scheme),
      router: routerTheme(scheme),
    }),
    [paperDefaults, scheme],
  );
  useLayoutEffect(() => colourSystemParts(appearance, scheme), [appearance, scheme]);

  return (
    <SchemeContext value={scheme}>
      <PaperProvider theme={themes.paper}>
        <ThemeProvider value={themes.router}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <NavigationBar style="auto" />
          {children}
        </ThemeProvider>
      </PaperProvider>
    </SchemeContext>
  );
}
