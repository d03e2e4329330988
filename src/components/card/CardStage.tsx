// The card at the size that its picture is taken. It lies behind the page, where nobody sees it.
import { useIsFocused } from 'expo-router';
import type { RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureAhead, layoutFor } from '@/services/capture';
import { usePalette } from '@/theme/usePalette';
import { PICTURE_PIXELS } from './measures';
import { ProgressCard, type CardProps } from './ProgressCard';

export function CardStage({ ref, ...card }: CardProps & { ref: RefObject<View | null> }) {
  // A view's picture may be kept, so a card that differs is a new view.
  const key = JSON.stringify([card, usePalette()]);
  if (!useIsFocused()) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.wings]}>
      <View
        key={key}
        ref={ref}
        collapsable={false}
        onLayout={() => ref.current && captureAhead?.(ref.current, PICTURE_PIXELS)}
        style={styles.stage}
      >
        <ProgressCard size={layoutFor(PICTURE_PIXELS)} {...card} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wings: { overflow: 'hidden', pointerEvents: 'none' },
  stage: { position: 'absolute', top: 0, left: 0 },
});
