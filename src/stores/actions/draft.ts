import { randomUUID } from 'expo-crypto';

import { getChainId } from '@/domain/scanChain';
import { getCurrentAnswers, getFollowUpAnswers } from '@/domain/scanDraft';
import { createPendingScan } from '@/domain/scanTransitions';
import { preparePhoto } from '@/services/preparePhoto';
import type { Scan, ScanAnswers, ScanChain } from '@/types/scan';
import type { PreparedPhoto } from '@/types/scanDraft';
import type { FileStorage, Services } from '@/types/services';

import { draftStore, resetDraft } from '../draftStore';
import { scanStore } from '../scanStore';
import { deleteScan } from './deleteScan';
import { reapplyMeasurementRules } from './measurements';
import { registerPerson } from './persons';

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

/**
 * Stores the draft as a `pending` scan and returns its id. The id is always new, because the
 * server answers a known id with its earlier result. The scan that the draft replaces is deleted.
 */
export async function saveDraft(
  services: Services,
  photo: PreparedPhoto,
  answers: ScanAnswers,
): Promise<string> {
  const { fileStorage } = services;
  const { parentScanId, savedScanId } = draftStore.getState();
  const replacedScan = savedScanId ? scanStore.getItem(savedScanId) : undefined;
  const isSamePhoto = replacedScan?.createdAt === photo.createdAt;

  const id = randomUUID();
  const scan = createPendingScan(
    {
      ...answers,
      id,
      personLabel: await registerPerson(answers.personLabel),
      createdAt: photo.createdAt,
      imageLocalUri: await fileStorage.savePhoto(photo.uri, id),
      imageSize: photo.size,
      parentScanId,
      measurement: isSamePhoto ? replacedScan.measurement : undefined,
    },
    new Date(),
  );
  try {
    await scanStore.saveItems([scan]);
  } catch (error) {
    await fileStorage.deletePhoto(scan.imageLocalUri);
    throw error;
  }

  draftStore.setState({
    photo: { ...photo, uri: fileStorage.getPhotoUri(scan.imageLocalUri) },
    savedScanId: id,
    hasUnsavedAnswers: false,
  });
  if (replacedScan) await deleteScan(services, replacedScan.id);
  if (scan.measurement) await reapplyMeasurementRules(getChainId(scan));
  return id;
}
