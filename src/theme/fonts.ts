// Imported by weight: a family's index would bundle every weight that it has.
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { faces } from './tokens';

export const fontFiles = {
  [faces.display]: SpaceGrotesk_500Medium,
  [faces.displayStrong]: SpaceGrotesk_600SemiBold,
  [faces.capitals]: Archivo_700Bold,
  [faces.prose]: DMSans_400Regular,
  [faces.proseStrong]: DMSans_500Medium,
};
