import { getPhotoPath } from '@/domain/photoPath';
import type { FileStorage } from '@/types/services';

import { extractScanIds, getStoredKeys } from './loadStoredData';

/** Removes each photo whose record was never written. An unreadable record keeps its photo. */
export async function deleteOrphanedPhotos(fileStorage: FileStorage): Promise<void> {
  const photoPaths = fileStorage.listPhotoPaths();
  const referencedPaths = new Set(extractScanIds(await getStoredKeys()).map(getPhotoPath));
  for (const photoPath of photoPaths) {
    if (!referencedPaths.has(photoPath)) await fileStorage.deletePhoto(photoPath);
  }
}
