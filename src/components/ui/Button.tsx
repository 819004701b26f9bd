import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { RADII, SIZES } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  scan: 'onScan',
  emergency: 'onEmergency',
  secondary: 'text',
  tile: 'text',
  disabled: 'textSecondary',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `tile` is a secondary button with its icon above the label. */
  variant?: Exclude<keyof typeof CONTENT_COLORS, 'disabled'>;
  icon?: LucideIcon;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares the width of a wrapping row with its siblings. */
  isInRow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  isInRow = false,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const appearance = isDisabled ? 'disabled' : variant;
  const color = CONTENT_COLORS[appearance];
  const isOutlined = variant === 'secondary' || variant === 'tile';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isOutlined && styles.secondary,
        styles[appearance],
        isInRow && styles.inRow,
      ]}
    >
      {(appearance === 'primary' || appearance === 'scan') && (
        <GradientFill gradient={appearance} borderRadius={RADII.button} />
      )}
      {isBusy ? <Spinner color={color} /> : icon && <Icon icon={icon} color={color} />}
      <Text variant={isOutlined ? 'bodyStrong' : 'title'} color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    minHeight: SIZES.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  primary: { backgroundColor: colors.primaryEnd, boxShadow: shadows.elevated },
  scan: { backgroundColor: colors.scanEnd, boxShadow: shadows.scan },
  emergency: { backgroundColor: colors.emergencySolid },
  disabled: { backgroundColor: colors.progressTrack },
  secondary: {
    minHeight: SIZES.secondaryButtonHeight,
    borderRadius: RADII.inset,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tile: { flexDirection: 'column', gap: 3, paddingHorizontal: 6, paddingVertical: 10 },
  inRow: { flexGrow: 1, minWidth: '30%' },
}));
