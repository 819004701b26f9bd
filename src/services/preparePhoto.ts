import { getBlurRegions, isCenterCovered } from '@/domain/photo';
import type { PreparedPhoto } from '@/types/scanDraft';
import type { Services } from '@/types/services';

import { resizePhoto } from './resizePhoto';

export class FaceAtCenterError extends Error {
  constructor() {
    super('A face blur region covers the center of the photo');
  }
}

/**
 * Resizes the photo and blurs its faces. Rejects if any step fails, so that an unblurred photo
 * cannot continue to the upload. The caller deletes the intermediate temporary files.
 */
export async function preparePhoto(services: Services, sourceUri: string): Promise<PreparedPhoto> {
  // Detection runs on the resized file because the iOS detector ignores EXIF orientation.
  const { uri: resizedUri, width, height } = await resizePhoto(sourceUri);
  const size = { width, height };
  const regions = getBlurRegions(await services.detectFaces(resizedUri), size);
  if (isCenterCovered(regions, size)) throw new FaceAtCenterError();

  const createdAt = new Date().toISOString();
  if (regions.length === 0) return { uri: resizedUri, size, createdAt, hasBlurredFace: false };

  const blurredBase64 = await services.blurRegions(resizedUri, regions);
  const blurredUri = await services.fileStorage.writeTemporaryPhoto(blurredBase64);
  return { uri: blurredUri, size, createdAt, hasBlurredFace: true };
}
