import type { Bytes } from './SourceFile.ts';
import { createTemporaryFile, deleteTemporaryFile } from './temporaryFiles.ts';

export interface FileUri {
  uri: string;
  releaseUri: () => void;
}

/** Native views read only from files. */
export async function createFileUri(bytes: Bytes): Promise<FileUri> {
  const file = createTemporaryFile();
  await file.write(bytes);
  return { uri: file.uri, releaseUri: () => deleteTemporaryFile(file) };
}
