import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { Column } from './Layout';

const RING_RADII = [50, 41, 32];

/** Soft concentric circles behind a centered image. */
export function ConcentricRings({
  size,
  children,
}: {
  size: number;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Column align="center" justify="center" style={[styles.rings, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          {RING_RADII.map((radius) => (
            <Circle
              key={radius}
              cx={50}
              cy={50}
              r={radius}
              fill={colors.glowColor}
              opacity={0.07}
            />
          ))}
        </Svg>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ rings: { alignSelf: 'center' } });
