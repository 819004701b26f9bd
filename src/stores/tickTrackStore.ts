import { type TickTrack, tickTrackSchema } from '@/types/tickTrack';

import { createCollectionStore } from './createCollectionStore';

export const tickTrackStore = createCollectionStore<TickTrack>('tickTrack', tickTrackSchema);

export function findChainTrack(chainId: string): TickTrack | undefined {
  return tickTrackStore.getItems().find((track) => track.scanId === chainId);
}
