import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

interface SvgGradient {
  /** Must be rendered inside the `Svg` that uses `paint`. */
  definition: ReactElement;
  paint: string;
}

export function useTealGradient(): SvgGradient {
  const { colors } = useTheme();
  const id = useId();
  return {
    definition: (
      <Defs>
        <LinearGradient id={id}>
          <Stop offset="0" stopColor={colors.teal} />
          <Stop offset="1" stopColor={colors.tealBright} />
        </LinearGradient>
      </Defs>
    ),
    paint: `url(#${id})`,
  };
}
