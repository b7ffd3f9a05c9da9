import type { FrameQuality } from '@sagitta/core/imaging/routes.ts';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import type { ByteRange } from '../../infrastructure/storage/BlobStore.ts';
import type {
  EncryptedStore,
  StoredObject,
} from '../../infrastructure/storage/EncryptedStore.ts';
import { SEGMENT_BYTES } from '../../infrastructure/storage/streamCipher.ts';
import { createSeriesCache } from '../seriesFrames.ts';
import type { DeflatedFrame } from '../transcoding/deflatedFrames.ts';
import type { TranscodedFrame } from '../transcoding/transcodeWorker.ts';

type PackRange = ByteRange & Omit<DeflatedFrame, 'bytes'>;
type PackEntry = Record<FrameQuality, PackRange>;

export interface FramePack extends StoredObject {
  /** By frame key. */
  entries: Record<string, PackEntry>;
}

export interface PackedFrame extends PackEntry {
  pack: StoredObject;
}

/** Stores the full frames and then the previews, so that a run of either is one range. */
export async function writePack(
  store: EncryptedStore,
  tenantId: string,
  framesByKey: Map<string, TranscodedFrame>,
): Promise<FramePack> {
  const chunks: Uint8Array[] = [];
  let end = 0;
  const appendFrame = ({ bytes, ...fields }: DeflatedFrame): PackRange => {
    chunks.push(bytes);
    end += bytes.length;
    return { ...fields, start: end - bytes.length, end };
  };
  const frames = [...framesByKey];
  const fullRanges = frames.map(([, { full }]) => appendFrame(full));
  const entries = Object.fromEntries(
    frames.map(([key, { preview }], index) => [
      key,
      { full: fullRanges[index]!, preview: appendFrame(preview) },
    ]),
  );
  return { ...(await store.writeObject(tenantId, chunks)), entries };
}

async function queryPackedFrames(
  { db, tenantId }: TenantContext,
  seriesId: string,
): Promise<Map<string, PackedFrame>> {
  const packs = await db
    .selectFrom('framePacks')
    .select(['objectKey', 'byteCount', 'entries'])
    .where((eb) => eb.and({ tenantId, seriesId }))
    .$castTo<FramePack>()
    .execute();
  return new Map(
    packs.flatMap(({ entries, ...pack }) =>
      Object.entries(entries).map(([key, entry]) => [key, { ...entry, pack }]),
    ),
  );
}

export const getPackedFrames = createSeriesCache(
  'packRevision',
  queryPackedFrames,
  (frames) => frames.size,
);

/** Returns `frames` in their order, with one read for each run of neighbours. */
export async function readPackedFrames(
  store: EncryptedStore,
  tenantId: string,
  frames: PackedFrame[],
  quality: FrameQuality,
): Promise<DeflatedFrame[]> {
  const runs: (ByteRange & { pack: StoredObject; frames: PackedFrame[] })[] =
    [];
  for (const [pack, packFrames] of Map.groupBy(frames, (frame) => frame.pack)) {
    packFrames.sort((a, b) => a[quality].start - b[quality].start);
    for (const frame of packFrames) {
      const { start, end } = frame[quality];
      const run = runs.at(-1);
      if (run?.pack === pack && start - run.end < SEGMENT_BYTES) {
        run.end = end;
        run.frames.push(frame);
      } else {
        runs.push({ pack, start, end, frames: [frame] });
      }
    }
  }
  const results = new Map<PackedFrame, DeflatedFrame>();
  await Promise.all(
    runs.map(async (run) => {
      const runBytes = await store.readObject(tenantId, run.pack, run);
      for (const frame of run.frames) {
        const { start, end, ...fields } = frame[quality];
        const bytes = runBytes.subarray(start - run.start, end - run.start);
        results.set(frame, { ...fields, bytes });
      }
    }),
  );
  return frames.map((frame) => results.get(frame)!);
}
