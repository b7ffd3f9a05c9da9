import { hash, randomUUID } from 'node:crypto';

export const TRANSFER_SYNTAX_UIDS = {
  implicitLittleEndian: '1.2.840.10008.1.2',
  explicitLittleEndian: '1.2.840.10008.1.2.1',
  deflated: '1.2.840.10008.1.2.1.99',
  explicitBigEndian: '1.2.840.10008.1.2.2',
  jpegBaseline: '1.2.840.10008.1.2.4.50',
  jpegExtended: '1.2.840.10008.1.2.4.51',
  jpegLossless: '1.2.840.10008.1.2.4.57',
  jpegLosslessSv1: '1.2.840.10008.1.2.4.70',
  jpegLsLossless: '1.2.840.10008.1.2.4.80',
  jpegLsNearLossless: '1.2.840.10008.1.2.4.81',
  jpeg2000Lossless: '1.2.840.10008.1.2.4.90',
  jpeg2000: '1.2.840.10008.1.2.4.91',
  htj2kLossless: '1.2.840.10008.1.2.4.201',
  htj2kLosslessRpcl: '1.2.840.10008.1.2.4.202',
  htj2k: '1.2.840.10008.1.2.4.203',
  rle: '1.2.840.10008.1.2.5',
} as const;

export const SOP_CLASS_UIDS = {
  ct: '1.2.840.10008.5.1.4.1.1.2',
  enhancedCt: '1.2.840.10008.5.1.4.1.1.2.1',
  digitalRadiograph: '1.2.840.10008.5.1.4.1.1.1.1',
  secondaryCapture: '1.2.840.10008.5.1.4.1.1.7',
  ultrasound: '1.2.840.10008.5.1.4.1.1.6.1',
} as const;

/** A UID under the 2.25 root (PS3.5 B.2). Equal seeds give equal UIDs. */
export function createUid(seed: string = randomUUID()): string {
  return `2.25.${BigInt(`0x${hash('sha256', seed).slice(0, 32)}`)}`;
}
