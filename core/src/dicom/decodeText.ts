// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- The app's project needs the declaration too, and an ambient module can't be imported.
/// <reference path="./dicomCharacterSet.d.ts" />
import { characterSets, convertBytes } from 'dicom-character-set';

const ESCAPE = 0x1b;

export type TextVr = 'LO' | 'PN' | 'LT';

/** Corrects the nonconforming declarations that can only have one meaning. */
function normalizeTerms(declaredTerms: string[], bytes: Uint8Array): string[] {
  const terms = declaredTerms
    .map((term) =>
      term
        .toUpperCase()
        .replace(/^ISO.?IR\D?/, 'ISO_IR ')
        .replace(/^ISO_IR (58|87|149|159)$/, 'ISO 2022 IR $1'),
    )
    .filter((term) => term === '' || term in characterSets)
    // Without an escape sequence, a byte above 0x7f can't be in the default repertoire.
    .filter((term) => bytes.includes(ESCAPE) || !/^$|IR 6$/.test(term));
  // A value never starts in a multi-byte G0 set (PS3.5 6.1.2.5.3).
  return /IR (87|159)$/.test(terms[0] ?? '') ? ['', ...terms] : terms;
}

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
  try {
    return convertBytes(normalizeTerms(terms, bytes).join('\\'), bytes, { vr });
  } catch {
    // An escape sequence that the file doesn't declare must not cost its images.
    return convertBytes('', bytes, { vr });
  }
}
