import { createHmac, hash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 24;

/** Hashes a guessable value, which an unkeyed hash would give away to enumeration. */
export function hashWithKey(value: string, key: string): string {
  return createHmac('sha256', key).update(value).digest('base64url');
}

export function createToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
