import * as v from 'valibot';

import { excludeItems } from '@/domain/collections';
import type { ScanApi } from '@/types/services';

import { createValueStore } from './createValueStore';

/** The ids of scans whose deletion the server has not confirmed yet. */
export const remoteDeletionStore = createValueStore<{ scanIds: string[] }>(
  'remoteDeletions',
  v.object({ scanIds: v.array(v.string()) }),
  () => ({ scanIds: [] }),
);

export async function enqueueRemoteDeletions(scanIds: string[]): Promise<void> {
  if (scanIds.length === 0) return;

  const queuedIds = remoteDeletionStore.getValue().scanIds;
  await remoteDeletionStore.saveChanges({ scanIds: [...new Set([...scanIds, ...queuedIds])] });
}

const MAX_FAILURES_PER_FLUSH = 3;

/** Never rejects. An id stays queued for the next flush until the server confirms it. */
export async function flushRemoteDeletions(scanApi: ScanApi): Promise<void> {
  let failureCount = 0;
  for (const scanId of remoteDeletionStore.getValue().scanIds) {
    try {
      await scanApi.deleteScan(scanId);
      const queuedIds = remoteDeletionStore.getValue().scanIds;
      await remoteDeletionStore.saveChanges({ scanIds: excludeItems(queuedIds, [scanId]) });
    } catch {
      failureCount += 1;
      if (failureCount === MAX_FAILURES_PER_FLUSH) return;
    }
  }
}
