import { ByteQueue } from '@sagitta/core/imaging/ByteQueue.ts';
import type { FileEntry } from '@zip.js/zip.js/index-native.js';
import { MAX_ARCHIVE_BYTES, MAX_ARCHIVE_ENTRIES } from '../limits.ts';
import { yieldToInput } from '../yieldToInput.ts';
import { loadZipLibrary } from './loadZipLibrary';
import type { Bytes, PickedFile, SourceFile } from './SourceFile.ts';

export type ArchiveRefusal =
  | 'archive_encrypted'
  | 'archive_damaged'
  | 'archive_too_large'
  | 'archive_nested';

/** Small, so that reading a header inflates little more than the header. */
const CHUNK_BYTES = 32 * 1024;

/** The signature of a local file header (APPNOTE 4.3.7). */
export function hasZipSignature(firstBytes: Uint8Array): boolean {
  return [0x50, 0x4b, 0x03, 0x04].every(
    (byte, index) => firstBytes[index] === byte,
  );
}

function openEntry(archiveName: string, entry: FileEntry): SourceFile {
  // The library fails an entry as soon as it inflates past its declared size.
  const readChunks: SourceFile['readChunks'] = async (onChunk) => {
    const sink = new WritableStream<Bytes>({
      async write(chunk) {
        await onChunk(chunk);
        await yieldToInput();
      },
    });
    await entry.getData(sink, { checkSignature: true });
  };
  return {
    // Windows PowerShell 5 writes backslashes.
    name: `${archiveName}/${entry.filename.replaceAll('\\', '/')}`,
    byteCount: entry.uncompressedSize,
    readChunks,
    async readStart(length) {
      const bytes = new ByteQueue();
      let isSatisfied = false;
      await readChunks((chunk) => {
        bytes.pushBytes(chunk);
        isSatisfied = bytes.length >= length && length < entry.uncompressedSize;
        return isSatisfied
          ? Promise.reject(new Error('read was ended early'))
          : Promise.resolve();
      }).catch((error: unknown) => {
        if (!isSatisfied) throw error;
      });
      return bytes.takeBytes(bytes.length);
    },
  };
}

/** Lists a zip's files from its central directory. Nothing is inflated until a file is read. */
export async function readArchive(
  archive: PickedFile,
): Promise<SourceFile[] | ArchiveRefusal> {
  const { configure, Reader, ZipReader } = await loadZipLibrary();
  configure({ useWebWorkers: false, chunkSize: CHUNK_BYTES });

  class RangeReader extends Reader<void> {
    override size = archive.byteCount;
    override readUint8Array = archive.readRange;
  }
  const reader = new ZipReader(new RangeReader(undefined));
  const files: SourceFile[] = [];
  let entryCount = 0;
  let byteCount = 0;
  try {
    for await (const entry of reader.getEntriesGenerator()) {
      byteCount += entry.uncompressedSize;
      if (++entryCount > MAX_ARCHIVE_ENTRIES || byteCount > MAX_ARCHIVE_BYTES) {
        return 'archive_too_large';
      }
      if (entry.encrypted) return 'archive_encrypted';
      if (!entry.directory) files.push(openEntry(archive.name, entry));
      await yieldToInput();
    }
  } catch {
    return 'archive_damaged';
  }
  return files;
}
