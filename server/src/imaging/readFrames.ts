import type { FrameQuality } from '@sagitta/core/imaging/routes.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import type { Services } from '../services.ts';
import { getPackedFrames, type PackedFrame } from './packs/framePacks.ts';
import { readPackedFrames } from './packs/readPackedFrames.ts';
import type { SeriesFrame } from './seriesFrames.ts';
import type { SeriesVersion } from './seriesVersions.ts';
import { transcodeSeriesFrames } from './transcodeSeriesFrames.ts';
import type { DeflatedFrame } from './transcoding/deflatedFrames.ts';

const MAX_READ_BYTES = 2 * 1024 * 1024;

/** Consecutive frames of a request, of which all or none are in packs. */
interface FrameGroup {
  frames: SeriesFrame[];
  packedFrames: PackedFrame[];
  byteCount: number;
}

function groupFrames(
  frames: SeriesFrame[],
  packedFramesByKey: Map<string, PackedFrame>,
  quality: FrameQuality,
): FrameGroup[] {
  const groups: FrameGroup[] = [];
  for (const frame of frames) {
    const packedFrame = packedFramesByKey.get(frame.key);
    let group = groups.at(-1);
    if (
      !group ||
      group.byteCount >= MAX_READ_BYTES ||
      group.packedFrames.length > 0 !== Boolean(packedFrame)
    ) {
      group = { frames: [], packedFrames: [], byteCount: 0 };
      groups.push(group);
    }
    group.frames.push(frame);
    if (!packedFrame) continue;
    group.packedFrames.push(packedFrame);
    group.byteCount += packedFrame[quality].end - packedFrame[quality].start;
  }
  return groups;
}

/** Yields `frames` in order, from packs or else from the originals, without those that can't be decoded. */
export async function* readFrames(
  services: Services,
  series: SeriesVersion,
  frames: SeriesFrame[],
  quality: FrameQuality,
): AsyncGenerator<DeflatedFrame> {
  const { database, encryptedStore, logger } = services;
  const packedFramesByKey = await getPackedFrames(database, series);
  for (const group of groupFrames(frames, packedFramesByKey, quality)) {
    const packedFrames = await readPackedFrames(
      encryptedStore,
      series.tenantId,
      group.packedFrames,
      quality,
    ).catch((error: unknown) => {
      // A pack can expire during a request, or be absent from a restored backup.
      logger.warn({ error }, 'frame pack cannot be read');
      return [];
    });
    yield* packedFrames;
    if (packedFrames.length > 0) continue;
    const results = transcodeSeriesFrames(
      services,
      series,
      group.frames,
      'interactive',
    );
    for await (const { frame } of results) {
      if (frame) yield frame[quality];
    }
  }
}

export async function readFrame(
  services: Services,
  series: SeriesVersion,
  frame: SeriesFrame,
  quality: FrameQuality,
): Promise<DeflatedFrame> {
  const [result] = await Array.fromAsync(
    readFrames(services, series, [frame], quality),
  );
  if (result) return result;
  throw new ApiError(
    'frame_undisplayable',
    `frame ${frame.key} cannot be decoded`,
  );
}
