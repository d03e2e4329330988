// Has a phone's screen reader say a text when it appears. Phones do nothing for `role="alert"`.
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function announce(text: string) {
  if (Platform.OS === 'web') return;
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

export function useAnnounced(text: string | false | null | undefined) {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
