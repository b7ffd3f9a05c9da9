import { setImmediate } from 'node:timers/promises';
import { PREVIEW_FACTOR } from '@sagitta/core/imaging/frame.ts';
import { RowDecoder } from '@sagitta/core/imaging/frameFormat.ts';
import type { FrameInfo } from '@sagitta/core/imaging/frameInfo.ts';
import {
  buildLookupTable,
  getDefaultVoi,
} from '@sagitta/core/imaging/lookupTable.ts';
import sharp from 'sharp';
import type { Services } from '../services.ts';
import { buildGraphicsSvg } from './buildGraphicsSvg.ts';
import { findFrame, type FrameSelector } from './findFrames.ts';
import { readFrame } from './readFrames.ts';
import { readOverlays } from './readOverlays.ts';
import { getSeriesFrames } from './seriesFrames.ts';
import type { SeriesVersion } from './seriesVersions.ts';
import { inflateFrame } from './transcoding/deflatedFrames.ts';

const THUMBNAIL_SIZE = 256;
const SAMPLES_PER_EVENT_LOOP_TURN = 512 * 1024;

export interface RenderOptions {
  /** In modality units. The frame's default if absent. */
  window?: { center: number; width: number };
  /** Limits the longer side, and makes the pixels square. */
  maxSize?: number;
  /** A plane can name the patient, so only an output that does so itself may have them. */
  drawsOverlayPlanes?: boolean;
}

function computeOutputSize(
  { rows, columns, pixelAspectRatio }: FrameInfo,
  maxSize: number | undefined,
): { width: number; height: number } {
  if (maxSize === undefined) return { width: columns, height: rows };
  const height = rows * pixelAspectRatio;
  const scale =
    Math.min(maxSize, Math.max(rows, columns)) / Math.max(columns, height);
  return {
    width: Math.max(1, Math.round(columns * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns an 8-bit grayscale or RGB PNG with the frame's shutters applied. Call it outside a transaction. */
export async function renderFrame(
  services: Services,
  series: SeriesVersion,
  selector: FrameSelector,
  { window, maxSize, drawsOverlayPlanes }: RenderOptions = {},
): Promise<Buffer> {
  const source = await findFrame(services, series, selector);
  const { info } = source;
  const size = computeOutputSize(info, maxSize);
  const isPreviewEnough =
    size.width * PREVIEW_FACTOR <= info.columns &&
    size.height * PREVIEW_FACTOR <= info.rows;
  const bytes = await inflateFrame(
    await readFrame(
      services,
      series,
      source,
      isPreviewEnough ? 'preview' : 'full',
    ),
  );
  const decoder = new RowDecoder(bytes);
  const { frame } = decoder;
  const { firstValue, values } = buildLookupTable(
    frame,
    info,
    window
      ? { ...window, function: info.windows[0]?.function ?? 'LINEAR' }
      : getDefaultVoi(frame, info),
  );

  const { rows, columns, pixels } = frame;
  const channels = info.isColor ? 3 : 1;
  const rowLength = columns * channels;
  const rowsPerTurn = Math.ceil(SAMPLES_PER_EVENT_LOOP_TURN / rowLength);
  const output = new Uint8Array(pixels.length);
  for (let row = 0; row < rows; row += rowsPerTurn) {
    if (row > 0) await setImmediate();
    const endRow = Math.min(row + rowsPerTurn, rows);
    decoder.decodeRows(rowsPerTurn);
    for (let index = row * rowLength; index < endRow * rowLength; index++) {
      output[index] = values[pixels[index]! - firstValue]!;
    }
  }
  const planes =
    drawsOverlayPlanes && info.hasOverlayPlane
      ? (await readOverlays(services, series, info.instanceId)).planes
      : [];
  const svg = buildGraphicsSvg(info, planes, size);
  return sharp(output, { raw: { width: columns, height: rows, channels } })
    .resize({ ...size, fit: 'fill' })
    .composite(svg ? [{ input: Buffer.from(svg) }] : [])
    .removeAlpha()
    .toColourspace(info.isColor ? 'srgb' : 'b-w')
    .png()
    .toBuffer();
}

export async function renderThumbnail(
  services: Services,
  series: SeriesVersion,
): Promise<Buffer> {
  const { frames } = await getSeriesFrames(services.database, series);
  return renderFrame(services, series, Math.floor(frames.length / 2), {
    maxSize: THUMBNAIL_SIZE,
  });
}
