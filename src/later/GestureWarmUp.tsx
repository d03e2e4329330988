// Draws one unseen swipe row and drops it. The gesture libraries then set themselves up while the
// page is idle, and not within the tap that first shows a meal or the chart.
import { useDeferredValue } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SwipeRow } from '@/components/ui/SwipeRow';

const doNothing = () => undefined;

export function GestureWarmUp() {
  const isDone = useDeferredValue(true, false);
  if (isDone || Platform.OS !== 'web') return null;
  return (
    <View style={styles.unseen}>
      <SwipeRow onPress={doNothing} action={{ label: '', onPress: doNothing }}>
        {null}
      </SwipeRow>
    </View>
  );
}

const styles = StyleSheet.create({ unseen: { display: 'none' } });
