import * as v from 'valibot';

import { findScanChain } from '@/domain/scanChain';
import { resetInterruptedScan } from '@/domain/scanTransitions';
import { type Scan, scanSchema } from '@/types/scan';

import { createCollectionStore } from './createCollectionStore';

export const scanStore = createCollectionStore<Scan>(
  'scan',
  v.pipe(scanSchema, v.transform(resetInterruptedScan)),
);

/** Does nothing for a deleted scan, so a late update cannot restore it. */
export async function updateScan(scanId: string, update: (scan: Scan) => Scan): Promise<void> {
  const scan = scanStore.getItem(scanId);
  if (scan) await scanStore.saveItems([update(scan)]);
}

export function getChainScans(chainId: string): Scan[] {
  return findScanChain(scanStore.getItems(), chainId) ?? [];
}
