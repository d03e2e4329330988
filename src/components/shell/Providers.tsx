// What every screen sits inside: text, themes, gestures, the centred column and the confirm dialog.
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { i18n } from '@/text/i18n';
import { Themed } from '@/theme/Themed';
import { size } from '@/theme/tokens';
import { ConfirmOutlet } from '../ui/Confirm';
import { OverlayQueue } from '../ui/Overlay';
import { GestureRoot } from './GestureRoot';

export function Providers({ children }: { children: ReactNode }) {
  return (
    <GestureRoot style={styles.window}>
      <I18nextProvider i18n={i18n}>
        <Themed>
          <OverlayQueue>
            <View role="main" style={styles.column}>
              {children}
            </View>
            <ConfirmOutlet />
          </OverlayQueue>
        </Themed>
      </I18nextProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: size.column },
});
