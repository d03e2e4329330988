// Text in one of the type scale's styles.
import { StyleSheet, Text, type TextProps } from 'react-native';
import { followingTextSize } from '@/theme/textSize';
import { largestScales, textStyles, type TextKind, type Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

interface Props extends TextProps {
  kind?: TextKind;
  tone?: Tone;
  centred?: boolean;
}

const USUAL_TONES: Partial<Record<TextKind, Tone>> = {
  prose: 'inkSoft',
  caption: 'inkQuiet',
  label: 'inkQuiet',
  tag: 'inkQuiet',
  figureSmall: 'inkQuiet',
};

export function AppText({ kind = 'prose', tone, centred, style, ...rest }: Props) {
  const color = usePalette()[tone ?? USUAL_TONES[kind] ?? 'ink'];
  const { maxFontSizeMultiplier: ownLimit } = rest;
  const limited = ownLimit ? followingTextSize(textStyles[kind], ownLimit) : null;
  return (
    <Text
      maxFontSizeMultiplier={largestScales[kind]}
      style={[styles.wraps, kinds[kind], limited, { color }, centred && styles.centred, style]}
      {...rest}
    />
  );
}

const sized = (kind: TextKind) => ({
  ...textStyles[kind],
  ...followingTextSize(textStyles[kind], largestScales[kind]),
});

const kinds = StyleSheet.create(
  Object.fromEntries(Object.keys(textStyles).map((kind) => [kind, sized(kind as TextKind)])),
);

const styles = StyleSheet.create({
  wraps: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});
