import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { useFillAnimation } from '@/hooks/useFillAnimation';
import { useTheme } from '@/hooks/useTheme';

import { useTealGradient } from './useTealGradient';

const AnimatedRect = Animated.createAnimatedComponent(Rect);
const BAR_HEIGHT = 8;

/** Decorative: the caller shows the percentage as text. */
export function ConfidenceBar({ confidence }: { confidence: number }): ReactElement {
  const { colors } = useTheme();
  const gradient = useTealGradient();
  const [width, setWidth] = useState(0);
  const animatedFraction = useFillAnimation(confidence);
  const animatedProps = useAnimatedProps(() => ({ width: width * animatedFraction.get() }));
  const barProps = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };

  return (
    <View
      aria-hidden
      style={styles.bar}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={BAR_HEIGHT}>
        {gradient.definition}
        <Rect {...barProps} width={width} fill={colors.progressTrack} />
        <AnimatedRect {...barProps} fill={gradient.paint} animatedProps={animatedProps} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: BAR_HEIGHT, alignSelf: 'stretch' } });
