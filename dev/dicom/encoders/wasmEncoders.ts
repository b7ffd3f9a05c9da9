import { createRequire } from 'node:module';
import type { PixelArray } from '../buildDicomFile.ts';
import type { ImageFormat } from '../sourceImages.ts';

interface WasmEncoder {
  getDecodedBuffer(frameInfo: Record<string, number | boolean>): Uint8Array;
  encode(): void;
  getEncodedBuffer(): Uint8Array;
  delete(): void;
}

type CodecFactory<Name extends string, Setters> = (options: {
  print: () => void;
}) => Promise<Record<Name, new () => WasmEncoder & Setters>>;

// The codecs are CommonJS modules without type declarations.
const require = createRequire(import.meta.url);
const loadCharLs =
  require('@cornerstonejs/codec-charls/wasmjs') as CodecFactory<
    'JpegLSEncoder',
    {
      setNearLossless(maxError: number): void;
      setInterleaveMode(mode: number): void;
    }
  >;
const loadOpenJpeg =
  require('@cornerstonejs/codec-openjpeg/wasmjs') as CodecFactory<
    'J2KEncoder',
    {
      setQuality(isLossless: boolean, layerCount: number): void;
      setCompressionRatio(layerIndex: number, ratio: number): void;
    }
  >;
const loadOpenJph =
  require('@cornerstonejs/codec-openjph/wasmjs') as CodecFactory<
    'HTJ2KEncoder',
    {
      setQuality(isLossless: boolean, quantizationStep: number): void;
      setProgressionOrder(order: number): void;
      setTLMMarker(isPresent: boolean): void;
    }
  >;

function discardOutput(): void {}

const [{ JpegLSEncoder }, { J2KEncoder }, { HTJ2KEncoder }] = await Promise.all(
  [
    loadCharLs({ print: discardOutput }),
    loadOpenJpeg({ print: discardOutput }),
    loadOpenJph({ print: discardOutput }),
  ],
);

const SAMPLE_INTERLEAVE_MODE = 2;
const RPCL_PROGRESSION_ORDER = 2;

function runEncoder(
  encoder: WasmEncoder,
  frame: PixelArray,
  format: ImageFormat,
): Uint8Array {
  try {
    encoder
      .getDecodedBuffer({
        width: format.columns,
        height: format.rows,
        bitsPerSample: format.bitsStored,
        componentCount: format.samplesPerPixel,
        isSigned: format.isSigned,
        isUsingColorTransform: format.samplesPerPixel === 3,
      })
      .set(new Uint8Array(frame.buffer, frame.byteOffset, frame.byteLength));
    encoder.encode();
    return Uint8Array.from(encoder.getEncodedBuffer());
  } finally {
    encoder.delete();
  }
}

export function encodeJpegLs(
  frame: PixelArray,
  format: ImageFormat,
  maxError: number,
): Uint8Array {
  const encoder = new JpegLSEncoder();
  encoder.setNearLossless(maxError);
  if (format.samplesPerPixel === 3)
    encoder.setInterleaveMode(SAMPLE_INTERLEAVE_MODE);
  // JPEG-LS has no signed samples: it takes the low bitsStored bits of the two's complement.
  const samples = frame.map((sample) => sample & (2 ** format.bitsStored - 1));
  return runEncoder(encoder, samples, format);
}

export function encodeJpeg2000(
  frame: PixelArray,
  format: ImageFormat,
  isLossless: boolean,
): Uint8Array {
  const encoder = new J2KEncoder();
  encoder.setQuality(isLossless, 1);
  encoder.setCompressionRatio(0, 0);
  return runEncoder(encoder, frame, format);
}

export function encodeHtj2k(
  frame: PixelArray,
  format: ImageFormat,
  isLossless: boolean,
): Uint8Array {
  const encoder = new HTJ2KEncoder();
  encoder.setQuality(isLossless, 2 ** -format.bitsStored);
  encoder.setProgressionOrder(RPCL_PROGRESSION_ORDER);
  encoder.setTLMMarker(true);
  return runEncoder(encoder, frame, format);
}
