import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES } from '@/constants/layout';
import { type Tone, TONES } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { RichText } from './RichText';
import { Text } from './Text';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  tone?: Tone;
  /** Shown below the text. */
  action?: ReactNode;
  trailingIcon?: LucideIcon;
}

/** A tinted strip for a short message. */
export function Notice({
  icon,
  title,
  detail,
  tone = 'teal',
  action,
  trailingIcon,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { accent, tint, border } = TONES[tone];
  const textVariant = useIsCompactLayout() ? 'caption' : 'body';
  return (
    <Row
      gap={9}
      align={detail ? 'flex-start' : 'center'}
      style={[styles.notice, { backgroundColor: colors[tint], borderColor: colors[border] }]}
    >
      <Icon icon={icon} size={19} color={accent} />
      <Column gap={2} align="flex-start" isFlexible>
        <Text variant={textVariant} weight="bold" color={accent}>
          {title}
        </Text>
        {detail !== undefined && <RichText variant={textVariant}>{detail}</RichText>}
        {action}
      </Column>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={accent} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 12,
    paddingVertical: 11,
    borderRadius: RADII.inset,
    borderWidth: 1,
  },
});
