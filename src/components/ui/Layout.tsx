import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SIZES } from '@/constants/layout';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
}

export function Column({
  gap = 0,
  align,
  justify,
  isFlexible = false,
  style,
  ...props
}: StackProps): ReactElement {
  const layoutStyle = { gap, alignItems: align, justifyContent: justify };
  return <View style={[layoutStyle, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({
  gap = SIZES.blockGap,
  align = 'center',
  canWrap = false,
  style,
  ...props
}: StackProps & { canWrap?: boolean }): ReactElement {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, canWrap && styles.wrap, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
