// Columns, rows and hairline cards, spaced from the tokens.
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AppText } from './AppText';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fills?: boolean;
}

export function Column({ gap, fills, centred, style, ...rest }: Props & { centred?: boolean }) {
  const layout = [gap && { gap: space[gap] }, fills && styles.fills, centred && styles.centred];
  return <View style={[layout, style]} {...rest} />;
}

interface RowProps extends Props {
  align?: 'center' | 'baseline' | 'flex-start' | 'stretch';
  spread?: boolean;
  wraps?: boolean;
}

export function Row({ gap = 'sm', align = 'center', spread, wraps, style, ...rest }: RowProps) {
  const layout = [
    styles.row,
    { alignItems: align },
    spread && styles.spread,
    wraps && styles.wraps,
  ];
  return <Column gap={gap} style={[layout, style]} {...rest} />;
}

export function Panel({ gap = 'md', style, ...rest }: Props) {
  return <Column gap={gap} style={[usePanelStyles().panel, style]} {...rest} />;
}

export function Section({ label, children }: Pick<Props, 'children'> & { label: string }) {
  return (
    <Column gap="md">
      <AppText kind="label" role="heading" aria-level={2}>
        {label}
      </AppText>
      {children}
    </Column>
  );
}

export const usePanelStyles = themedStyles((palette) => ({
  panel: {
    padding: space.lg,
    borderRadius: corner.medium,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
}));

const styles = StyleSheet.create({
  fills: { flex: 1, minWidth: 0 },
  centred: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wraps: { flexWrap: 'wrap' },
});
