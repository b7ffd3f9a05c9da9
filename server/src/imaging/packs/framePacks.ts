import type { FrameQuality } from '@sagitta/core/imaging/routes.ts';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import type { ByteRange } from '../../infrastructure/storage/BlobStore.ts';
import type {
  EncryptedStore,
  StoredObject,
} from '../../infrastructure/storage/EncryptedStore.ts';
import { createSeriesCache } from '../createSeriesCache.ts';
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

type PackRow = FramePack & { seriesId: string };

function queryPacks(
  { db, tenantId }: TenantContext,
  seriesIds: string[],
): Promise<PackRow[]> {
  return db
    .selectFrom('framePacks')
    .select(['seriesId', 'objectKey', 'byteCount', 'entries'])
    .where('tenantId', '=', tenantId)
    .where('seriesId', 'in', seriesIds)
    .$castTo<PackRow>()
    .execute();
}

function indexPackedFrames(packs: PackRow[]): Map<string, PackedFrame> {
  return new Map(
    packs.flatMap(({ entries, ...pack }) =>
      Object.entries(entries).map(([key, entry]) => [key, { ...entry, pack }]),
    ),
  );
}

export const getPackedFrames = createSeriesCache({
  revisionName: 'packRevision',
  queryRows: queryPacks,
  buildValue: indexPackedFrames,
  countFrames: (frames) => frames.size,
});
