import { Directory, File, Paths } from 'expo-file-system';

import { createFileStorage } from '@/services/fileStorage';

import { deleteAllFiles, listFileUris, writeFile } from './mockFileSystem';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

const excludeFromBackup = jest.fn();
const fileStorage = createFileStorage({ excludeFromBackup });
let sourceUri: string;

beforeEach(async () => {
  deleteAllFiles(Paths.document, Paths.cache);
  sourceUri = (await writeFile(Paths.cache, 'ImageManipulator/source.jpg')).uri;
});

describe('savePhoto', () => {
  test('returns a path that is relative to the document directory', async () => {
    const photoPath = await fileStorage.savePhoto(sourceUri, 'scan-1');

    expect(photoPath).toBe('photos/scan-1.jpg');
    expect(listFileUris(Paths.document)).toEqual([fileStorage.getPhotoUri(photoPath)]);
  });

  test('copies the content of the source and keeps the source', async () => {
    const photoPath = await fileStorage.savePhoto(sourceUri, 'scan-1');

    expect(await fileStorage.readPhotoBase64(photoPath)).toBe(await new File(sourceUri).base64());
  });

  test('keeps a photo that is saved over itself', async () => {
    const photoPath = await fileStorage.savePhoto(sourceUri, 'scan-1');

    await fileStorage.savePhoto(fileStorage.getPhotoUri(photoPath), 'scan-1');

    expect(fileStorage.hasPhoto(photoPath)).toBe(true);
  });

  test('excludes a recreated directory from backup while it is still empty', async () => {
    await fileStorage.savePhoto(sourceUri, 'scan-1');
    await fileStorage.deleteAllPhotos();
    excludeFromBackup.mockImplementationOnce((uri) => new Directory(uri).list());

    await fileStorage.savePhoto(sourceUri, 'scan-2');

    expect(excludeFromBackup).toHaveBeenLastCalledWith(new Directory(Paths.document, 'photos').uri);
    expect(excludeFromBackup).toHaveLastReturnedWith([]);
  });

  test('stores nothing when the directory cannot be excluded from backup', async () => {
    excludeFromBackup.mockImplementationOnce(() => {
      throw new Error('EPERM');
    });

    await expect(fileStorage.savePhoto(sourceUri, 'scan-1')).rejects.toThrow('EPERM');

    expect(listFileUris(Paths.document, Paths.cache)).toEqual([sourceUri]);
  });

  test('leaves no partial file when the disk fills during the copy', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => {
      await new File(destination.uri).write('partial');
      throw new Error('ENOSPC');
    });

    await expect(fileStorage.savePhoto(sourceUri, 'scan-1')).rejects.toThrow('ENOSPC');

    expect(listFileUris(Paths.document, Paths.cache)).toEqual([sourceUri]);
  });
});

test('getPhotoUri follows a document directory that moved between launches', async () => {
  const photoPath = await fileStorage.savePhoto(sourceUri, 'scan-1');
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///moved/Documents/'));

  const photoUri = createFileStorage({ excludeFromBackup }).getPhotoUri(photoPath);

  expect(photoUri).toBe('file:///moved/Documents/photos/scan-1.jpg');
});

test('createUploadPart includes the MIME type that Android requires', () => {
  expect(fileStorage.createUploadPart('photos/scan-1.jpg')).toEqual({
    uri: new File(Paths.document, 'photos/scan-1.jpg').uri,
    name: 'scan.jpg',
    type: 'image/jpeg',
  });
});

test('deletePhoto deletes only the given photo', async () => {
  const deletedPath = await fileStorage.savePhoto(sourceUri, 'scan-1');
  const retainedPath = await fileStorage.savePhoto(sourceUri, 'scan-2');

  await fileStorage.deletePhoto(deletedPath);

  expect([deletedPath, retainedPath].map(fileStorage.hasPhoto)).toEqual([false, true]);
});

test('deletePhoto succeeds for a missing photo', async () => {
  await expect(fileStorage.deletePhoto('photos/missing.jpg')).resolves.toBeUndefined();
});

test('deleteAllPhotos deletes every photo', async () => {
  await fileStorage.savePhoto(sourceUri, 'scan-1');
  await fileStorage.savePhoto(sourceUri, 'scan-2');

  await fileStorage.deleteAllPhotos();

  expect(listFileUris(Paths.document)).toEqual([]);
});

test('writeTemporaryPhoto decodes its base64 argument', async () => {
  const uri = await fileStorage.writeTemporaryPhoto(btoa('blurred'));

  expect(await new File(uri).text()).toBe('blurred');
});

test('deleteTemporaryFiles deletes temporary photos and keeps saved ones', async () => {
  const temporaryUri = await fileStorage.writeTemporaryPhoto(btoa('blurred'));
  const photoPath = await fileStorage.savePhoto(temporaryUri, 'scan-1');

  await fileStorage.deleteTemporaryFiles();

  expect(listFileUris(Paths.document, Paths.cache)).toEqual([fileStorage.getPhotoUri(photoPath)]);
});

test.each([[[]], [['scan-1', 'scan-2']]])(
  'listPhotoPaths finds the photos of %j',
  async (scanIds) => {
    const photoPaths = await Promise.all(scanIds.map((id) => fileStorage.savePhoto(sourceUri, id)));

    expect(fileStorage.listPhotoPaths()).toEqual(photoPaths);
  },
);
