export type Codec =
  'native' | 'rle' | 'jpeg' | 'jpeg-ls' | 'jpeg-2000' | 'htj2k';

export const IMPLICIT_LITTLE_ENDIAN = '1.2.840.10008.1.2';
export const EXPLICIT_LITTLE_ENDIAN = '1.2.840.10008.1.2.1';
export const DEFLATED_LITTLE_ENDIAN = '1.2.840.10008.1.2.1.99';
export const EXPLICIT_BIG_ENDIAN = '1.2.840.10008.1.2.2';

const CODECS = new Map<string, Codec>([
  [IMPLICIT_LITTLE_ENDIAN, 'native'],
  [EXPLICIT_LITTLE_ENDIAN, 'native'],
  [DEFLATED_LITTLE_ENDIAN, 'native'],
  [EXPLICIT_BIG_ENDIAN, 'native'],
  ['1.2.840.10008.1.2.1.98', 'native'],
  ['1.2.840.10008.1.2.5', 'rle'],
  ['1.2.840.10008.1.2.4.50', 'jpeg'],
  ['1.2.840.10008.1.2.4.51', 'jpeg'],
  ['1.2.840.10008.1.2.4.53', 'jpeg'],
  ['1.2.840.10008.1.2.4.55', 'jpeg'],
  ['1.2.840.10008.1.2.4.57', 'jpeg'],
  ['1.2.840.10008.1.2.4.70', 'jpeg'],
  ['1.2.840.10008.1.2.4.80', 'jpeg-ls'],
  ['1.2.840.10008.1.2.4.81', 'jpeg-ls'],
  ['1.2.840.10008.1.2.4.90', 'jpeg-2000'],
  ['1.2.840.10008.1.2.4.91', 'jpeg-2000'],
  ['1.2.840.10008.1.2.4.201', 'htj2k'],
  ['1.2.840.10008.1.2.4.202', 'htj2k'],
  ['1.2.840.10008.1.2.4.203', 'htj2k'],
]);

/** Null for a transfer syntax that can't be displayed, such as video. */
export function getCodec(transferSyntaxUid: string): Codec | null {
  return CODECS.get(transferSyntaxUid) ?? null;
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
