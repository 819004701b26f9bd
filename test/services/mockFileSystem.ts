// jest-expo backs expo-file-system with that library's own in-memory implementation.
import { Directory, File } from 'expo-file-system';

export async function writeFile(directory: Directory | string, relativePath: string) {
  const file = new File(directory, relativePath);
  file.create({ intermediates: true, overwrite: true });
  await file.write(`content of ${relativePath}`);
  return file;
}

export function listFileUris(...directories: Directory[]): string[] {
  return directories
    .flatMap((directory) => directory.list())
    .flatMap((entry) => (entry instanceof Directory ? listFileUris(entry) : entry.uri));
}

export function deleteAllFiles(...directories: Directory[]) {
  directories.flatMap((directory) => directory.list()).forEach((entry) => entry.delete());
}
