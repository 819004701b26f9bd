import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

const APP_CACHE_DIRECTORY_NAME = 'Weltwise';

/** An allowlist, because the cache directory also holds the fonts that expo-asset has loaded. */
const CACHE_DIRECTORY_NAMES = [
  APP_CACHE_DIRECTORY_NAME,
  'Camera', // expo-camera
  'ImagePicker', // expo-image-picker and its Android cropper
  'ImageManipulator', // expo-image-manipulator
  'Print', // expo-print
];

/** Matches photos, PDFs and the directories in which the system photo picker stages its copies. */
const IOS_TMP_ENTRY_PATTERN =
  /\.(jpe?g|png|hei[cf]|avif|webp|gif|tiff?|bmp|dng|pdf)$|NSItemProvider/i;

/** Returns a unique, unwritten file that `deleteTemporaryFiles` covers. */
export function createTemporaryPhotoFile(): File {
  const directory = new Directory(Paths.cache, APP_CACHE_DIRECTORY_NAME);
  directory.create({ idempotent: true, intermediates: true });
  return new File(directory, `${randomUUID()}.jpg`);
}

export async function deleteIfExists(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

function listEntries(directory: Directory): (File | Directory)[] {
  return directory.exists ? directory.list() : [];
}

/** UIKit's pickers copy the uncropped original to the app's tmp directory, which `Paths` omits. */
async function deleteIosTmpEntries(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  // Expo Go's cache directory is nested below Library/Caches, and an app's own is not.
  const tmpDirectory = new Directory(Paths.cache.uri.replace(/\/Library\/Caches\/.*$/, '/tmp'));
  const entries = listEntries(tmpDirectory).filter(({ name }) => IOS_TMP_ENTRY_PATTERN.test(name));
  // iOS creates and eventually purges these, so one that it has locked must not fail every scan.
  await Promise.allSettled(entries.map(deleteIfExists));
}

/** Attempts every deletion, and then rejects if one in the cache directory failed. */
export async function deleteTemporaryFiles(retainedUri?: string): Promise<void> {
  const entries = CACHE_DIRECTORY_NAMES.flatMap((name) =>
    listEntries(new Directory(Paths.cache, name)),
  );
  // File names are UUIDs. URIs cannot be compared, because iOS lists /var as /private/var.
  const retainedName = retainedUri && Paths.basename(retainedUri);

  await Promise.all([
    ...entries.filter(({ name }) => name !== retainedName).map(deleteIfExists),
    deleteIosTmpEntries(),
    Image.clearDiskCache(),
  ]);
}
