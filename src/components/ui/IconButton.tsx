import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { SIZES } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** What the button is drawn on. */
  surface?: 'card' | 'screen' | 'photo';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  surface = 'card',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[surface], isDisabled && styles.disabled]}
    >
      <Icon icon={icon} color={surface === 'photo' ? 'onPhoto' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { width: SIZES.touchTarget, alignItems: 'center', borderRadius: SIZES.touchTarget / 2 },
  card: { backgroundColor: colors.inset, borderWidth: 1, borderColor: colors.border },
  screen: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  photo: { backgroundColor: colors.photoControl },
  disabled: { opacity: 0.4 },
}));
