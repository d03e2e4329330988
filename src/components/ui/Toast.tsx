// A passing message, with Undo where there is something to undo.
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';
import { announce } from '@/hooks/useAnnounced';
import { useReducedMotion } from '@/services/reducedMotion';
import { followingTextSize } from '@/theme/textSize';
import { size, space, textStyles } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AppText } from './AppText';

interface Message {
  text: string;
  undo?: () => unknown;
}

const SHOWN_MS = 6000;

const useToast = create<{ message: Message | null }>(() => ({ message: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast() {
  clearTimeout(timer);
  useToast.setState({ message: null });
}

/** Timed here and not by the snackbar, since a message outlives the screen that raised it. */
export function showToast(text: string, undo?: Message['undo']) {
  clearTimeout(timer);
  timer = setTimeout(hideToast, SHOWN_MS);
  useToast.setState({ message: { text, undo } });
  // The snackbar is a live region, which iOS does not have.
  if (Platform.OS === 'ios') announce(text);
}

export function ToastOutlet() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { message } = useToast();
  const isStill = useReducedMotion();
  if (!message) return null;
  const { text, undo } = message;
  return (
    <Snackbar
      visible
      duration={Infinity}
      elevation={0}
      theme={{ animation: { scale: isStill ? 0 : 1 } }}
      onDismiss={hideToast}
      action={
        undo && {
          label: t('common.undo'),
          onPress: () => undo(),
          labelStyle: styles.action,
          contentStyle: styles.target,
        }
      }
      style={styles.toast}
      wrapperStyle={styles.wrapper}
    >
      <AppText tone="ink">{text}</AppText>
    </Snackbar>
  );
}

const useStyles = themedStyles((palette) => ({
  wrapper: { paddingBottom: 0, paddingHorizontal: space.lg },
  toast: { borderWidth: 1, borderColor: palette.outline },
  action: { ...textStyles.button, ...followingTextSize(textStyles.button) },
  target: { minHeight: size.touch },
}));
