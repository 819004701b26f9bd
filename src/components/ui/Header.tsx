import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/layout';
import { useGoBack } from '@/hooks/useGoBack';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { Text, type TextProps } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a pushed screen, with a Back button. */
export function StackHeader(props: Omit<HeaderProps, 'leading'>): ReactElement {
  const goBack = useGoBack();
  return (
    <HeaderCard
      leading={<IconButton icon={ChevronLeft} label="Back" onPress={goBack} />}
      subtitleProps={{ variant: 'caption', color: 'textTertiary' }}
      {...props}
    />
  );
}

/** The header of a tab, with a Settings button. */
export function TabHeader(props: Omit<HeaderProps, 'trailing'>): ReactElement {
  const router = useRouter();
  return (
    <HeaderCard
      trailing={
        <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
      }
      subtitleProps={{ variant: 'label', color: 'brand' }}
      {...props}
    />
  );
}

function HeaderCard({
  title,
  subtitle,
  subtitleProps,
  leading,
  trailing,
}: HeaderProps & { subtitleProps: TextProps }): ReactElement {
  return (
    <Card style={[styles.card, !leading && styles.withoutLeading]}>
      {leading}
      <Column isFlexible>
        <Text role="heading" variant="section" weight="black" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text {...subtitleProps} numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: SIZES.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 8,
  },
  withoutLeading: { paddingLeft: 18 },
});
