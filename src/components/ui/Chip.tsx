import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';

import { RADII } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  /** Marks the chip as an action, drawn in the accent color. */
  actionIcon?: LucideIcon;
  accessibilityLabel?: string;
  /** What the chip is drawn on. In a card, chips grow to fill their row. */
  surface?: 'card' | 'screen';
}

export function Chip({
  label,
  onPress,
  role,
  isSelected,
  actionIcon,
  accessibilityLabel = label,
  surface = 'card',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const icon = isSelected ? Check : actionIcon;
  const unselectedColor = actionIcon ? 'teal' : 'text';
  const color = isSelected ? 'onTeal' : unselectedColor;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, styles[surface], icon && styles.withIcon, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={14} color={color} strokeWidth={3} />}
      <Text weight="semibold" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  role: 'radiogroup' | 'group';
  children: ReactNode;
}

export function ChipGroup({ label, role, children }: ChipGroupProps): ReactElement {
  return (
    <Row role={role} aria-label={label} gap={8} canWrap>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 17,
    paddingVertical: 6,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.border,
  },
  card: { flexGrow: 1, backgroundColor: colors.inset },
  screen: { backgroundColor: colors.card },
  // The icon takes its width from the padding, so that selecting a chip never reflows the group.
  withIcon: { paddingLeft: 7, paddingRight: 9 },
  selected: { backgroundColor: colors.teal, borderColor: colors.teal },
}));
