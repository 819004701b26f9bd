import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/illustrations/Mascot';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Badge, Frame } from '@/components/ui/Frame';
import { IconButton } from '@/components/ui/IconButton';
import { Footnote } from '@/components/ui/IconText';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/hooks/useGoBack';
import type { UploadStage } from '@/stores/uploadStore';
import type { Scan } from '@/types/scan';

import { ProgressStep } from './ProgressStep';
import { EmergencyLink } from '../emergency/EmergencyLink';
import { ScanPhoto } from '../scan/ScanPhoto';
import { WarningNotice } from '../triage/WarningNotice';

const STEP_LABELS = [
  'Photo prepared on your phone',
  'Sending it privately',
  'Ranking likely causes',
];

const STAGE_PROGRESS: Record<UploadStage, { stepIndex: number; fraction: number }> = {
  uploading: { stepIndex: 1, fraction: 1 / 4 },
  received: { stepIndex: 2, fraction: 2 / 4 },
  analyzing: { stepIndex: 2, fraction: 3 / 4 },
  done: { stepIndex: 3, fraction: 1 },
};

interface UploadProgressStateProps {
  scan: Scan;
  stage: UploadStage;
}

export function UploadProgressState({ scan, stage }: UploadProgressStateProps): ReactElement {
  const goBack = useGoBack();
  const { stepIndex, fraction } = STAGE_PROGRESS[stage];

  const renderImage = (imageSize: number): ReactElement => (
    <Badge size={imageSize * 0.72}>
      <ProgressRing fraction={fraction} size={imageSize * 0.68} strokeWidth={imageSize * 0.04}>
        <Frame size={imageSize * 0.54} isRound>
          <ScanPhoto scan={scan} />
        </Frame>
      </ProgressRing>
      {scan.triage === 'self_care' && (
        <View style={styles.mascot}>
          <Mascot size={imageSize * 0.36} pose="searching" />
        </View>
      )}
    </Badge>
  );

  // No control is at the bottom, where the second tap of a double tap on Submit would land.
  const header = (
    <>
      <Row>
        <Column isFlexible>
          <EmergencyLink reasons={scan.triageReasons} />
        </Column>
        <IconButton icon={X} label="Cancel" surface="screen" onPress={goBack} />
      </Row>
      <WarningNotice reasons={scan.triageReasons} />
    </>
  );

  return (
    <Screen
      header={header}
      footer={<Footnote icon={Lock}>Our server deletes the photo within 24 hours.</Footnote>}
    >
      <EmptyState
        title="Taking a **closer look**"
        message="This can take up to 30 seconds."
        preferredImageSize={330}
        renderImage={renderImage}
      />
      <ListCard>
        {STEP_LABELS.map((label, index) => (
          <ProgressStep
            key={label}
            label={label}
            isComplete={index < stepIndex}
            isCurrent={index === stepIndex}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({ mascot: { position: 'absolute', left: '66%', top: '64%' } });
