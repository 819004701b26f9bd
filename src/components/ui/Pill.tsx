import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface PillProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function Pill({ label, icon, tone = 'teal' }: PillProps): ReactElement {
  const { colors } = useTheme();
  const { accent, tint, border } = TONES[tone];
  return (
    <Row
      gap={5}
      style={[styles.pill, { backgroundColor: colors[tint], borderColor: colors[border] }]}
    >
      {icon && <Icon icon={icon} size={14} color={accent} />}
      <Text variant="caption" weight="bold" color={accent}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 13,
    borderWidth: 1,
  },
});
