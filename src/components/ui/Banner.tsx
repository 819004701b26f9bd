import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '@/constants/layout';
import { type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function Banner({ tone, icon, title, children }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { solid, onSolid, tint, border } = TONES[tone];
  return (
    <View>
      <Row gap={10} style={[styles.title, { backgroundColor: colors[solid] }]}>
        <Icon icon={icon} size={24} color={onSolid} />
        <Text role="heading" variant="section" color={onSolid}>
          {title}
        </Text>
      </Row>
      <View style={[styles.body, { backgroundColor: colors[tint], borderColor: colors[border] }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: SIZES.cardPadding,
    paddingVertical: 14,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  body: {
    gap: 10,
    paddingHorizontal: SIZES.cardPadding,
    paddingTop: 12,
    paddingBottom: 14,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
