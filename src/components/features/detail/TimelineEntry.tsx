import { useRouter } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/layout';
import { formatDayAndMonth } from '@/content/dateText';
import {
  formatChainPosition,
  formatMarkWidth,
  formatScanTitle,
  formatSymptoms,
} from '@/content/scanText';
import { joinDetails } from '@/content/text';
import { DOCTOR_REMINDER } from '@/content/triageText';
import { getEntryStatus, getLatestScan } from '@/domain/scanChain';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useScanNavigation } from '@/hooks/useScanNavigation';
import type { ScanInChain } from '@/hooks/useScans';
import { useSetting } from '@/hooks/useSetting';

import { ScanPhotoButton } from '../scan/ScanPhoto';
import { StatusPill } from '../triage/StatusPill';

export function TimelineEntry({ scan, chain }: ScanInChain): ReactElement {
  const styles = useStyles();
  const router = useRouter();
  const region = useSetting('region');
  const isCompact = useIsCompactLayout();
  const { openScan } = useScanNavigation();
  const date = formatDayAndMonth(scan.createdAt);
  const width = scan.measurement && formatMarkWidth(scan.measurement.markWidthMm, region);
  const isFollowUp = scan.id !== chain[0].id;

  return (
    <Row align="stretch">
      <Column align="center">
        <View style={[styles.dot, scan.id === getLatestScan(chain).id && styles.latestDot]} />
        {isFollowUp && <View style={styles.connector} />}
      </Column>
      <Column isFlexible>
        <Row align="flex-start">
          <Touchable onPress={() => openScan(scan)} style={styles.summary}>
            <Row gap={8} canWrap>
              <Text variant="title">{date}</Text>
              <Text variant="caption" color="textTertiary">
                {formatChainPosition(chain, scan)}
              </Text>
            </Row>
            <Text color="textSecondary">
              {joinDetails([formatScanTitle(scan), formatSymptoms(scan.symptoms)])}
            </Text>
            {scan.note !== null && <Text color="textSecondary">“{scan.note}”</Text>}
            <Row gap={6} canWrap>
              <StatusPill status={getEntryStatus(chain, scan)} />
              {scan.reviewedReasons.length > 0 && <StatusPill status="reviewed" />}
            </Row>
          </Touchable>
          <ScanPhotoButton scan={scan} size={isCompact ? 56 : 76} />
        </Row>
        <Row>
          <TextButton
            label={width ?? 'Measure'}
            accessibilityLabel={joinDetails([`Measure the photo of ${date}`, width])}
            icon={Ruler}
            onPress={() => router.navigate(`/scan/${scan.id}/measure`)}
          />
        </Row>
        {isFollowUp && (
          <Text variant="caption" color="textTertiary" style={styles.reminder}>
            {DOCTOR_REMINDER}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    width: 14,
    height: 14,
    marginTop: 4,
    borderRadius: RADII.full,
    borderWidth: 3,
    borderColor: colors.teal,
  },
  latestDot: { backgroundColor: colors.teal },
  // The negative margin extends the line across the gap to the next entry's dot.
  connector: { flex: 1, width: 2, marginBottom: -16, backgroundColor: colors.tealBorder },
  summary: { flex: 1, gap: 4 },
  reminder: { paddingBottom: 8 },
}));
