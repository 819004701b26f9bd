import type { ReactElement } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      hitSlop={12}
      thumbColor={colors.switchThumb}
      trackColor={{ false: colors.controlBorder, true: colors.teal }}
      ios_backgroundColor={colors.controlBorder}
    />
  );
}
