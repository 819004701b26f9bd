import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { MOTION, SIZES } from '@/constants/layout';

interface FadeInProps {
  /** Position in the stagger. */
  index?: number;
  children: ReactNode;
}

/** Fades and raises its children once. Reanimated skips the animation under reduced motion. */
export function FadeIn({ index = 0, children }: FadeInProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: MOTION.entranceMs, easing: Easing.out(Easing.quad) };
    progress.set(withDelay(index * MOTION.staggerMs, withTiming(1, timing)));
  }, [index, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * MOTION.entranceRise }],
  }));
  return <Animated.View style={[styles.group, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ group: { gap: SIZES.blockGap } });
