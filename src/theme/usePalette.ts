// The colours in use, and styles that depend on them.
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette, type Scheme } from './tokens';

export const SchemeContext = createContext<Scheme>('dark');

export const usePalette = () => palettes[use(SchemeContext)];

/** Makes a hook for a style sheet, which is built once for each palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets = new Map<Palette, Styles>();
  const sheetFor = (palette: Palette) => {
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
