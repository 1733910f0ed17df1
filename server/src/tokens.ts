import { hash, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens carry 256 random bits, so an unsalted hash is sufficient. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
