import type { FrameQuality } from '@sagitta/core/imaging/routes.ts';
import { LRUCache } from 'lru-cache';
import type {
  EncryptedStore,
  StoredObject,
} from '../../infrastructure/storage/EncryptedStore.ts';
import { SEGMENT_BYTES } from '../../infrastructure/storage/streamCipher.ts';
import type { DeflatedFrame } from '../transcoding/deflatedFrames.ts';
import type { PackedFrame } from './framePacks.ts';

/** Packs are read in blocks, because a frame's neighbours are requested next. */
const BLOCK_BYTES = 16 * SEGMENT_BYTES;
const MAX_CACHED_BYTES = 64 * 1024 * 1024;

// A pack never changes. Callers check access before they know its object key.
const blockCache = new LRUCache<string, Buffer, () => Promise<Buffer>>({
  maxSize: MAX_CACHED_BYTES,
  sizeCalculation: (block) => Math.max(block.length, Buffer.poolSize),
  ignoreFetchAbort: true,
  fetchMethod: (_key, _staleValue, { context: loadBlock }) => loadBlock(),
});

function readBlock(
  store: EncryptedStore,
  tenantId: string,
  pack: StoredObject,
  start: number,
): Promise<Buffer> {
  const end = Math.min(start + BLOCK_BYTES, pack.byteCount);
  return blockCache.forceFetch(`${tenantId}:${pack.objectKey}:${start}`, {
    context: () => store.readObject(tenantId, pack, { start, end }),
  });
}

export function readPackedFrames(
  store: EncryptedStore,
  tenantId: string,
  frames: PackedFrame[],
  quality: FrameQuality,
): Promise<DeflatedFrame[]> {
  return Promise.all(
    frames.map(async ({ pack, [quality]: { start, end, ...fields } }) => {
      const pendingParts: Promise<Buffer>[] = [];
      const firstOffset = start - (start % BLOCK_BYTES);
      for (let offset = firstOffset; offset < end; offset += BLOCK_BYTES) {
        pendingParts.push(
          readBlock(store, tenantId, pack, offset).then((block) =>
            block.subarray(Math.max(start - offset, 0), end - offset),
          ),
        );
      }
      const parts = await Promise.all(pendingParts);
      const bytes = parts.length === 1 ? parts[0]! : Buffer.concat(parts);
      return { ...fields, bytes };
    }),
  );
}
