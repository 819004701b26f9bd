import InfinityIcon from 'lucide-react-native/icons/infinity';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/illustrations/Mascot';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConcentricRings } from '@/components/ui/ConcentricRings';
import { Column } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Heading } from '@/components/ui/RichText';
import { Text } from '@/components/ui/Text';
import { SCAN_ACCESS_LABELS } from '@/content/planText';
import { useScanAccess } from '@/hooks/useEntitlement';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useScanNavigation } from '@/hooks/useScanNavigation';

export function ScanCard({ hasScans }: { hasScans: boolean }): ReactElement {
  const access = useScanAccess();
  const { startScan } = useScanNavigation();
  const mascotSize = useIsCompactLayout() ? 72 : 112;

  return (
    <Card accent="brand" style={styles.card}>
      <View style={[styles.mascot, { margin: -mascotSize * 0.2 }]}>
        <ConcentricRings size={mascotSize * 1.65}>
          <Mascot size={mascotSize} />
        </ConcentricRings>
      </View>
      <Column gap={8} align="flex-start" style={{ paddingRight: mascotSize * 0.8 }}>
        <Pill
          label={SCAN_ACCESS_LABELS[access]}
          icon={access === 'unlimited' ? InfinityIcon : undefined}
        />
        <Heading>
          {hasScans ? 'New mark?\n**Take a look.**' : 'Let’s see\n**what bit you.**'}
        </Heading>
      </Column>
      {!hasScans && <Text color="textSecondary">One photo, three questions.</Text>}
      <Button label="Scan a bite" icon={ScanSearch} variant="scan" onPress={startScan} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  mascot: { position: 'absolute', top: 0, right: 0 },
});
