import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Frame } from '@/components/ui/Frame';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatChainDetails, formatScanTitle, formatTopWarning } from '@/content/scanText';
import { STATUS_TEXT } from '@/content/triageText';
import { getChainStatus, getLatestScan } from '@/domain/scanChain';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useScanNavigation } from '@/hooks/useScanNavigation';
import type { ScanChain } from '@/types/scan';

import { ScanPhoto } from '../scan/ScanPhoto';
import { StatusPill } from '../triage/StatusPill';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface ScanRowProps {
  chain: ScanChain;
  now: Date;
  isDisabled?: boolean;
  /** Offered to screen readers, which cannot swipe. */
  onDelete?: () => void;
}

export function ScanRow({ chain, now, isDisabled, onDelete }: ScanRowProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const { openChain } = useScanNavigation();
  const status = getChainStatus(chain);
  const title = formatScanTitle(chain[0]);
  const lines = [formatChainDetails(chain, now), formatTopWarning(chain, now)].filter(Boolean);

  return (
    <Touchable
      aria-label={[title, STATUS_TEXT[status].shortTitle, ...lines].join(', ')}
      accessibilityActions={onDelete && DELETE_ACTIONS}
      onAccessibilityAction={onDelete}
      disabled={isDisabled}
      onPress={() => openChain(chain)}
    >
      <Row style={styles.row}>
        <Frame size={52}>
          <ScanPhoto scan={getLatestScan(chain)} />
        </Frame>
        <Column gap={2} isFlexible>
          <Row gap={6} justify="space-between" canWrap={isCompact}>
            <Text variant="title">{title}</Text>
            <StatusPill status={status} />
          </Row>
          {lines.map((line) => (
            <Text key={line} variant="caption" color="textTertiary">
              {line}
            </Text>
          ))}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 11 } });
