// Colours what the system draws: keyboards, pickers, share sheets, and the ground behind the app.
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance as SystemAppearance } from 'react-native';
import type { Appearance } from './appearance';
import { palettes, type Scheme } from './tokens';

export function colourSystemParts(appearance: Appearance, scheme: Scheme) {
  SystemAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  void setBackgroundColorAsync(palettes[scheme].page);
}
