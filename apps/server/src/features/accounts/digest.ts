import { hash } from 'node:crypto';

/** SHA-256 in base64url, which is also PKCE's S256. */
export function digest(text: string): string {
  return hash('sha256', text, 'base64url');
}
