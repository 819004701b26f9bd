import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION } from '@/constants/layout';

/** Animates from zero to `fraction`. Reanimated skips the animation under reduced motion. */
export function useFillAnimation(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(
      withTiming(fraction, { duration: MOTION.fillMs, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
