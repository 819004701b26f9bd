import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: ColorName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'teal',
  accessibilityLabel = label,
  isDisabled = false,
}: TextButtonProps): ReactElement {
  const contentColor = isDisabled ? 'textTertiary' : color;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Row gap={6} justify="center">
        {icon && <Icon icon={icon} size={17} color={contentColor} />}
        <Text variant="bodyStrong" color={contentColor}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { maxWidth: '100%' } });
