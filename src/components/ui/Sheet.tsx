// A bottom sheet. Render it only while it is open.
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '@/services/reducedMotion';
import { corner, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AppText } from './AppText';
import { IconButton } from './Buttons';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  onClose: () => void;
  /** Takes the screen's height, for a list that scrolls by itself. */
  isTall?: boolean;
  /** Stays in sight beneath what scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The avoiding view goes by events, and Android sends none for a keyboard that is already up. */
function useUnheardKeyboardHeight() {
  const [height, setHeight] = useState(() =>
    Platform.OS === 'android' ? (Keyboard.metrics()?.height ?? 0) : 0,
  );
  useEffect(() => {
    const subscriptions = (['keyboardDidShow', 'keyboardDidHide'] as const).map((event) =>
      Keyboard.addListener(event, () => setHeight(0)),
    );
    return () => subscriptions.forEach((each) => each.remove());
  }, []);
  return height;
}

export function Sheet({ title, onClose, isTall, footer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const marginBottom = useUnheardKeyboardHeight();
  const reducedMotion = useReducedMotion();
  return (
    <Overlay label={title} onClose={onClose} fades={!reducedMotion}>
      <KeyboardAvoidingView
        behavior="padding"
        // The sheet's room for the home bar goes under the keyboard.
        keyboardVerticalOffset={-bottom}
        style={styles.scrim}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Column
          gap="lg"
          fills={isTall}
          style={[
            styles.sheet,
            { marginTop: top + space.xl, marginBottom, paddingBottom: bottom + space.lg },
          ]}
        >
          <Row spread style={styles.header}>
            <AppText kind="heading" role="heading">
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {isTall ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled">
              <Column gap="lg">{children}</Column>
            </ScrollView>
          )}
          {footer}
        </Column>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    paddingHorizontal: space.xl,
    paddingTop: space.lg,
    borderTopLeftRadius: corner.large,
    borderTopRightRadius: corner.large,
    backgroundColor: palette.raised,
  },
  header: { marginRight: -space.md },
}));
