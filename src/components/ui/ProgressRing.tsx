import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useFillAnimation } from '@/hooks/useFillAnimation';
import { useTheme } from '@/hooks/useTheme';

import { Column } from './Layout';
import { useTealGradient } from './useTealGradient';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  strokeWidth: number;
  children: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const gradient = useTealGradient();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  const animatedFraction = useFillAnimation(fraction);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));

  return (
    <Column align="center" justify="center" style={{ width: size, height: size }}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          {gradient.definition}
          <Circle {...circleProps} stroke={colors.progressTrack} />
          <AnimatedCircle
            {...circleProps}
            stroke={gradient.paint}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  // An SVG circle's stroke starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
