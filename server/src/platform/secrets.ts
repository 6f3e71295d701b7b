import { hash, randomBytes } from 'node:crypto';

/** The prefix lets a person or a secret scanner tell what a leaked value is. */
export function newSecret(prefix: string): string {
  return `${prefix}_${randomBytes(32).toString('base64url')}`;
}

export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
