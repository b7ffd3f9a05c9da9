import { Directory, Paths } from 'expo-file-system';

/** The app's own, expo-audio's on Android and on iOS, and expo-image-picker's. */
const DIRECTORY_NAMES = [
  'exports',
  'transfers',
  'Audio',
  'ExpoAudio',
  'ImagePicker',
];

/** Deletes the unencrypted patient data that a killed process left in the cache. Call it once, at start-up. */
export function deleteLeftoverFiles(): void {
  for (const name of DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
