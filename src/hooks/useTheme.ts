import { useColorScheme } from 'react-native';

import { type Theme, THEMES } from '@/constants/theme';

import { useSetting } from './useSetting';

export function useTheme(): Theme {
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[appearance === 'system' ? systemScheme : appearance];
}
