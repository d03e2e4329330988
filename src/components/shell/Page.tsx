// A screen's frame: its header, content that scrolls, and a main action pinned above the keyboard.
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useClientState } from '@/hooks/useClient';
import { goBack } from '@/links';
import { space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Buttons';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ToastOutlet } from '../ui/Toast';
import { TapShield } from './TapShield';

interface Props {
  /** A tab has the tab bar beneath it; a modal closes with a cross. */
  kind?: 'tab' | 'pushed' | 'modal';
  title?: string;
  /** The screen to go back to when there is none behind, or what going back does. */
  back?: string | (() => void);
  headerEnd?: ReactNode;
  footer?: ReactNode;
  /** For content that is a list, and so scrolls by itself. */
  isList?: boolean;
  children: ReactNode;
}

function OfflineTag() {
  const { t } = useTranslation();
  const isOffline = useClientState(({ online, session }) => !online && session === 'signedIn');
  if (!isOffline) return null;
  return (
    <Row gap="xs" role="status">
      <Icon name="offline" tone="inkQuiet" points={space.lg} />
      <AppText kind="tag">{t('sync.offline')}</AppText>
    </Row>
  );
}

function FocusedToast() {
  return useIsFocused() && <ToastOutlet />;
}

export function Page({ kind = 'pushed', title, back, headerEnd, footer, isList, children }: Props) {
  const { t } = useTranslation();
  const styles = usePageStyles();
  const { top, bottom } = useSafeAreaInsets();
  useAndroidBack(typeof back === 'function' ? back : null);
  return (
    <View style={[styles.page, kind !== 'tab' && { paddingBottom: bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
        {(title ?? back) ? (
          <Row gap="xs" style={[styles.header, !back && styles.topHeader]}>
            {back ? (
              <IconButton
                icon={kind === 'modal' ? 'close' : 'back'}
                label={kind === 'modal' ? t('common.close') : t('common.back')}
                onPress={typeof back === 'string' ? () => goBack(back) : back}
              />
            ) : null}
            <Column fills>
              {title ? (
                <AppText
                  kind={back ? 'heading' : 'title'}
                  role="heading"
                  numberOfLines={back ? 2 : 3}
                >
                  {title}
                </AppText>
              ) : null}
            </Column>
            <OfflineTag />
            {headerEnd && <Row style={styles.headerEnd}>{headerEnd}</Row>}
          </Row>
        ) : null}
        <Column fills>
          {isList ? (
            children
          ) : (
            <ScrollView
              contentContainerStyle={[styles.content, styles.sections]}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          )}
          <FocusedToast />
        </Column>
        {footer && (
          <TapShield>
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          </TapShield>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

export const usePageStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  header: {
    minHeight: 60,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
    paddingLeft: space.sm,
    paddingRight: space.xl,
    paddingVertical: space.sm,
  },
  topHeader: { paddingLeft: space.xl, paddingVertical: space.md },
  headerEnd: { gap: 0, marginVertical: -space.xs, marginRight: -space.md },
  content: { flexGrow: 1, padding: space.xl, paddingTop: space.lg },
  sections: { gap: space.xl },
  cards: { gap: space.md },
  footer: {
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
}));
