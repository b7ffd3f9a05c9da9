import { MAX_SELECTION_FILES } from '../limits.ts';
import { openBrowserFile } from './openBrowserFile.ts';
import type { PickedFile } from './SourceFile.ts';

async function collectFiles(
  entry: FileSystemEntry,
  files: PickedFile[],
): Promise<void> {
  if (files.length > MAX_SELECTION_FILES) return;
  const name = entry.fullPath.slice(1);
  try {
    if (entry.isFile) {
      const file = await new Promise<File>((resolve, reject) =>
        (entry as FileSystemFileEntry).file(resolve, reject),
      );
      files.push(openBrowserFile(file, name));
      return;
    }
    // Chromium returns at most 100 entries per call.
    const reader = (entry as FileSystemDirectoryEntry).createReader();
    for (;;) {
      const children = await new Promise<FileSystemEntry[]>((resolve, reject) =>
        reader.readEntries(resolve, reject),
      );
      if (children.length === 0) return;
      await Promise.all(children.map((child) => collectFiles(child, files)));
    }
  } catch (cause) {
    // It stays in the selection, so that it is listed as unreadable.
    const error = new Error('dropped entry cannot be opened', { cause });
    files.push({ name, byteCount: 0, readRange: () => Promise.reject(error) });
  }
}

/** Lists dropped files and the contents of dropped directories. Call it during the event. */
export async function readDroppedFiles({
  items,
}: DataTransfer): Promise<PickedFile[]> {
  const files: PickedFile[] = [];
  await Promise.all(
    Array.from(items, async (item) => {
      const entry = item.webkitGetAsEntry();
      if (entry?.isDirectory) return collectFiles(entry, files);
      const file = item.getAsFile();
      if (file) files.push(openBrowserFile(file));
    }),
  );
  return files;
}
