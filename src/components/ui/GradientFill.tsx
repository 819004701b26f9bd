import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

const GRADIENTS = {
  primary: { from: 'primaryStart', to: 'primaryEnd', end: { x: 0, y: 1 } },
  scan: { from: 'scanStart', to: 'scanEnd', end: { x: 1, y: 1 } },
  shutter: { from: 'shutterStart', to: 'photoAccent', end: { x: 1, y: 1 } },
  backgroundFade: { from: 'backgroundTransparent', to: 'background', end: { x: 0, y: 0.45 } },
} as const;

interface GradientFillProps {
  gradient: keyof typeof GRADIENTS;
  borderRadius?: number;
}

/** Fills its parent, behind later siblings. */
export function GradientFill({ gradient, borderRadius = 0 }: GradientFillProps): ReactElement {
  const { colors } = useTheme();
  const { from, to, end } = GRADIENTS[gradient];
  return (
    <LinearGradient
      colors={[colors[from], colors[to]]}
      start={{ x: 0, y: 0 }}
      end={end}
      style={[StyleSheet.absoluteFill, styles.fill, { borderRadius }]}
    />
  );
}

const styles = StyleSheet.create({ fill: { pointerEvents: 'none' } });
