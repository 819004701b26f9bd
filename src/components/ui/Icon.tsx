import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2.2,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

export function IconTile({
  icon,
  color = 'teal',
  backgroundColor = 'tealTint',
}: Pick<IconProps, 'icon' | 'color'> & { backgroundColor?: ColorName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[backgroundColor] }]}>
      <Icon icon={icon} color={color} strokeWidth={2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { padding: 8, borderRadius: RADII.tile } });
