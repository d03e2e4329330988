// A field for rows copied from a spreadsheet or a note.
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { followingTextSize } from '@/theme/textSize';
import { corner, size, space, textStyles } from '@/theme/tokens';
import { themedStyles, usePalette } from '@/theme/usePalette';
import { Labelled } from '../fields/Labelled';
import { Page } from '../shell/Page';
import { ActionButton } from '../ui/Buttons';
import { useSampleRows } from './SampleSheet';
import type { Fault } from './useDraft';
import { faultText } from './wording';

interface Props {
  text: string;
  fault?: Fault;
  onChange: (text: string) => void;
  onRead: (text: string) => unknown;
  onBack: () => void;
}

/** A field is slow to lay out more than this, and nobody would edit it there, so it is read at once. */
const MOST_SHOWN = 20_000;

export function PasteRows({ text, fault, onChange, onRead, onBack }: Props) {
  const { t } = useTranslation();
  const [palette, styles, sample] = [usePalette(), useStyles(), useSampleRows()];
  const label = t('importing.pasteLabel');
  const footer = (
    <ActionButton
      label={t('common.continue')}
      disabled={!text.trim()}
      onPress={() => onRead(text)}
    />
  );
  return (
    <Page title={t('importing.paste')} back={onBack} footer={footer}>
      <Labelled label={label} hint={t('importing.pasteHint')} error={fault && faultText(fault)}>
        <TextInput
          multiline
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          aria-label={label}
          placeholder={sample.map((cells) => cells.join(', ')).join('\n')}
          placeholderTextColor={palette.inkQuiet}
          selectionColor={palette.outline}
          value={text}
          onChangeText={(typed) => (typed.length > MOST_SHOWN ? onRead : onChange)(typed)}
          style={styles.field}
        />
      </Labelled>
    </Page>
  );
}

const useStyles = themedStyles((palette) => ({
  field: {
    ...textStyles.input,
    ...followingTextSize(textStyles.input),
    height: size.chart,
    padding: space.md,
    borderRadius: corner.medium,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    color: palette.ink,
    verticalAlign: 'top',
  },
}));
