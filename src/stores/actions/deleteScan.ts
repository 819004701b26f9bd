import type { Services } from '@/types/services';

import { draftStore } from '../draftStore';
import { enqueueRemoteDeletions, flushRemoteDeletions } from '../remoteDeletionStore';
import { scanStore } from '../scanStore';
import { getChainTrack, tickTrackStore } from '../tickTrackStore';
import { cancelUpload } from '../uploadStore';

/**
 * Deletes a scan with its follow-ups, files and tick track. Files go first: that frees space on a
 * full disk, and an interruption leaves a record that can be deleted again, never a hidden photo.
 */
export async function deleteScan(
  { fileStorage, scanApi }: Services,
  scanId: string,
): Promise<void> {
  const scanIds = scanStore
    .getItems()
    .filter((scan) => scan.id === scanId || scan.parentScanId === scanId)
    .map((scan) => scan.id);
  await cancelUpload(scanIds);

  // Read after the cancellation, because a starting upload sets `imageRemoteKey`.
  const scans = scanIds.flatMap((id) => scanStore.getItem(id) ?? []);
  await Promise.all(scans.map((scan) => fileStorage.deletePhoto(scan.imageLocalUri)));
  await fileStorage.deleteTemporaryFiles(draftStore.getState().photo?.uri);
  await enqueueRemoteDeletions(scans.flatMap((scan) => scan.imageRemoteKey ?? []));

  await releaseTrack(scanId);
  await scanStore.deleteItems(scanIds);
  void flushRemoteDeletions(scanApi);
}

/** A track can start only from a result, so the track of an unfinished scan predates it and stays. */
async function releaseTrack(scanId: string): Promise<void> {
  const track = getChainTrack(scanId);
  if (!track) return;

  if (scanStore.getItem(scanId)?.status === 'done') await tickTrackStore.deleteItems([track.id]);
  else await tickTrackStore.saveItems([{ ...track, scanId: null }]);
}
