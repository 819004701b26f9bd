import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { getPreventiveTreatmentAdvice } from '@/content/tickGuidance';
import { isInPreventiveTreatmentWindow, isTrackActive, needsAttention } from '@/domain/tickTrack';
import { useNow } from '@/hooks/useNow';
import { useSetting } from '@/hooks/useSetting';
import { useTrackStatus } from '@/hooks/useTrackStatus';
import type { TickTrack } from '@/types/tickTrack';

import { BullseyeCard } from './BullseyeCard';
import { CheckInCard } from './CheckInCard';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';
import { TrackActions } from './TrackActions';
import { TrackProgressCard } from './TrackProgressCard';
import { SizeChartCard } from '../measure/SizeChartCard';
import { WarningBanner } from '../triage/TriageBanner';

export function TrackPanel({ track }: { track: TickTrack }): ReactElement {
  const now = useNow();
  const region = useSetting('region');
  const { chain, reasons, hasBullseyeCard } = useTrackStatus(track);

  return (
    <>
      <TrackProgressCard track={track} reasons={reasons} now={now} />
      {needsAttention(track) && <CheckInCard track={track} now={now} />}
      <WarningBanner reasons={reasons} />
      {hasBullseyeCard && <BullseyeCard />}
      {isInPreventiveTreatmentWindow(track, now) && (
        <Notice icon={Stethoscope} {...getPreventiveTreatmentAdvice(region)} />
      )}
      {isTrackActive(track) && <ReminderPermissionNotice />}
      {chain && <SizeChartCard chain={chain} />}
      <TrackActions track={track} chain={chain} />
    </>
  );
}
