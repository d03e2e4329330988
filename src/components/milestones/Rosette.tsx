// The pet's portrait springing into a ring, with rays that burst from it. Under reduced motion,
// Reanimated goes straight to the last frame.
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import type { Species } from '@core/model/pet';
import { corner, dataTones, motionMs } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { PetPortrait } from '../drawings/PetPortrait';

const RING = 148;
const RAYS = 24;
const REACH = 26;

function Ray({ index, burst }: { index: number; burst: SharedValue<number> }) {
  const styles = useStyles();
  const isLong = index % 2 === 0;
  const flight = useAnimatedStyle(() => ({
    opacity: Math.min(1, burst.get()),
    transform: [
      { rotate: `${(index + burst.get() - 1) * (360 / RAYS)}deg` },
      { translateY: -(RING / 2 + burst.get() * REACH * (isLong ? 1 : 0.7)) },
    ],
  }));
  return <Animated.View style={[styles.ray, isLong && styles.longRay, flight]} />;
}

export function Rosette({ species }: { species: Species }) {
  const styles = useStyles();
  const [arrival, burst] = [useSharedValue(0), useSharedValue(0)];
  const entrance = useAnimatedStyle(() => ({
    opacity: Math.min(1, arrival.get()),
    transform: [{ scale: 0.5 + arrival.get() / 2 }],
  }));

  useEffect(() => {
    arrival.set(withSpring(1, { duration: motionMs.slow, dampingRatio: 0.6 }));
    const spread = withSpring(1, { duration: 2 * motionMs.slow, dampingRatio: 0.45 });
    burst.set(withDelay(motionMs.usual, spread));
  }, [arrival, burst]);

  return (
    <View aria-hidden style={styles.stage}>
      {Array.from({ length: RAYS }, (_, index) => (
        <Ray key={index} index={index} burst={burst} />
      ))}
      <Animated.View style={[styles.ring, entrance]}>
        <PetPortrait species={species} size={RING * 0.68} />
      </Animated.View>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((palette) => ({
  stage: { ...centred, width: RING + 3 * REACH, height: RING + 3 * REACH },
  ring: {
    ...centred,
    width: RING,
    height: RING,
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: palette[dataTones.milestone],
    backgroundColor: palette.card,
  },
  ray: {
    position: 'absolute',
    width: 3,
    height: 3,
    borderRadius: corner.round,
    backgroundColor: palette[dataTones.milestone],
  },
  longRay: { width: 2, height: 16 },
}));
