import { hash, verify } from '@node-rs/argon2';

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
