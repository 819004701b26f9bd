export const PHOTO_DIRECTORY_NAME = 'photos';

/** Relative to the document directory. */
export function getPhotoPath(scanId: string): string {
  return `${PHOTO_DIRECTORY_NAME}/${scanId}.jpg`;
}
