// The phones' ring library gives the DOM a `transform-origin` attribute, which React reports as an error.
import Svg, { Circle } from 'react-native-svg';
import type { RingProps } from './Ring';

export function Ring({ size, thickness, share, color, trackColor }: RingProps) {
  const middle = size / 2;
  const circle = {
    cx: middle,
    cy: middle,
    r: (size - thickness) / 2,
    strokeWidth: thickness,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;
  return (
    <Svg width={size} height={size}>
      <Circle {...circle} stroke={trackColor} />
      <Circle
        {...circle}
        stroke={color}
        strokeDasharray={[length * share, length]}
        transform={`rotate(-90 ${middle} ${middle})`}
      />
    </Svg>
  );
}
