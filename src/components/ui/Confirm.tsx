// The app's one confirm dialog. React Native's `Alert` does nothing in a browser.
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { Dialog } from 'react-native-paper';
import { create } from 'zustand';
import { corner, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AppText } from './AppText';
import { ActionButton } from './Buttons';
import { Column } from './Layout';
import { Overlay } from './Overlay';

interface Question {
  title: string;
  body: string;
  action: string;
  cancel?: string;
  isDestructive?: boolean;
}

const useOpenQuestion = create<{ open: (Question & { answer: (yes: boolean) => void }) | null }>(
  () => ({ open: null }),
);

export function confirm(question: Question) {
  useOpenQuestion.getState().open?.answer(false);
  Keyboard.dismiss();
  return new Promise<boolean>((resolve) => {
    const answer = (yes: boolean) => {
      useOpenQuestion.setState({ open: null });
      resolve(yes);
    };
    useOpenQuestion.setState({ open: { ...question, answer } });
  });
}

export function ConfirmOutlet() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { open } = useOpenQuestion();
  if (!open) return null;
  const decline = () => open.answer(false);
  return (
    <Overlay label={open.title} onClose={decline}>
      <Dialog visible dismissable={false} onDismiss={decline} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Column gap="sm">
            <AppText kind="heading" role="heading">
              {open.title}
            </AppText>
            <AppText>{open.body}</AppText>
          </Column>
          <Column gap="sm" style={styles.cancelFirst}>
            <ActionButton
              look="quiet"
              label={open.cancel ?? t('common.cancel')}
              onPress={decline}
            />
            <ActionButton
              look={open.isDestructive ? 'destructive' : 'solid'}
              label={open.action}
              onPress={() => open.answer(true)}
            />
          </Column>
        </ScrollView>
      </Dialog>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: size.column - 2 * space.xxl,
    maxHeight: '90%',
    borderRadius: corner.large,
    backgroundColor: palette.raised,
  },
  content: { gap: space.xl, paddingHorizontal: space.xl, paddingBottom: space.lg },
  // Cancel is drawn last but focused first, so that a stray Enter destroys nothing.
  cancelFirst: { flexDirection: 'column-reverse' },
}));
