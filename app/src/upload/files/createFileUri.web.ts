import type { FileUri } from './createFileUri.ts';
import type { Bytes } from './SourceFile.ts';

export function createFileUri(bytes: Bytes): Promise<FileUri> {
  // An image element finds the format itself, and this type never opens as a page.
  const uri = URL.createObjectURL(
    new Blob([bytes], { type: 'application/octet-stream' }),
  );
  return Promise.resolve({ uri, releaseUri: () => URL.revokeObjectURL(uri) });
}
