import { getChainId } from '@/domain/scanChain';
import { EMPTY_ANSWERS, getCurrentAnswers, getFollowUpAnswers } from '@/domain/scanDraft';
import { preparePhoto } from '@/services/preparePhoto';
import type { Scan, ScanChain } from '@/types/scan';
import type { PreparedPhoto } from '@/types/scanDraft';
import type { FileStorage, Services } from '@/types/services';
import type { TickTrack } from '@/types/tickTrack';

import { draftStore, resetDraft } from '../draftStore';
import { getChainTrack } from '../tickTrackStore';

export function startTrackDraft({ id, personLabel, bodySite }: TickTrack): void {
  resetDraft({ answers: { ...EMPTY_ANSWERS, personLabel, bodySite }, trackId: id });
}

export function startFollowUpDraft(chain: ScanChain): void {
  resetDraft({
    answers: getFollowUpAnswers(chain, new Date()),
    parentScanId: getChainId(chain[0]),
  });
}

/** Reopens an unsent scan so that its photo or answers can change. */
export function startEditDraft(fileStorage: FileStorage, scan: Scan): void {
  const photo: PreparedPhoto = {
    uri: fileStorage.getPhotoUri(scan.imageLocalUri),
    size: scan.imageSize,
    createdAt: scan.createdAt,
    hasBlurredFace: false,
  };
  resetDraft({
    photo: fileStorage.hasPhoto(scan.imageLocalUri) ? photo : null,
    answers: getCurrentAnswers(scan, new Date()),
    parentScanId: scan.parentScanId,
    trackId: getChainTrack(scan.id)?.id ?? null,
    savedScanId: scan.id,
  });
}

/**
 * Returns false, and drops the photo, if the draft `draftId` was discarded in the meantime.
 * Deletes the unblurred original whether or not processing succeeds.
 */
export async function setDraftPhoto(
  services: Services,
  draftId: number,
  sourceUri: string,
): Promise<boolean> {
  try {
    const photo = await preparePhoto(services, sourceUri);
    const isDraftCurrent = draftStore.getState().id === draftId;
    if (isDraftCurrent) draftStore.setState({ photo });
    return isDraftCurrent;
  } finally {
    await services.fileStorage.deleteTemporaryFiles(draftStore.getState().photo?.uri);
  }
}
