// A bottom sheet. Render it only while it is open.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '@/services/reducedMotion';
import { corner, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AppText } from './AppText';
import { IconButton } from './Buttons';
import { Column, Row } from './Layout';

interface Props {
  title: string;
  onClose: () => void;
  /** Takes the screen's height, for a list that scrolls by itself. */
  isTall?: boolean;
  /** Stays in sight beneath what scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ title, onClose, isTall, footer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Column
          gap="lg"
          fills={isTall}
          style={[styles.sheet, { marginTop: top + space.xl, paddingBottom: bottom + space.lg }]}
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
    </Modal>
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
