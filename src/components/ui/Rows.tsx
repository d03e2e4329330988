// Grouped rows, as in Settings.
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { textLength } from '@/theme/textSize';
import { space, type Tone } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Panel } from './Layout';
import { Tappable } from './Tappable';

export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Panel style={styles.group}>
      {Children.map(children, (row) => row && <View style={styles.ruled}>{row}</View>)}
    </Panel>
  );
}

type FigureProps = { figure?: string | null; tone?: Tone; children: ReactNode };

/** The figure is at the end of the row, or beneath if it would squeeze the words. */
export function WordsAndFigure({ figure, tone, children }: FigureProps) {
  const styles = useStyles();
  return (
    <Column fills style={styles.both}>
      <Column style={styles.words}>{children}</Column>
      {figure ? (
        <AppText kind="figure" tone={tone}>
          {figure}
        </AppText>
      ) : null}
    </Column>
  );
}

interface Props {
  title: string;
  detail?: string | null;
  value?: string | null;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** In place of the arrow. Null for a row that acts at once and leads nowhere. */
  trailing?: ReactNode;
  onPress?: (() => unknown) | false;
}

export function ListRow({ title, detail, value, icon, tone, leading, trailing, onPress }: Props) {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone ?? 'inkQuiet'} /> : leading}
      <WordsAndFigure figure={value} tone="inkSoft">
        <AppText kind="rowTitle" tone={tone}>
          {title}
        </AppText>
        {detail ? <AppText kind="caption">{detail}</AppText> : null}
      </WordsAndFigure>
      {trailing === undefined && onPress ? <Icon name="forward" tone="inkQuiet" /> : trailing}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  // The first row's rule is pulled up under the card's border.
  ruled: { marginTop: -1, borderTopWidth: 1, borderTopColor: palette.hairline },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  both: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textLength(96) },
}));
