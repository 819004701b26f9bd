import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Mascot } from '@/components/illustrations/Mascot';
import { useHeroSize } from '@/hooks/useHeroSize';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

import { ConcentricRings } from './ConcentricRings';
import { Badge } from './Frame';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Heading } from './RichText';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** The image. With neither prop, it is the mascot. */
  icon?: LucideIcon;
  renderImage?: (imageSize: number) => ReactNode;
  preferredImageSize?: number;
  hasImage?: boolean;
}

/** A centered image, heading and message, for empty, error and success states. */
export function EmptyState({
  title,
  message,
  icon,
  renderImage,
  preferredImageSize = 238,
  hasImage = true,
}: EmptyStateProps): ReactElement {
  const imageSize = useHeroSize(preferredImageSize);
  const isCompact = useIsCompactLayout();
  const defaultImage = icon ? (
    <Badge size={imageSize * 0.42}>
      <Icon icon={icon} size={imageSize * 0.17} color="teal" strokeWidth={2} />
    </Badge>
  ) : (
    <Mascot size={imageSize * 0.66} pose="searching" />
  );
  return (
    <Column gap={10} justify="center" style={styles.container}>
      {hasImage && (
        <ConcentricRings size={imageSize}>
          {renderImage?.(imageSize) ?? defaultImage}
        </ConcentricRings>
      )}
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
