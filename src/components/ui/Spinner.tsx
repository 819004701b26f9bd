import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function Spinner({ color = 'teal' }: { color?: ColorName }): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator accessibilityLabel="Loading" color={colors[color]} />;
}
