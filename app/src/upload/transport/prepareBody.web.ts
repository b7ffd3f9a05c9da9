import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { ByteQueue } from '@sagitta/core/imaging/ByteQueue.ts';
import {
  DELTA_TRANSFORM,
  encodeTransportBlock,
  TRANSPORT_BLOCK_BYTES,
} from '@sagitta/core/uploads/transport.ts';
import axios from 'axios';
import type { Bytes, SourceFile } from '../files/SourceFile.ts';
import { yieldToInput } from '../yieldToInput.ts';
import type { PreparedBody, TransportEncoding } from './PreparedBody.ts';

/** CompressionStream deflates each write synchronously, on the main thread. */
const WRITE_BYTES = 64 * 1024;

/** Encodes block by block into a Blob, which the browser moves to disk when it is large. */
export async function prepareBody(
  source: SourceFile,
  encoding: TransportEncoding,
  signal?: AbortSignal,
): Promise<PreparedBody> {
  // SubtleCrypto would need the whole file in memory.
  const hash = sha256.create();
  const stream =
    encoding === 'identity'
      ? new TransformStream<Bytes, Bytes>()
      : new CompressionStream('gzip');
  const writer = stream.writable.getWriter();
  const input = new ByteQueue();

  async function writeBlock(): Promise<void> {
    signal?.throwIfAborted();
    await yieldToInput();
    const block = input.takeBytes(TRANSPORT_BLOCK_BYTES);
    hash.update(block);
    const output =
      encoding === DELTA_TRANSFORM ? encodeTransportBlock(block) : block;
    for (let offset = 0; offset < output.length; offset += WRITE_BYTES) {
      await yieldToInput();
      await writer.write(output.slice(offset, offset + WRITE_BYTES));
    }
  }

  async function writeFile(): Promise<void> {
    try {
      await source.readChunks(async (chunk) => {
        input.pushBytes(chunk);
        while (input.length >= TRANSPORT_BLOCK_BYTES) await writeBlock();
      });
      await writeBlock();
      await writer.close();
    } catch (error) {
      await writer.abort(error);
      throw error;
    }
  }

  const [blob] = await Promise.all([
    new Response(stream.readable).blob(),
    writeFile(),
  ]);
  return {
    encoding,
    sha256: bytesToHex(hash.digest()),
    async postBody({ url, onProgress, ...options }) {
      const { status, data } = await axios.post<string>(url, blob, {
        ...options,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      return { status, body: data };
    },
  };
}
