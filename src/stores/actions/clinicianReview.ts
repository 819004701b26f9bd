import { getChainId } from '@/domain/scanChain';
import { clearReview, markReviewed } from '@/domain/scanTransitions';
import type { ScanChain } from '@/types/scan';

import { scanStore } from '../scanStore';
import { findChainTrack, tickTrackStore } from '../tickTrackStore';

/** Also clears the tick track's reports, so that a sign which returns can be reported again. */
export async function markChainReviewed(chain: ScanChain): Promise<void> {
  await scanStore.saveItems(chain.map(markReviewed));

  const track = findChainTrack(getChainId(chain[0]));
  if (track) {
    await tickTrackStore.saveItems([{ ...track, rashRingReported: false, feverReported: false }]);
  }
}

export function reopenChainWarnings(chain: ScanChain): Promise<void> {
  return scanStore.saveItems(chain.map(clearReview));
}
