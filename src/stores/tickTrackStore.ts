import { findChainTrack } from '@/domain/tickTrack';
import { type TickTrack, tickTrackSchema } from '@/types/tickTrack';

import { createCollectionStore } from './createCollectionStore';

export const tickTrackStore = createCollectionStore<TickTrack>('tickTrack', tickTrackSchema);

export function getChainTrack(chainId: string): TickTrack | undefined {
  return findChainTrack(tickTrackStore.getItems(), chainId);
}
