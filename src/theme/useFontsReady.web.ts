// A browser holds back each piece of text until its font is here, so nothing else need wait.
import { loadAsync } from 'expo-font';
import { useEffect } from 'react';
import { fontFiles } from './fonts';
import type * as Native from './useFontsReady';

export const useFontsReady: typeof Native.useFontsReady = () => {
  // Without them, the browser falls back on its own.
  useEffect(() => void loadAsync(fontFiles).catch(() => undefined), []);
  return true;
};
