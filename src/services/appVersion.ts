// The version that is running.
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import app from '../../app.json';

/** On the web, expo-constants holds a copy of the config that is as old as Metro's cache. */
export const appVersion = Platform.OS === 'web' ? app.expo.version : Constants.expoConfig?.version;
