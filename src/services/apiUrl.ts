// The server's address, fixed when the app is built.
import { Platform } from 'react-native';

export function apiUrl(): string {
  const setting: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof setting === 'string' && setting) return setting.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error("Build the app with EXPO_PUBLIC_API_URL set to the server's address");
}
