// Loads the fonts, and says when text may be drawn. A phone would not redraw it as they arrive.
import { useFonts } from 'expo-font';
import { fontFiles } from './fonts';

export function useFontsReady() {
  const [hasFonts, error] = useFonts(fontFiles);
  return hasFonts || error !== null;
}
