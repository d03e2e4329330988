// In a browser each gesture listens for itself, so the start need not load their library.
import { View } from 'react-native';
import type * as Native from './GestureRoot';

export const GestureRoot: typeof Native.GestureRoot = (props) => <View {...props} />;
