import {
  FRAME_CONTENT_TYPE,
  VERSION_2_CONTENT_TYPE,
} from '@sagitta/core/imaging/frameFormat.ts';
import type { FrameReference } from '@sagitta/core/imaging/frameInfo.ts';
import { getFrameKey } from '@sagitta/core/imaging/frameList.ts';
import type { FrameQuality } from '@sagitta/core/imaging/routes.ts';
import type { Response } from 'express';
import { sendStream } from '../infrastructure/http/sendStream.ts';
import type { Services } from '../services.ts';
import { findFrame } from './findFrames.ts';
import { readFrame, readFrames } from './readFrames.ts';
import { getSeriesFrames } from './seriesFrames.ts';
import type { SeriesVersion } from './seriesVersions.ts';
import {
  GzipMemberWriter,
  inflateFrame,
  type DeflatedFrame,
} from './transcoding/deflatedFrames.ts';

/** Returns null for a client that doesn't accept gzip. */
function startGzipBody(response: Response): GzipMemberWriter | null {
  if (!response.req.acceptsEncodings('gzip')) return null;
  response.set('Content-Encoding', 'gzip');
  return new GzipMemberWriter();
}

/** A client gets version 2 only if its `Accept` header names it. */
async function matchFormatVersion(
  { transcoder }: Services,
  response: Response,
  frame: DeflatedFrame,
): Promise<DeflatedFrame> {
  const isAccepted =
    frame.formatVersion !== 2 ||
    response.req.accepts(FRAME_CONTENT_TYPE, VERSION_2_CONTENT_TYPE) ===
      VERSION_2_CONTENT_TYPE;
  return isAccepted ? frame : transcoder.convertToVersion1(frame);
}

export async function sendFrame(
  services: Services,
  response: Response,
  series: SeriesVersion,
  frameIndex: number,
  quality: FrameQuality,
): Promise<void> {
  const source = await findFrame(services, series, frameIndex);
  const frame = await matchFormatVersion(
    services,
    response,
    await readFrame(services, series, source, quality),
  );
  const writer = startGzipBody(response);
  const chunks = writer
    ? [...writer.appendFrame(frame), ...writer.finishMember()]
    : [await inflateFrame(frame)];
  const byteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  response.setHeader('Content-Length', byteCount);
  for (const chunk of chunks) response.write(chunk);
  response.end();
}

export async function sendFrameBatch(
  services: Services,
  response: Response,
  series: SeriesVersion,
  references: FrameReference[],
  quality: FrameQuality,
): Promise<void> {
  const { framesByKey } = await getSeriesFrames(services.database, series);
  const sources = references.flatMap(
    (reference) => framesByKey.get(getFrameKey(reference)) ?? [],
  );
  const writer = startGzipBody(response);
  async function* encodeFrames(): AsyncGenerator<Uint8Array> {
    for await (const stored of readFrames(services, series, sources, quality)) {
      const frame = await matchFormatVersion(services, response, stored);
      yield* writer?.appendFrame(frame) ?? [await inflateFrame(frame)];
    }
    yield* writer?.finishMember() ?? [];
  }
  await sendStream(response, encodeFrames());
}
