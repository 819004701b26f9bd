import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/layout';

/** Covers the part of the Scan button that rises above the tab bar, plus a gap. */
const SCAN_BUTTON_CLEARANCE = 30;

/** The space that keeps content clear of the home indicator and, optionally, the tab bar. */
export function useBottomPadding({ hasTabBar = false } = {}): number {
  const padding = Math.max(useSafeAreaInsets().bottom, SIZES.blockGap);
  return hasTabBar ? padding + SIZES.tabBarHeight + SCAN_BUTTON_CLEARANCE : padding;
}
