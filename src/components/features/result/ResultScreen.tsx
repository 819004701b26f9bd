import { useRouter } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { formatRelativeDate } from '@/content/dateText';
import { formatPersonAndSite } from '@/content/scanText';
import { joinDetails } from '@/content/text';
import { UNCLEAR_MESSAGE } from '@/content/triageText';
import { isUnclear } from '@/domain/ranking';
import { getChainId, getChainStatus, getOpenReasons } from '@/domain/scanChain';
import { isTickResult, needsBullseyeCard } from '@/domain/tickTriage';
import { useNow } from '@/hooks/useNow';
import { useScanNavigation } from '@/hooks/useScanNavigation';
import type { ScanInChain } from '@/hooks/useScans';
import { useChainTrack } from '@/hooks/useTickTracks';
import { showToast } from '@/services/toast';

import { CausesSection } from './CausesSection';
import { NextStepsSection } from './NextStepsSection';
import { EmergencySheet } from '../emergency/EmergencySheet';
import { ScanActionTiles } from '../scan/ScanActionTiles';
import { ScanPhotoButton } from '../scan/ScanPhoto';
import { BullseyeCard } from '../ticks/BullseyeCard';
import { ChainTrackCard } from '../ticks/ChainTrackCard';
import { TickRemovalSection } from '../ticks/TickRemovalSection';
import { ChainBanner } from '../triage/ChainBanner';
import { DoctorReminder } from '../triage/DoctorReminder';

export function ResultScreen({ scan, chain }: ScanInChain): ReactElement {
  const router = useRouter();
  const now = useNow();
  const { startFollowUp } = useScanNavigation();
  const track = useChainTrack(getChainId(scan));
  const reasons = getOpenReasons(chain);
  const [isSheetOpen, setIsSheetOpen] = useState(getChainStatus([scan]) === 'emergency');

  /** The scan was stored when it finished, so Save only confirms that. */
  function confirmSaved(): void {
    showToast('Saved to History.');
    router.dismissTo('/');
  }

  const header = (
    <StackHeader
      title={scan.parentScanId ? 'Follow-up result' : 'Your result'}
      subtitle={joinDetails([formatPersonAndSite(scan), formatRelativeDate(scan.createdAt, now)])}
    />
  );

  return (
    <Screen header={header}>
      <ChainBanner chain={chain} currentScan={scan}>
        {isUnclear(scan.culprits) && (
          <Row>
            <Column isFlexible>
              <Text variant="section">{UNCLEAR_MESSAGE}</Text>
            </Column>
            <ScanPhotoButton scan={scan} size={64} />
          </Row>
        )}
      </ChainBanner>
      <DoctorReminder />
      {needsBullseyeCard(reasons, chain, track) && <BullseyeCard />}
      {isTickResult(scan) && <TickRemovalSection />}
      <ChainTrackCard chain={chain} />
      <CausesSection scan={scan} />
      <NextStepsSection scan={scan} chain={chain} />
      <Button label="Track this bite" icon={CalendarPlus} onPress={() => startFollowUp(chain)} />
      <ScanActionTiles scan={scan} chain={chain}>
        <Button label="Save" icon={Bookmark} variant="tile" isInRow onPress={confirmSaved} />
      </ScanActionTiles>
      {isSheetOpen && <EmergencySheet reasons={reasons} onDismiss={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
