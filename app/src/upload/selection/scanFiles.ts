import {
  INITIAL_HEADER_BYTES,
  MAX_HEADER_BYTES,
  readDicomHeader,
} from '@sagitta/core/dicom/readDicomHeader.ts';
import { hasZipSignature, readArchive } from '../files/readArchive.ts';
import {
  createMemoryFile,
  createSourceFile,
  type PickedFile,
  type SourceFile,
} from '../files/SourceFile.ts';
import { MAX_ARCHIVE_ENTRIES, MAX_NESTED_ARCHIVE_BYTES } from '../limits.ts';
import { yieldToInput } from '../yieldToInput.ts';
import {
  isSkipped,
  type ExcludedFile,
  type ScannedFile,
} from './scannedFiles.ts';

export interface ScanProgress {
  scannedCount: number;
  /** Grows as archives are opened. */
  fileCount: number;
}

const CONCURRENT_READS = 8;

function excludeFile(
  { name, byteCount }: PickedFile | SourceFile,
  reason: ExcludedFile['reason'],
): ExcludedFile {
  return { name, byteCount, reason };
}

/** Decides by content alone. Returns null for a zip. */
async function identifyFile(file: SourceFile): Promise<ScannedFile | null> {
  for (let length = INITIAL_HEADER_BYTES; ; length *= 8) {
    const requestedLength = Math.min(length, MAX_HEADER_BYTES);
    const bytes = await file.readStart(requestedLength).catch(() => null);
    if (!bytes || bytes.length < Math.min(requestedLength, file.byteCount)) {
      return excludeFile(file, 'unreadable');
    }
    await yieldToInput();
    const result = readDicomHeader(bytes, file.byteCount);
    if (result.status === 'parsed') return { ...file, header: result.header };
    if (result.status === 'incomplete') continue;
    const isArchive = result.reason === 'not_dicom' && hasZipSignature(bytes);
    return isArchive ? null : excludeFile(file, result.reason);
  }
}

/** Reads the header of every picked file and of every file in a picked zip. */
export function scanFiles(
  pickedFiles: PickedFile[],
  onProgress?: (progress: ScanProgress) => void,
  signal?: AbortSignal,
): Promise<ScannedFile[]> {
  let scannedCount = 0;
  let fileCount = 0;
  let nestedByteCount = 0;
  let nestedEntryCount = 0;

  async function scanList(
    files: SourceFile[],
    scanArchiveAt: (index: number) => Promise<ScannedFile[]>,
  ): Promise<ScannedFile[]> {
    fileCount += files.length;
    const results: ScannedFile[][] = [];
    let nextIndex = 0;
    async function scanRemainder(): Promise<void> {
      while (nextIndex < files.length && !signal?.aborted) {
        const index = nextIndex++;
        const file = await identifyFile(files[index]!);
        results[index] = file ? [file] : await scanArchiveAt(index);
        onProgress?.({ scannedCount: ++scannedCount, fileCount });
      }
    }
    await Promise.all(Array.from({ length: CONCURRENT_READS }, scanRemainder));
    return results.flat();
  }

  async function scanArchive(
    archive: PickedFile,
    isNested: boolean,
  ): Promise<ScannedFile[]> {
    const entries = await readArchive(archive);
    if (typeof entries === 'string') return [excludeFile(archive, entries)];
    // A CD's Java viewer, whose JARs may nest deeper than a study's zips are allowed to.
    if (
      entries.some(
        ({ name }) => name === `${archive.name}/META-INF/MANIFEST.MF`,
      )
    ) {
      return [excludeFile(archive, 'not_dicom')];
    }
    if (
      isNested &&
      (nestedEntryCount += entries.length) > MAX_ARCHIVE_ENTRIES
    ) {
      return [excludeFile(archive, 'archive_too_large')];
    }
    const files = await scanList(entries, async (index) => {
      const entry = entries[index]!;
      if (
        isNested ||
        nestedByteCount + entry.byteCount > MAX_NESTED_ARCHIVE_BYTES
      ) {
        return [excludeFile(entry, 'archive_nested')];
      }
      nestedByteCount += entry.byteCount;
      const bytes = await entry.readStart(entry.byteCount).catch(() => null);
      return bytes
        ? scanArchive(createMemoryFile(entry.name, bytes), true)
        : [excludeFile(entry, 'unreadable')];
    });
    // An office document is a zip too, and its parts are of no interest.
    return files.every((file) => 'reason' in file && isSkipped(file))
      ? [excludeFile(archive, 'not_dicom')]
      : files;
  }

  return scanList(pickedFiles.map(createSourceFile), (index) =>
    scanArchive(pickedFiles[index]!, false),
  );
}
