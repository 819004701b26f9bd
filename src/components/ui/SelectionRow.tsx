import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectionProps {
  role: 'checkbox' | 'radio';
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

interface SelectionRowProps extends SelectionProps {
  /** Replaces the visible label. */
  children?: ReactNode;
  /** Draws the row as a bordered card. */
  isOutlined?: boolean;
}

/** A checkbox or radio button with its label. */
export function SelectionRow({
  role,
  label,
  isSelected,
  onPress,
  children,
  isOutlined = false,
}: SelectionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isOutlined && styles.outlined, isSelected && styles.selectedRow]}
    >
      <Row>
        <View style={[styles.indicator, styles[role], isSelected && styles.selectedIndicator]}>
          {isSelected && <Icon icon={Check} size={16} color="onTeal" strokeWidth={3} />}
        </View>
        <Column isFlexible>{children ?? <Text>{label}</Text>}</Column>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: { minHeight: 50, paddingVertical: 9 },
  outlined: {
    minHeight: 62,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 22,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selectedRow: { borderColor: colors.teal },
  indicator: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  checkbox: { borderRadius: 8 },
  radio: { borderRadius: 13 },
  selectedIndicator: { backgroundColor: colors.teal, borderColor: colors.teal },
}));
