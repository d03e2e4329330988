// The share sheet, for text. Null where the device has none.
import { Share } from 'react-native';

export const shareText: ((message: string) => Promise<unknown>) | null = (message) =>
  Share.share({ message });
