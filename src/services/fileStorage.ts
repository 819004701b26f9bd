import { Directory, File, Paths } from 'expo-file-system';

import { getPhotoPath, PHOTO_DIRECTORY_NAME } from '@/domain/photoPath';
import type { FileStorage } from '@/types/services';

import { createTemporaryPhotoFile, deleteIfExists, deleteTemporaryFiles } from './temporaryFiles';

interface FileStorageOptions {
  /** Throws if the directory cannot be excluded. */
  excludeFromBackup: (directoryUri: string) => void;
}

export function createFileStorage({ excludeFromBackup }: FileStorageOptions): FileStorage {
  const documentUri = Paths.document.uri;
  const photoDirectory = new Directory(documentUri, PHOTO_DIRECTORY_NAME);

  const getPhotoUri = (photoPath: string): string => Paths.join(documentUri, photoPath);
  const getPhotoFile = (photoPath: string): File => new File(getPhotoUri(photoPath));

  return {
    getPhotoUri,
    deleteTemporaryFiles,

    async savePhoto(sourceUri, scanId) {
      const photoPath = getPhotoPath(scanId);
      // The copy is staged, so that an interrupted write never appears at `photoPath`.
      const stagedFile = createTemporaryPhotoFile();
      try {
        await new File(sourceUri).copy(stagedFile);
        photoDirectory.create({ idempotent: true });
        excludeFromBackup(photoDirectory.uri);
        await stagedFile.move(getPhotoFile(photoPath), { overwrite: true });
      } catch (error) {
        await deleteIfExists(stagedFile);
        throw error;
      }
      return photoPath;
    },

    hasPhoto: (photoPath) => getPhotoFile(photoPath).exists,

    listPhotoPaths: () =>
      photoDirectory.exists
        ? photoDirectory.list().map(({ name }) => `${PHOTO_DIRECTORY_NAME}/${name}`)
        : [],

    readPhotoBase64: (photoPath) => getPhotoFile(photoPath).base64(),

    createUploadPart: (photoPath) => ({
      uri: getPhotoUri(photoPath),
      name: 'scan.jpg',
      type: 'image/jpeg',
    }),

    deletePhoto: (photoPath) => deleteIfExists(getPhotoFile(photoPath)),

    deleteAllPhotos: () => deleteIfExists(photoDirectory),

    async writeTemporaryPhoto(base64) {
      const file = createTemporaryPhotoFile();
      await file.write(base64, { encoding: 'base64' });
      return file.uri;
    },
  };
}
