import { hash, randomBytes } from 'node:crypto';

/** Returns 256 random bits in base64url. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}
