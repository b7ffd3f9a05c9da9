import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { SavedFile } from './SavedFile.ts';

/** Android reports the chooser's result before the receiving app has opened the file. */
const ANDROID_DELETE_DELAY_MS = 60_000;

/** Listed in deleteLeftoverFiles.ts. */
const exportDirectory = new Directory(Paths.cache, 'exports');

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** Opens the share sheet. Its plaintext copy of the file is deleted afterwards. */
export async function saveFile({
  bytes,
  name,
  contentType,
}: SavedFile): Promise<void> {
  const isAndroid = Platform.OS === 'android';
  const directory = new Directory(exportDirectory, randomUUID());
  directory.create({ intermediates: true });
  try {
    const file = new File(directory, name.replace(/[\\/:*?"<>|#%]/g, '_'));
    await file.write(bytes);
    // Given a type, the iOS module may make a second copy that outlives this call.
    await shareAsync(file.uri, isAndroid ? { mimeType: contentType } : {});
  } finally {
    if (isAndroid) {
      setTimeout(() => deleteDirectory(directory), ANDROID_DELETE_DELAY_MS);
    } else {
      deleteDirectory(directory);
    }
  }
}
