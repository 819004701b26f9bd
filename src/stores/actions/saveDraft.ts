import { randomUUID } from 'expo-crypto';

import { getChainId } from '@/domain/scanChain';
import { isSameMark } from '@/domain/scanDraft';
import { createPendingScan } from '@/domain/scanTransitions';
import type { ScanAnswers } from '@/types/scan';
import type { PreparedPhoto } from '@/types/scanDraft';
import type { Services } from '@/types/services';

import { draftStore } from '../draftStore';
import { scanStore } from '../scanStore';
import { tickTrackStore } from '../tickTrackStore';
import { deleteScan } from './deleteScan';
import { reapplyMeasurementRules } from './measurements';
import { registerPerson } from './persons';
import { linkTrackScan } from './tickTracks';

/**
 * Stores the draft as a `pending` scan and returns its id. The id is always new, because the server
 * refuses a known id with other content.
 */
export async function saveDraft(
  services: Services,
  photo: PreparedPhoto,
  answers: ScanAnswers,
): Promise<string> {
  const { fileStorage } = services;
  const { parentScanId, savedScanId, trackId } = draftStore.getState();
  const earlierScan = savedScanId ? scanStore.getItem(savedScanId) : undefined;
  const track = trackId ? tickTrackStore.getItem(trackId) : undefined;
  const isSamePhoto = earlierScan?.createdAt === photo.createdAt;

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
      measurement: isSamePhoto ? earlierScan.measurement : undefined,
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
  if (track) await linkTrackScan(track, id);
  if (earlierScan && isSameMark(earlierScan, scan)) await replaceScan(services, earlierScan.id, id);
  if (scan.measurement) await reapplyMeasurementRules(getChainId(scan));
  return id;
}

/** The follow-ups move first, because deleting a first scan deletes its follow-ups. */
async function replaceScan(services: Services, oldId: string, newId: string): Promise<void> {
  const followUps = scanStore.getItems().filter((scan) => scan.parentScanId === oldId);
  await scanStore.saveItems(followUps.map((scan) => ({ ...scan, parentScanId: newId })));
  await deleteScan(services, oldId);
}
