import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import { decodeFrame, encodeFrame } from '@sagitta/core/imaging/frameFormat.ts';
import type { FrameReference } from '@sagitta/core/imaging/frameInfo.ts';
import type { FrameQuality } from '@sagitta/core/imaging/routes.ts';
import { decodeSamples } from '../codecs/decodeSamples.ts';
import type { PixelLayout } from '../dicom/pixelFormat.ts';
import { buildFullFrame, buildPreviewFrame } from './buildFrames.ts';
import {
  deflateFrame,
  inflateFrame,
  type DeflatedFrame,
} from './deflatedFrames.ts';

export interface TranscodeTask {
  reference: FrameReference;
  layout: PixelLayout;
  /** The frame as the file holds it, from `bitOffset` on. */
  bytes: Uint8Array;
  bitOffset: number;
}

export type TranscodedFrame = Record<FrameQuality, DeflatedFrame>;

/** Runs on a worker thread. Returns null for a defective frame, and for the null task of a health check. */
export default async function transcodeFrame(
  task: TranscodeTask | null,
): Promise<TranscodedFrame | null> {
  if (!task) return null;
  const { reference, layout, bytes, bitOffset } = task;
  try {
    const decoded = await decodeSamples(bytes, bitOffset, layout);
    const frame = buildFullFrame(reference, decoded, layout);
    return {
      full: deflateFrame(encodeFrame(frame, 2)),
      preview: deflateFrame(encodeFrame(buildPreviewFrame(frame), 2)),
    };
  } catch (error) {
    if (error instanceof DicomError) return null;
    throw error;
  }
}

/** Runs on a worker thread. */
export async function convertToVersion1(
  frame: DeflatedFrame,
): Promise<DeflatedFrame> {
  return deflateFrame(encodeFrame(decodeFrame(await inflateFrame(frame)), 1));
}
