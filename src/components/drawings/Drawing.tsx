// Draws an artwork in the current palette, hidden from screen readers.
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/theme/usePalette';
import { pathProps, type Artwork } from './art/shapes';

export function Drawing({ artwork, width }: { artwork: Artwork; width: number }) {
  const palette = usePalette();
  const height = (width * artwork.height) / artwork.width;
  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height} viewBox={`0 0 ${artwork.width} ${artwork.height}`}>
        {artwork.shapes.map((shape, index) => (
          <Path key={index} {...pathProps(shape, artwork.lineWidth, palette)} />
        ))}
      </Svg>
    </View>
  );
}
