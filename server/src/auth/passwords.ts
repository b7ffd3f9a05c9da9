import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { createFieldError } from '../infrastructure/http/ApiError.ts';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

// zxcvbn finds repeats, sequences and reversals by pattern, so its list omits many.
const SEQUENCES = 'abcdefghijklmnopqrstuvwxyz 01234567890';
const SHORT_REPEAT_PATTERN = /^(.{1,4})\1+$/su;

// The library's defaults are OWASP's minimum: Argon2id, 19 MiB, 2 iterations.
// NFKC makes one password match whichever keyboard composed it.

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(
  passwordHash: string,
  password: string,
): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}

export function rejectCommonPassword(
  password: string,
  fieldPath: string,
): void {
  const folded = password.normalize('NFKC').toLowerCase();
  const isListed = [folded, [...folded].reverse().join('')].some(
    (text) => COMMON_PASSWORDS.has(text.trim()) || SEQUENCES.includes(text),
  );
  if (isListed || SHORT_REPEAT_PATTERN.test(folded)) {
    throw createFieldError(fieldPath, 'common_password');
  }
}
