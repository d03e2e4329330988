// Whether the person has asked their device for less motion.
export { useReducedMotion } from 'react-native-reanimated';
