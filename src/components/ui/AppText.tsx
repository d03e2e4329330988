// Text in one of the type scale's styles.
import { StyleSheet, Text, type TextProps } from 'react-native';
import { textStyles, type TextKind, type Tone } from '@/theme/tokens';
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
  return (
    <Text
      style={[styles.wraps, styles[kind], { color }, centred && styles.centred, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  wraps: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});
