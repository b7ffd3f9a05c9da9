import { FileMode } from 'expo-file-system';
import type { SourceFile } from '../files/SourceFile.ts';
import {
  createTemporaryFile,
  deleteTemporaryFile,
} from '../files/temporaryFiles.ts';
import type { PreparedBody, TransportEncoding } from './PreparedBody.ts';

/**
 * Copies the file to the cache, from where the system hashes and sends it. A phone
 * sends plain bodies: Hermes has neither CompressionStream nor a JIT to deflate with.
 */
export async function prepareBody(
  source: SourceFile,
  _preferredEncoding: TransportEncoding,
  signal?: AbortSignal,
): Promise<PreparedBody> {
  const file = createTemporaryFile();
  const releaseBody = (): void => deleteTemporaryFile(file);
  try {
    const handle = file.open(FileMode.WriteOnly);
    await source
      .readChunks((chunk) =>
        signal?.aborted
          ? Promise.reject(new Error('signal was aborted'))
          : handle.writeBytes(chunk),
      )
      .finally(() => handle.close());
    return {
      encoding: 'identity',
      sha256: await file.digest('SHA-256'),
      postBody: ({ url, onProgress, ...options }) =>
        file.upload(url, {
          ...options,
          // A background session would wait out an outage by itself, unseen by the queue.
          sessionType: 'foreground',
          onProgress: ({ bytesSent, totalBytes }) =>
            onProgress(bytesSent / totalBytes),
        }),
      releaseBody,
    };
  } catch (error) {
    releaseBody();
    throw error;
  }
}
