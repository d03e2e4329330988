// On a phone, gestures are heard only inside this view.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
