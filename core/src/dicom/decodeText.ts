// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- The app's project needs the declaration too, and an ambient module can't be imported.
/// <reference path="./dicomCharacterSet.d.ts" />
import { characterSets, convertBytes } from 'dicom-character-set';

const ESCAPE = 0x1b;

export type TextVr = 'LO' | 'PN' | 'LT';

/** `getTerms` returns the values of SpecificCharacterSet (PS3.3 C.12.1.1.2). */
export function decodeText(
  bytes: Uint8Array,
  getTerms: () => string[],
  vr: TextVr,
): string {
  if (bytes.every((byte) => byte < 0x80 && byte !== ESCAPE)) {
    return String.fromCharCode.apply(null, bytes as unknown as number[]);
  }
  const terms = getTerms();
  // The library predates Latin-9.
  if (terms.some((term) => term.endsWith('IR 203'))) {
    return new TextDecoder('iso-8859-15')
      .decode(bytes)
      .replaceAll('\x1b-b', '');
  }
  const knownTerms = terms
    .map((term) => term.toUpperCase().replace(/^ISO.?IR\D?/, 'ISO_IR '))
    .filter((term) => term === '' || term in characterSets);
  try {
    return convertBytes(knownTerms.join('\\'), bytes, { vr });
  } catch {
    // An escape sequence that the file doesn't declare must not cost its images.
    return convertBytes('', bytes, { vr });
  }
}
