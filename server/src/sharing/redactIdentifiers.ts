import { formatPatientName } from '@sagitta/core/patients/names.ts';
import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';
import { foldText } from '@sagitta/core/text/foldText.ts';

const WORD_PATTERN = /[\p{L}\p{M}]+|\p{N}+/gu;
/** Single letters and short numbers are sides and slice thicknesses more often than identifiers. */
const SHORT_WORD_PATTERN = /^([a-z]|\d{1,3})$/;
/** These scripts put no space around a name. */
const UNSPACED_SCRIPT_PATTERN =
  /[\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;

/** Replaces the patient's MRN and each word of their name in `text`, ignoring case and accents. */
export function redactIdentifiers(
  text: string,
  patient: PatientSummary,
): string {
  const { mrn } = patient;
  const identifiers = [
    formatPatientName(patient),
    ...(mrn.match(/\d+/g) ?? []),
  ];
  const terms = (
    foldText(identifiers.join(' ')).match(WORD_PATTERN) ?? []
  ).filter((term) => !SHORT_WORD_PATTERN.test(term));
  const textWithoutMrn = SHORT_WORD_PATTERN.test(foldText(mrn))
    ? text
    : text.replaceAll(mrn, '…');
  return textWithoutMrn.replaceAll(WORD_PATTERN, (word) => {
    const foldedWord = foldText(word);
    const isIdentifier = terms.some((term) =>
      UNSPACED_SCRIPT_PATTERN.test(term)
        ? foldedWord.includes(term)
        : foldedWord === term,
    );
    return isIdentifier ? '…' : word;
  });
}
