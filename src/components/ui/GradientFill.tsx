import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

const DOWNWARD = { x: 0, y: 1 };
const DIAGONAL = { x: 1, y: 1 };

/** `endStop` is the fraction of the way at which the `to` color is reached. */
const GRADIENTS = {
  primary: { from: 'primaryStart', to: 'primaryEnd', end: DOWNWARD, endStop: 1 },
  scan: { from: 'scanStart', to: 'scanEnd', end: DIAGONAL, endStop: 1 },
  shutter: { from: 'shutterStart', to: 'photoAccent', end: DIAGONAL, endStop: 1 },
  backgroundFade: { from: 'backgroundTransparent', to: 'background', end: DOWNWARD, endStop: 0.7 },
} as const;

interface GradientFillProps {
  gradient: keyof typeof GRADIENTS;
  borderRadius?: number;
}

/** Fills its parent, behind later siblings. */
export function GradientFill({ gradient, borderRadius = 0 }: GradientFillProps): ReactElement {
  const { colors } = useTheme();
  const { from, to, end, endStop } = GRADIENTS[gradient];
  return (
    <LinearGradient
      colors={[colors[from], colors[to]]}
      locations={[0, endStop]}
      start={{ x: 0, y: 0 }}
      end={end}
      style={[StyleSheet.absoluteFill, styles.fill, { borderRadius }]}
    />
  );
}

const styles = StyleSheet.create({ fill: { pointerEvents: 'none' } });
