import './installTextDecoder.ts';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  types,
} from '@react-native-documents/picker';
import { File, FileMode } from 'expo-file-system';
import type { PickedFile } from './SourceFile.ts';

export interface PickOptions {
  mode: 'file' | 'files' | 'directory';
  /** Image types or PDF, as a filter for the dialog. The content decides what a file is. */
  contentTypes?: readonly string[];
}

/** iOS grants access to a limited number of files at a time. */
const accessedUris: string[] = [];

export function canPickDirectory(): boolean {
  return false;
}

function openDeviceFile(uri: string, name: string | null): PickedFile {
  const file = new File(uri);
  return {
    name: name ?? file.name,
    byteCount: file.size,
    // File.slice would read the whole file.
    async readRange(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

/** Resolves to no files if the user cancels. Files are read in place, not copied. */
export async function pickFiles({
  mode,
  contentTypes,
}: PickOptions): Promise<PickedFile[]> {
  // iOS takes its own type identifiers instead of media types.
  const fileTypes = contentTypes?.map((contentType) =>
    contentType.startsWith('image/') ? types.images : types.pdf,
  ) ?? [types.allFiles];
  try {
    const documents = await pick({
      mode: 'open',
      type: [...new Set(fileTypes)],
      allowMultiSelection: mode !== 'file',
    });
    return documents.map(({ uri, name }) => {
      accessedUris.push(uri);
      return openDeviceFile(uri, name);
    });
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return [];
    throw error;
  }
}

/** Ends the access to every file picked so far. */
export function releasePickedFiles(): void {
  if (accessedUris.length > 0) void releaseSecureAccess(accessedUris.splice(0));
}
