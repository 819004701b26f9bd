import { useMemo } from 'react';
import { useStore } from 'zustand';

import { findChainTrack, sortTracks } from '@/domain/tickTrack';
import { tickTrackStore } from '@/stores/tickTrackStore';
import type { TickTrack } from '@/types/tickTrack';

export function useTickTracks(): TickTrack[] {
  const tracksById = useStore(tickTrackStore.state);
  return useMemo(() => sortTracks([...tracksById.values()]), [tracksById]);
}

export function useTickTrack(trackId: string | undefined): TickTrack | undefined {
  return useTickTracks().find((track) => track.id === trackId);
}

export function useChainTrack(chainId: string): TickTrack | undefined {
  return findChainTrack(useTickTracks(), chainId);
}
