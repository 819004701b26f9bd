import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useTheme } from '@/hooks/useTheme';

interface FrameProps {
  /** Without a size, the frame is a square as wide as its parent. */
  size?: number;
  isRound?: boolean;
  children: ReactNode;
}

/** Clips a photo or an illustration to a rounded square or a circle. */
export function Frame({ size, isRound = false, children }: FrameProps): ReactElement {
  const styles = useStyles();
  const sizeStyle = size === undefined ? styles.fullWidth : { width: size, height: size };
  return <View style={[styles.frame, sizeStyle, isRound && styles.round]}>{children}</View>;
}

interface BadgeProps {
  size: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A raised disc behind an icon, an illustration or a round photo. */
export function Badge({ size, color = 'card', style, children }: BadgeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const badgeStyle = { width: size, height: size, backgroundColor: colors[color] };
  return <View style={[styles.badge, styles.round, badgeStyle, style]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.inset,
    backgroundColor: colors.illustrationBackground,
  },
  fullWidth: { width: '100%', aspectRatio: 1 },
  round: { borderRadius: RADII.full },
  badge: { alignItems: 'center', justifyContent: 'center', boxShadow: shadows.elevated },
}));
