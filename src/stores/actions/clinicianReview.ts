import { getChainId } from '@/domain/scanChain';
import { clearReview, markReviewed } from '@/domain/scanTransitions';
import { setReportsReviewed } from '@/domain/tickReports';
import type { ScanChain } from '@/types/scan';

import { scanStore } from '../scanStore';
import { getChainTrack, tickTrackStore } from '../tickTrackStore';

/** Marks every current warning of the chain and its tick track as seen, or reopens them. */
export async function setChainReviewed(chain: ScanChain, isReviewed: boolean): Promise<void> {
  await scanStore.saveItems(chain.map(isReviewed ? markReviewed : clearReview));

  const track = getChainTrack(getChainId(chain[0]));
  if (track) await tickTrackStore.saveItems([setReportsReviewed(track, isReviewed)]);
}
