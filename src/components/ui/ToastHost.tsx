import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { RADII, SIZES } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_CONFIG: ToastConfig = { info: (params) => <ToastCard {...params} /> };

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Toast type="info" config={TOAST_CONFIG} topOffset={top + 12} onPress={() => Toast.hide()} />
  );
}

function ToastCard({
  text1,
  text2,
  isVisible,
  onPress,
}: ToastConfigParams<unknown>): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) return null;

  return (
    <Touchable onPress={onPress} style={styles.toast}>
      <Icon icon={Info} color="card" />
      <Column isFlexible>
        <Text weight="semibold" color="card">
          {text1}
        </Text>
        {text2 !== undefined && (
          <Text variant="caption" color="card">
            {text2}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: SIZES.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SIZES.gutter,
    paddingHorizontal: SIZES.cardPadding,
    paddingVertical: 10,
    borderRadius: RADII.button,
    backgroundColor: colors.text,
    boxShadow: shadows.elevated,
  },
}));
