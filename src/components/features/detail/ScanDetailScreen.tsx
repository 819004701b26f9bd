import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { formatPersonAndSite, formatScanTitle } from '@/content/scanText';
import { getChainId, getOpenReasons } from '@/domain/scanChain';
import { needsBullseyeCard } from '@/domain/tickTriage';
import { useScanNavigation } from '@/hooks/useScanNavigation';
import type { ScanInChain } from '@/hooks/useScans';
import { useChainTrack } from '@/hooks/useTickTracks';

import { ClinicianReviewButton } from './ClinicianReviewButton';
import { OriginalResultCard } from './OriginalResultCard';
import { PhotoComparison } from './PhotoComparison';
import { TimelineSection } from './TimelineSection';
import { SizeChartCard } from '../measure/SizeChartCard';
import { ScanActionTiles } from '../scan/ScanActionTiles';
import { BullseyeCard } from '../ticks/BullseyeCard';
import { ChainTrackCard } from '../ticks/ChainTrackCard';
import { ChainBanner } from '../triage/ChainBanner';
import { DoctorReminder } from '../triage/DoctorReminder';

export function ScanDetailScreen({ chain }: ScanInChain): ReactElement {
  const [firstScan] = chain;
  const { startFollowUp } = useScanNavigation();
  const track = useChainTrack(getChainId(firstScan));
  const hasFollowUps = chain.length > 1;

  return (
    <Screen
      header={
        <StackHeader title={formatScanTitle(firstScan)} subtitle={formatPersonAndSite(firstScan)} />
      }
    >
      <ChainBanner chain={chain} />
      <DoctorReminder />
      <ClinicianReviewButton chain={chain} />
      {needsBullseyeCard(getOpenReasons(chain), chain, track) && <BullseyeCard />}
      <OriginalResultCard scan={firstScan} />
      <ChainTrackCard chain={chain} />
      {hasFollowUps && (
        <Section number={1} label="Compare" title="Then **and now**">
          <PhotoComparison chain={chain} />
          <SizeChartCard chain={chain} />
        </Section>
      )}
      <TimelineSection number={hasFollowUps ? 2 : 1} chain={chain} />
      <Button
        label="Add follow-up photo"
        icon={Camera}
        variant="scan"
        onPress={() => startFollowUp(chain)}
      />
      <ScanActionTiles scan={firstScan} chain={chain} />
    </Screen>
  );
}
