import type { PickedFile } from './SourceFile.ts';

export function openBrowserFile(
  file: File,
  name = file.webkitRelativePath || file.name,
): PickedFile {
  return {
    name,
    byteCount: file.size,
    readRange: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}
