import { type Href, useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Frame } from '@/components/ui/Frame';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SIZES } from '@/constants/layout';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

const TILE_GAP = 8;
const IMAGE_INSET = 8;
const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

export function GuideGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap={TILE_GAP} align="stretch" canWrap>
      {children}
    </Row>
  );
}

interface GuideTileProps {
  label: string;
  href: Href;
  renderImage: (frameSize: number) => ReactNode;
  maxImageSize?: number;
}

export function GuideTile({
  label,
  href,
  renderImage,
  maxImageSize = Infinity,
}: GuideTileProps): ReactElement {
  const router = useRouter();
  const isCompact = useIsCompactLayout();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? 2 : 3;
  const tileWidth = Math.floor((width - 2 * SIZES.gutter + TILE_GAP) / columnCount) - TILE_GAP;
  const frameSize = Math.min(tileWidth - 2 * IMAGE_INSET, maxImageSize);

  return (
    <TouchableCard
      label={label}
      onPress={() => router.navigate(href)}
      style={[styles.tile, { width: tileWidth }]}
    >
      <Frame size={frameSize}>{renderImage(frameSize)}</Frame>
      <Text variant={isCompact ? 'caption' : 'body'} weight="bold" isCentered>
        {label}
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 7,
    paddingHorizontal: 2,
    paddingVertical: IMAGE_INSET,
  },
});
