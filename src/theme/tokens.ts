// Every colour, typeface and measure in the app. LOOK.md says how they are used.
import type { TextStyle } from 'react-native';

const dark = {
  page: '#0E1214',
  card: '#1A2329',
  raised: '#212C33',
  hairline: '#2A363C',
  outline: '#6B7D82',
  ink: '#E7ECEA',
  inkSoft: '#C4CDCE',
  inkQuiet: '#8CA0A2',
  teal: '#6DB8AD',
  rust: '#E08A6B',
  ochre: '#C9A66B',
  blue: '#86AED1',
  alert: '#FF7A85',
  scrim: 'rgba(4, 6, 7, 0.72)',
  pressed: 'rgba(140, 160, 162, 0.28)',
};

export type Palette = typeof dark;
export type Tone = keyof Palette;

const light: Palette = {
  page: '#DFE4E1',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  hairline: '#CFD6D2',
  outline: '#748382',
  ink: '#0F1618',
  inkSoft: '#3B484A',
  inkQuiet: '#566465',
  teal: '#2F6B63',
  rust: '#A2452A',
  ochre: '#775E38',
  blue: '#3F6587',
  alert: '#B00020',
  scrim: 'rgba(15, 22, 24, 0.48)',
  pressed: 'rgba(116, 131, 130, 0.28)',
};

export const palettes = { dark, light };
export type Scheme = keyof typeof palettes;

/** What each hue means. Nothing else in the app is coloured, but for alerts. */
export const dataTones = {
  meal: 'teal',
  treat: 'rust',
  supplement: 'ochre',
  milestone: 'ochre',
  weight: 'blue',
  under: 'blue',
  ideal: 'teal',
  over: 'rust',
} as const satisfies Record<string, Tone>;

export const faces = {
  display: 'SpaceGrotesk_500Medium',
  displayStrong: 'SpaceGrotesk_600SemiBold',
  capitals: 'Archivo_700Bold',
  prose: 'DMSans_400Regular',
  proseStrong: 'DMSans_500Medium',
} as const;

const face = (fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});
const capitals: TextStyle = { textTransform: 'uppercase' };
const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const textStyles = {
  brand: face(faces.displayStrong, 34, 40, -1.2),
  title: face(faces.display, 30, 36, -1),
  heading: face(faces.displayStrong, 24, 30, -0.8),
  rowTitle: face(faces.displayStrong, 15, 20, -0.2),
  label: { ...face(faces.capitals, 12, 16, 1.6), ...capitals },
  button: { ...face(faces.capitals, 13, 18, 1.5), ...capitals },
  tag: { ...face(faces.capitals, 11, 14, 1.5), ...capitals },
  prose: face(faces.prose, 14, 21),
  proseStrong: face(faces.proseStrong, 14, 21),
  caption: face(faces.prose, 12, 17),
  input: face(faces.prose, 17, 24),
  hero: face(faces.displayStrong, 64, 72, -2.5),
  figureLarge: { ...face(faces.displayStrong, 24, 30, -0.8), ...tabular },
  figure: { ...face(faces.display, 14, 20), ...tabular },
  figureSmall: { ...face(faces.display, 12, 16), ...tabular },
} satisfies Record<string, TextStyle>;

export type TextKind = keyof typeof textStyles;

/** Large type grows less with the text size setting, or a figure would break in two. */
export const largestScales: Partial<Record<TextKind, number>> = {
  hero: 1.15,
  brand: 1.3,
  title: 1.4,
  heading: 1.4,
  figureLarge: 1.4,
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { small: 4, medium: 8, large: 12, round: 999 } as const;
export const size = { touch: 44, icon: 20, iconStroke: 1.5, column: 480, chart: 200 } as const;
export const opacity = { disabled: 0.4, band: 0.15 } as const;
export const motionMs = { usual: 200, slow: 350 } as const;
