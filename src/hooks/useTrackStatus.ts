import { getTrackTriage, needsBullseyeCard } from '@/domain/tickTriage';
import type { ScanChain } from '@/types/scan';
import type { TickTrack } from '@/types/tickTrack';
import type { ReasonCode } from '@/types/triage';

import { useScanChain } from './useScans';

interface TrackStatus {
  chain: ScanChain | undefined;
  reasons: ReasonCode[];
  hasBullseyeCard: boolean;
}

export function useTrackStatus(track: TickTrack | undefined): TrackStatus {
  const chain = useScanChain(track?.scanId);
  const scans = chain ?? [];
  const reasons = track ? getTrackTriage(track, scans).reasons : [];
  return { chain, reasons, hasBullseyeCard: needsBullseyeCard(reasons, scans, track) };
}
