import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { RADII, SIZES } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useNow } from '@/hooks/useNow';
import type { ScanChain } from '@/types/scan';

import { ScanRow } from '../history/ScanRow';

export function RecentScans({ chains }: { chains: ScanChain[] }): ReactElement {
  const styles = useStyles();
  const router = useRouter();
  const now = useNow();
  const hasScans = chains.length > 0;

  return (
    <Column>
      <Row justify="space-between" style={styles.heading}>
        <Text role="heading" variant="title">
          Recent scans
        </Text>
        {hasScans && <TextButton label="See all" onPress={() => router.navigate('/history')} />}
      </Row>
      {hasScans ? (
        <ListCard>
          {chains.map((chain) => (
            <ScanRow key={chain[0].id} chain={chain} now={now} />
          ))}
        </ListCard>
      ) : (
        <Row style={styles.empty}>
          <IconTile icon={Camera} color="textTertiary" backgroundColor="progressTrack" />
          <Text color="textSecondary">No scans yet – photograph a bite to start</Text>
        </Row>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { minHeight: SIZES.touchTarget, marginTop: -4, paddingHorizontal: 4 },
  empty: {
    padding: SIZES.cardPadding,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.bodyRegion,
  },
}));
