import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card, ListCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { SelectionRow } from '@/components/ui/SelectionRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { SIZES } from '@/constants/layout';
import { formatDateTime, formatDayAndMonth } from '@/content/dateText';
import { formatChainPosition } from '@/content/scanText';
import { joinDetails } from '@/content/text';
import { getLatestScan } from '@/domain/scanChain';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { Scan, ScanChain } from '@/types/scan';

import { ScanPhotoButton } from '../scan/ScanPhoto';

export function PhotoComparison({ chain }: { chain: ScanChain }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row gap={8} align="flex-start">
        <ComparedPhoto side="left" chain={chain} defaultScan={chain[0]} />
        <ComparedPhoto side="right" chain={chain} defaultScan={getLatestScan(chain)} />
      </Row>
    </Card>
  );
}

interface ComparedPhotoProps {
  side: 'left' | 'right';
  chain: ScanChain;
  defaultScan: Scan;
}

function ComparedPhoto({ side, chain, defaultScan }: ComparedPhotoProps): ReactElement {
  const styles = useStyles();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const scan = chain.find(({ id }) => id === selectedId) ?? defaultScan;
  const date = formatDayAndMonth(scan.createdAt);

  function selectScan(scanId: string): void {
    setSelectedId(scanId);
    setIsChoosing(false);
  }

  return (
    <Column isFlexible>
      <View>
        <ScanPhotoButton scan={scan} />
        <View style={styles.photoLabel}>
          <Text variant="caption" weight="bold" color="onPhoto">
            {formatChainPosition(chain, scan)}
          </Text>
        </View>
      </View>
      <TextButton
        label={date}
        accessibilityLabel={`${date}, change the ${side} photo`}
        icon={ChevronDown}
        color="text"
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title="Choose a photo" onClose={() => setIsChoosing(false)}>
          <ListCard>
            {chain.map((option) => (
              <SelectionRow
                key={option.id}
                role="radio"
                label={joinDetails([
                  formatChainPosition(chain, option),
                  formatDateTime(option.createdAt),
                ])}
                isSelected={option.id === scan.id}
                onPress={() => selectScan(option.id)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: SIZES.blockGap, paddingBottom: 2 },
  photoLabel: {
    position: 'absolute',
    pointerEvents: 'none',
    left: 8,
    bottom: 8,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 10,
    backgroundColor: colors.photoLabel,
  },
}));
