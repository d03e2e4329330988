// A ring that fills clockwise from the top.
import { CircularProgress } from 'react-native-circular-progress';

export interface RingProps {
  size: number;
  thickness: number;
  /** From 0 to 1. */
  share: number;
  color: string;
  trackColor: string;
}

export function Ring({ size, thickness, share, color, trackColor }: RingProps) {
  return (
    <CircularProgress
      size={size}
      width={thickness}
      fill={share * 100}
      rotation={0}
      tintColor={color}
      backgroundColor={trackColor}
    />
  );
}
