import { clear, createStore, del, entries, set } from 'idb-keyval';

import { getPhotoPath } from '@/domain/photoPath';
import type { FileStorage } from '@/types/services';

interface Photo {
  blob: Blob;
  objectUrl: string;
}

const JPEG_DATA_URI_PREFIX = 'data:image/jpeg;base64,';

function createPhoto(blob: Blob): Photo {
  return { blob, objectUrl: URL.createObjectURL(blob) };
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Loads every photo from IndexedDB first, because several `FileStorage` methods are synchronous. */
export async function createBrowserFileStorage(): Promise<FileStorage> {
  const store = createStore('weltwise-dev', 'photos');
  const storedEntries = await entries<string, Blob>(store);
  const photos = new Map(storedEntries.map(([photoPath, blob]) => [photoPath, createPhoto(blob)]));

  function getBlob(photoPath: string): Blob {
    const photo = photos.get(photoPath);
    if (!photo) throw new Error(`No photo exists at photoPath ${photoPath}`);
    return photo.blob;
  }

  function releasePhoto(photoPath: string): void {
    const photo = photos.get(photoPath);
    if (photo) URL.revokeObjectURL(photo.objectUrl);
    photos.delete(photoPath);
  }

  return {
    async savePhoto(sourceUri, scanId) {
      const photoPath = getPhotoPath(scanId);
      const blob = await (await fetch(sourceUri)).blob();
      await set(photoPath, blob, store);
      releasePhoto(photoPath);
      photos.set(photoPath, createPhoto(blob));
      return photoPath;
    },

    // An empty data URI fails to load, as a missing file does.
    getPhotoUri: (photoPath) => photos.get(photoPath)?.objectUrl ?? JPEG_DATA_URI_PREFIX,

    hasPhoto: (photoPath) => photos.has(photoPath),

    listPhotoPaths: () => [...photos.keys()],

    readPhotoBase64: async (photoPath) => encodeBase64(getBlob(photoPath)),

    createUploadPart: (photoPath) =>
      new File([getBlob(photoPath)], 'scan.jpg', { type: 'image/jpeg' }),

    async deletePhoto(photoPath) {
      await del(photoPath, store);
      releasePhoto(photoPath);
    },

    async deleteAllPhotos() {
      await clear(store);
      [...photos.keys()].forEach(releasePhoto);
    },

    writeTemporaryPhoto: async (base64) => JPEG_DATA_URI_PREFIX + base64,

    // A browser holds temporary photos in memory only.
    deleteTemporaryFiles: async () => {},
  };
}
