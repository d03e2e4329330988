// Takes no taps for a moment after it appears, since the second half of a double tap would press
// whatever has come up under the finger.
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const SHIELDED_MS = 350;

export function TapShield({ children }: { children: ReactNode }) {
  const [isReady, setReady] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setReady(true), SHIELDED_MS);
      return () => {
        clearTimeout(timer);
        setReady(false);
      };
    }, []),
  );
  return <View style={isReady ? undefined : styles.shielded}>{children}</View>;
}

const styles = StyleSheet.create({ shielded: { pointerEvents: 'none' } });
