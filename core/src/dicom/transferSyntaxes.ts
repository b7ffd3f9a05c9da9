/** A codestream of the JPEG families names its own coding process. */
export type Compression = 'none' | 'rle' | 'codestream';

export const IMPLICIT_LITTLE_ENDIAN = '1.2.840.10008.1.2';
export const EXPLICIT_LITTLE_ENDIAN = '1.2.840.10008.1.2.1';
export const DEFLATED_LITTLE_ENDIAN = '1.2.840.10008.1.2.1.99';
export const EXPLICIT_BIG_ENDIAN = '1.2.840.10008.1.2.2';

const UNCOMPRESSED_SYNTAXES = [
  IMPLICIT_LITTLE_ENDIAN,
  EXPLICIT_LITTLE_ENDIAN,
  DEFLATED_LITTLE_ENDIAN,
  EXPLICIT_BIG_ENDIAN,
  '1.2.840.10008.1.2.1.98', // Encapsulated Uncompressed
];
const RLE_LOSSLESS = '1.2.840.10008.1.2.5';
const CODESTREAM_SYNTAXES = [
  ...[50, 51, 53, 55, 57, 70], // JPEG
  ...[80, 81], // JPEG-LS
  ...[90, 91], // JPEG 2000
  ...[201, 202, 203], // High-Throughput JPEG 2000
].map((suffix) => `1.2.840.10008.1.2.4.${suffix}`);

/** Null for a transfer syntax that can't be displayed, such as video. */
export function getCompression(transferSyntaxUid: string): Compression | null {
  if (UNCOMPRESSED_SYNTAXES.includes(transferSyntaxUid)) return 'none';
  if (transferSyntaxUid === RLE_LOSSLESS) return 'rle';
  return CODESTREAM_SYNTAXES.includes(transferSyntaxUid) ? 'codestream' : null;
}

/** `lossyImageCompression` is the value of (0028,2110), which many files omit. */
export function isLossyCompression(
  transferSyntaxUid: string,
  lossyImageCompression: string,
): boolean {
  return (
    lossyImageCompression === '01' ||
    /\.4\.5[0135]$/.test(transferSyntaxUid) ||
    (lossyImageCompression !== '00' &&
      /\.4\.(81|91|203)$/.test(transferSyntaxUid))
  );
}
