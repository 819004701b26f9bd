import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Mascot } from '@/components/illustrations/Mascot';
import { useHeroSize } from '@/hooks/useHeroSize';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

import { Badge } from './Frame';
import { Halo } from './Halo';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Heading } from './RichText';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** The picture. With neither prop, it is the mascot. */
  icon?: LucideIcon;
  renderPicture?: (haloSize: number) => ReactNode;
  preferredHaloSize?: number;
}

/** A centered picture, heading and message, for empty, error and success states. */
export function EmptyState({
  title,
  message,
  icon,
  renderPicture,
  preferredHaloSize = 238,
}: EmptyStateProps): ReactElement {
  const haloSize = useHeroSize(preferredHaloSize);
  const isCompact = useIsCompactLayout();
  const defaultPicture = icon ? (
    <Badge size={haloSize * 0.42}>
      <Icon icon={icon} size={haloSize * 0.17} color="teal" strokeWidth={2} />
    </Badge>
  ) : (
    <Mascot size={haloSize * 0.66} pose="searching" />
  );
  return (
    <Column gap={10} justify="center" style={styles.container}>
      <Halo size={haloSize}>{renderPicture?.(haloSize) ?? defaultPicture}</Halo>
      <Heading variant={isCompact ? 'section' : 'heading'} isCentered>
        {title}
      </Heading>
      <Text
        variant={isCompact ? 'body' : 'lead'}
        color="textSecondary"
        isCentered
        style={styles.message}
      >
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  message: { paddingHorizontal: 8 },
});
