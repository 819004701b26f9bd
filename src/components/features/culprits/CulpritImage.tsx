import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';

import { CulpritIllustration } from '@/components/illustrations/CulpritIllustration';
import { Badge, Frame } from '@/components/ui/Frame';
import type { CulpritCode } from '@/types/api';

const ILLUSTRATION_SCALE = 0.84;

interface CulpritImageProps {
  culpritCode: CulpritCode;
  size: number;
}

export function CulpritImage({
  culpritCode,
  size,
  isRound,
}: CulpritImageProps & { isRound?: boolean }): ReactElement {
  return (
    <Frame size={size} isRound={isRound}>
      <CulpritIllustration culpritCode={culpritCode} size={size * ILLUSTRATION_SCALE} />
    </Frame>
  );
}

interface CulpritBadgeProps extends CulpritImageProps {
  left: DimensionValue;
  top: DimensionValue;
}

/** A decoration, positioned absolutely within its parent. */
export function CulpritBadge({ culpritCode, size, left, top }: CulpritBadgeProps): ReactElement {
  return (
    <Badge size={size} color="illustrationBadge" style={[styles.badge, { left, top }]}>
      <CulpritIllustration culpritCode={culpritCode} size={size * ILLUSTRATION_SCALE} />
    </Badge>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute' } });
