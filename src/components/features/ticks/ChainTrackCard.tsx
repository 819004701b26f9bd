import type { ReactElement } from 'react';

import { getChainId } from '@/domain/scanChain';
import { isTickResult } from '@/domain/tickTriage';
import { useChainTrack } from '@/hooks/useTickTracks';
import type { ScanChain } from '@/types/scan';

import { StartTrackCard } from './StartTrackCard';
import { TrackCard } from './TrackCard';

/** The chain's tick track, or the offer to start one after a tick result. */
export function ChainTrackCard({ chain }: { chain: ScanChain }): ReactElement | null {
  const chainId = getChainId(chain[0]);
  const track = useChainTrack(chainId);
  if (track) return <TrackCard track={track} />;
  return chain.some(isTickResult) ? <StartTrackCard scanId={chainId} /> : null;
}
