import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { deleteTemporaryFiles } from '@/services/temporaryFiles';

import { deleteAllFiles, listFileUris, writeFile } from './mockFileSystem';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

function failNextDeletion() {
  jest.spyOn(File.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('EPERM');
  });
}

beforeEach(() => deleteAllFiles(Paths.cache));

test.each(['Camera/a.jpg', 'ImagePicker/a.heic', 'ImageManipulator/a.jpg', 'Print/a.pdf'])(
  'deletes %s from the cache directory',
  async (relativePath) => {
    const file = await writeFile(Paths.cache, relativePath);

    await deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  },
);

test('keeps the fonts that expo-asset has cached', async () => {
  const font = await writeFile(Paths.cache, 'ExponentAsset-0123.ttf');

  await deleteTemporaryFiles();

  expect(font.exists).toBe(true);
});

test('keeps only retainedUri, even when its prefix differs from the listed one', async () => {
  const retainedFile = await writeFile(Paths.cache, 'ImageManipulator/retained.jpg');
  await writeFile(Paths.cache, 'ImageManipulator/unblurred.jpg');

  await deleteTemporaryFiles(retainedFile.uri.replace('file:///', 'file:///private/'));

  expect(listFileUris(Paths.cache)).toEqual([retainedFile.uri]);
});

test('clears the disk cache of expo-image', async () => {
  await deleteTemporaryFiles();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

test('deletes the other files before it reports a failed deletion', async () => {
  const lockedFile = await writeFile(Paths.cache, 'Camera/locked.jpg');
  await writeFile(Paths.cache, 'Print/report.pdf');
  failNextDeletion();

  await expect(deleteTemporaryFiles()).rejects.toThrow('EPERM');

  expect(listFileUris(Paths.cache)).toEqual([lockedFile.uri]);
});

describe.each([
  ['the iOS app', 'Library/Caches/'],
  ['Expo Go on iOS', 'Library/Caches/ExponentExperienceData/@anonymous/weltwise/'],
])('in %s', (_target, cachePath) => {
  const containerUri = 'file:///mock/container/';

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.spyOn(Paths, 'cache', 'get').mockReturnValue(new Directory(containerUri + cachePath));
  });

  test.each([
    'tmp/original.jpeg',
    'tmp/IMG_0001.HEIC',
    'tmp/.com.apple.Foundation.NSItemProvider.a1/a.jpeg',
  ])('deletes %s', async (relativePath) => {
    const file = await writeFile(containerUri, relativePath);

    await deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  });

  test.each(['tmp/CFNetworkDownload_a1.tmp', '../Media/DCIM/IMG_0001.HEIC'])(
    'keeps %s',
    async (relativePath) => {
      const file = await writeFile(containerUri, relativePath);

      await deleteTemporaryFiles();

      expect(file.exists).toBe(true);
    },
  );

  test('succeeds when iOS has locked a file in tmp', async () => {
    await writeFile(containerUri, 'tmp/locked.jpeg');
    failNextDeletion();

    await expect(deleteTemporaryFiles()).resolves.toBeUndefined();
  });
});
