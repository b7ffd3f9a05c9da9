const MIN_SUFFIX_LENGTH = 4;
const MIN_INFIX_LENGTH = 6;

/** Returns a LIKE pattern for E.164 numbers, or null if `query` is no part of a phone number. */
export function buildPhonePattern(query: string): string | null {
  const text = query.normalize('NFKC').replace('(0)', '');
  if (/[^\d\s+().\p{Pd}\p{Cf}]/u.test(text)) return null;
  const digits = text.replace(/\D/g, '');
  // E.164 has neither the trunk prefix 0 nor the international prefix 00.
  const significantDigits = digits.replace(/^0+/, '');
  if (significantDigits.length >= MIN_INFIX_LENGTH) {
    return `%${significantDigits}%`;
  }
  return digits.length >= MIN_SUFFIX_LENGTH ? `%${digits}` : null;
}
