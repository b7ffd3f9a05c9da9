import { createRequire } from 'node:module';
import { DicomError } from '@sagitta/core/dicom/DicomError.ts';

interface WasmDecoder {
  getEncodedBuffer: (byteCount: number) => Uint8Array;
  decode: () => void;
  getDecodedBuffer: () => ArrayBufferView;
  /** JPEG-LS only. 0 means one plane per component. */
  getInterleaveMode?: () => number;
  /** HTJ2K only, which reports a failure here instead of throwing. */
  getLastErrorMessage?: () => string;
  delete: () => void;
}

type WasmModule = Record<string, new () => WasmDecoder>;
type WasmFactory = (
  options: Record<'print' | 'printErr', (line: string) => void>,
) => Promise<WasmModule>;

const WASM_CODECS = {
  jpeg: ['@cornerstonejs/codec-libjpeg-turbo-8bit/decodewasmjs', 'JPEGDecoder'],
  jpeg12Bit: ['@cornerstonejs/codec-libjpeg-turbo-12bit/wasmjs', 'JPEGDecoder'],
  jpegLs: ['@cornerstonejs/codec-charls/decodewasmjs', 'JpegLSDecoder'],
  jpeg2000: ['@cornerstonejs/codec-openjpeg/decodewasmjs', 'J2KDecoder'],
  htj2k: ['@cornerstonejs/codec-openjph/wasmjs', 'HTJ2KDecoder'],
} as const;
type WasmCodecName = keyof typeof WASM_CODECS;

/** What the codecs print when they return a partly decoded image. */
const FAILURE_PATTERN = /error|premature end|bad huffman/i;

const require = createRequire(import.meta.url);
const modules = new Map<WasmCodecName, WasmModule>();
let hasPrintedFailure = false;

function inspectOutput(line: string): void {
  hasPrintedFailure ||= FAILURE_PATTERN.test(line);
}

/** A thread runs one call at a time. */
export async function decodeWithWasm(
  codec: WasmCodecName,
  codestream: Uint8Array,
): Promise<{ bytes: Uint8Array; isPlanar: boolean }> {
  const [packageName, className] = WASM_CODECS[codec];
  const wasmModule =
    modules.get(codec) ??
    (await (require(packageName) as WasmFactory)({
      print: inspectOutput,
      printErr: inspectOutput,
    }));
  // A module is reused only after a success: a failure may have corrupted its heap.
  modules.delete(codec);
  hasPrintedFailure = false;
  try {
    const decoder = new wasmModule[className]!();
    decoder.getEncodedBuffer(codestream.length).set(codestream);
    decoder.decode();
    if (hasPrintedFailure || decoder.getLastErrorMessage?.()) {
      throw new Error('decoder reported a failure');
    }
    const { buffer, byteOffset, byteLength } = decoder.getDecodedBuffer();
    const bytes = new Uint8Array(buffer, byteOffset, byteLength).slice();
    const isPlanar = decoder.getInterleaveMode?.() === 0;
    decoder.delete();
    modules.set(codec, wasmModule);
    return { bytes, isPlanar };
  } catch {
    throw new DicomError(
      'dicom_invalid',
      `${codec} codestream cannot be decoded`,
    );
  }
}
