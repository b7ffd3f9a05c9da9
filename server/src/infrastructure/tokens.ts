import { hash, randomBytes, randomInt } from 'node:crypto';

/** Returns 256 random bits in base64url. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateDigits(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}
