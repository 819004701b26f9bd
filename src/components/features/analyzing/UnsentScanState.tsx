import { useNetworkState } from 'expo-network';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Badge, Frame } from '@/components/ui/Frame';
import { StackHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { removeEmphasis } from '@/content/text';
import { getUnsentScanText } from '@/content/unsentScanText';
import { getOpenReasons } from '@/domain/scanChain';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScanAccess } from '@/hooks/useEntitlement';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useNow } from '@/hooks/useNow';
import type { ScanInChain } from '@/hooks/useScans';

import { UnsentScanActions } from './UnsentScanActions';
import { EmergencyLink } from '../emergency/EmergencyLink';
import { DeleteScanAction } from '../scan/DeleteScanAction';
import { ScanPhoto } from '../scan/ScanPhoto';
import { WarningBanner } from '../triage/TriageBanner';

/** The offline, timed-out, failed and retake states. */
export function UnsentScanState({
  scan,
  chain,
  onSend,
}: ScanInChain & { onSend: () => void }): ReactElement {
  const goBack = useGoBack();
  const now = useNow();
  const isCompact = useIsCompactLayout();
  const access = useScanAccess();
  const { isConnected = false } = useNetworkState();
  const { title, message, recoveryAction } = getUnsentScanText(scan.failure, {
    isConnected,
    access,
    now,
  });
  const reasons = getOpenReasons(chain);
  useAnnouncement(reasons.length === 0 ? removeEmphasis(title) : null);

  const deleteButton = (
    <DeleteScanAction scan={scan} chain={chain} onBeforeDelete={goBack}>
      {(requestDeletion) => <IconButton icon={Trash} label="Delete" onPress={requestDeletion} />}
    </DeleteScanAction>
  );
  const renderImage = (imageSize: number): ReactElement => (
    <Badge size={imageSize * 0.58}>
      <Frame size={imageSize * 0.53} isRound>
        <ScanPhoto scan={scan} />
      </Frame>
      <Badge size={imageSize * 0.19} style={styles.statusBadge}>
        <Icon
          icon={recoveryAction === 'retake' ? Camera : Clock}
          size={imageSize * 0.1}
          color="teal"
        />
      </Badge>
    </Badge>
  );

  return (
    <Screen
      header={<StackHeader title="Your scan" trailing={deleteButton} />}
      footer={
        <>
          {reasons.length === 0 && <EmergencyLink />}
          <UnsentScanActions scan={scan} recoveryAction={recoveryAction} onSend={onSend} />
        </>
      }
    >
      <WarningBanner reasons={reasons} />
      <EmptyState
        title={title}
        message={message}
        preferredImageSize={reasons.length > 0 ? 180 : undefined}
        hasImage={reasons.length === 0 || !isCompact}
        renderImage={renderImage}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ statusBadge: { position: 'absolute', right: -4, bottom: 0 } });
