import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** Listed in deleteLeftoverFiles.ts. */
const directory = new Directory(Paths.cache, 'transfers');

/** Creates an empty file on a phone. The caller deletes it. */
export function createTemporaryFile(): File {
  // React Native on iOS appends .png to an image path without an extension.
  const file = new File(directory, `${randomUUID()}.tmp`);
  file.create({ intermediates: true });
  return file;
}

/** The system may have emptied the cache meanwhile. */
export function deleteTemporaryFile(file: File): void {
  if (file.exists) file.delete();
}
