import {
  access,
  constants,
  mkdir,
  open,
  readdir,
  rm,
  rmdir,
  stat,
  type FileHandle,
} from 'node:fs/promises';
import path from 'node:path';
import { Batcher } from '../Batcher.ts';
import {
  BlobNotFoundError,
  type BlobEntry,
  type BlobStore,
  type ByteRange,
  type ByteSource,
} from './BlobStore.ts';

const READ_CHUNK_BYTES = 1024 * 1024;

/** Never creates `rootDirectory`: if it has vanished, its volume may be unmounted. */
export class DiskBlobStore implements BlobStore {
  readonly #rootDirectory: string;
  readonly #batcher = new Batcher();

  constructor(rootDirectory: string) {
    this.#rootDirectory = path.resolve(rootDirectory);
  }

  // No temporary name is needed: no row refers to a key until this resolves.
  async writeBlob(key: string, source: ByteSource): Promise<void> {
    const filePath = path.join(this.#rootDirectory, key);
    const directory = path.dirname(filePath);
    await using file = await createFile(filePath);
    try {
      await Promise.all([
        writeDurably(file, source),
        this.#batcher.shareCall(directory, () => syncDirectory(directory)),
      ]);
    } catch (error) {
      await this.deleteBlob(key);
      throw error;
    }
  }

  async *readBlob(key: string, range: ByteRange): AsyncIterable<Uint8Array> {
    await using file = await open(path.join(this.#rootDirectory, key)).catch(
      ignoreErrorCodes('ENOENT'),
    );
    if (!file) {
      // Without its directory, the store is down and the file may be intact.
      await access(this.#rootDirectory);
      throw new BlobNotFoundError(key);
    }
    for (let position = range.start; position < range.end;) {
      const buffer = Buffer.allocUnsafe(
        Math.min(READ_CHUNK_BYTES, range.end - position),
      );
      const { bytesRead } = await file.read({ buffer, position });
      if (bytesRead === 0) return;
      position += bytesRead;
      yield buffer.subarray(0, bytesRead);
    }
  }

  deleteBlob(key: string): Promise<void> {
    return rm(path.join(this.#rootDirectory, key), { force: true });
  }

  async *listBlobs(directory: string): AsyncIterable<BlobEntry> {
    const directoryPath = path.join(this.#rootDirectory, directory);
    const ignoreMissing = ignoreErrorCodes('ENOENT');
    const names = await readdir(directoryPath).catch(ignoreMissing);
    for (const name of names ?? []) {
      const filePath = path.join(directoryPath, name);
      const status = await stat(filePath).catch(ignoreMissing);
      if (status)
        yield { key: `${directory}/${name}`, modifiedAt: status.mtime };
    }
  }

  async pruneDirectory(directory: string): Promise<void> {
    await rmdir(path.join(this.#rootDirectory, directory)).catch(
      ignoreErrorCodes('ENOENT', 'ENOTEMPTY'),
    );
  }

  async checkHealth(): Promise<void> {
    await access(this.#rootDirectory, constants.W_OK);
  }
}

function ignoreErrorCodes(
  ...codes: string[]
): (error: NodeJS.ErrnoException) => undefined {
  return (error) => {
    if (!codes.includes(error.code!)) throw error;
  };
}

// writeFile would split each chunk into writes of 512 KiB.
async function writeDurably(
  file: FileHandle,
  source: ByteSource,
): Promise<void> {
  for await (const chunk of source) {
    for (let offset = 0; offset < chunk.length;) {
      offset += (await file.write(chunk, offset)).bytesWritten;
    }
  }
  await file.datasync();
}

async function createFile(filePath: string): Promise<FileHandle> {
  const openFile = (): Promise<FileHandle> => open(filePath, 'wx', 0o600);
  try {
    return await openFile();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    await createDurableDirectory(path.dirname(filePath));
    return openFile();
  }
}

/** A new directory survives a power failure only once its parent is synced. */
async function createDurableDirectory(directory: string): Promise<void> {
  await mkdir(directory, { mode: 0o700 }).catch(ignoreErrorCodes('EEXIST'));
  await syncDirectory(path.dirname(directory));
}

async function syncDirectory(directory: string): Promise<void> {
  // Windows can't sync a directory handle.
  if (process.platform === 'win32') return;
  await using handle = await open(directory);
  await handle.sync();
}
