import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bug from 'lucide-react-native/icons/bug';
import House from 'lucide-react-native/icons/house';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { GradientFill } from '@/components/ui/GradientFill';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useScanNavigation } from '@/hooks/useScanNavigation';

export const TABS = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'history', label: 'History', icon: RotateCcwClock },
  { routeName: 'ticks', label: 'Ticks', icon: Bug },
  { routeName: 'guides', label: 'Guides', icon: BookOpen },
];

/** iOS has no accessibility trait for `tab`. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The Scan button occupies the gap before this tab. */
const TAB_INDEX_AFTER_SCAN_BUTTON = 2;

export function TabBar({ state, navigateToTab }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const { startScan } = useScanNavigation();

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <GradientFill gradient="backgroundFade" />
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ routeName, label, icon }, index) => {
          const route = state.routes.find(({ name }) => name === routeName);
          const isSelected = route === state.routes[state.index];
          const color = isSelected ? 'brand' : 'textTertiary';
          return (
            <Touchable
              key={routeName}
              role={TAB_ROLE}
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => route && navigateToTab(route.key)}
              style={[styles.tab, index === TAB_INDEX_AFTER_SCAN_BUTTON && styles.afterScanButton]}
            >
              <Icon icon={icon} size={23} color={color} strokeWidth={isSelected ? 2.5 : 2} />
              <Text variant="micro" color={color} allowFontScaling={false}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Touchable aria-label="Scan" onPress={startScan} style={styles.scanButton}>
        <GradientFill gradient="scan" borderRadius={RADII.full} />
        <Icon icon={ScanSearch} size={25} color="onScan" />
        <Text variant="caption" weight="extrabold" color="onScan" allowFontScaling={false}>
          Scan
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: 16,
    paddingHorizontal: SIZES.gutter,
    pointerEvents: 'box-none',
  },
  bar: {
    height: SIZES.tabBarHeight,
    flexDirection: 'row',
    paddingHorizontal: 6,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.elevated,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3 },
  afterScanButton: { marginLeft: SIZES.scanButtonDiameter },
  scanButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    alignItems: 'center',
    width: SIZES.scanButtonDiameter,
    height: SIZES.scanButtonDiameter,
    borderRadius: RADII.full,
    borderWidth: 4,
    borderColor: colors.card,
    boxShadow: shadows.scan,
  },
}));
