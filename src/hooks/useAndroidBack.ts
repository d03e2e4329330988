// Gives Android's back button to the screen in front, for a step that the router knows nothing of.
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

export function useAndroidBack(onBack: (() => void) | null) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !onBack) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
