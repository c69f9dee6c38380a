import { SIGN_IN_PAGE_PATH } from '@companion/domain';
import { AuthRequest } from 'expo-auth-session';
import { serverAddress } from './server-address';

/** What `POST /api/auth/session` exchanges for a token. */
export interface SignInGrant {
  code: string;
  codeVerifier: string;
}

/** The query with which the sign-in page comes back. */
export interface SignInReturn {
  code?: string;
  state?: string;
}

interface SignInAttempt {
  request: AuthRequest;
  pageUrl: string;
  /** To be kept until the page comes back, since the app may not live that long. */
  memo: string;
}

export async function beginAttempt(redirectUri: string): Promise<SignInAttempt> {
  const request = new AuthRequest({ clientId: 'vehicle-companion', redirectUri });
  const pageUrl = await request.makeAuthUrlAsync({ authorizationEndpoint: serverAddress() + SIGN_IN_PAGE_PATH });
  return { request, pageUrl, memo: JSON.stringify({ state: request.state, codeVerifier: request.codeVerifier }) };
}

/** Null unless the return answers the attempt that this device began. */
export function grantFor(memo: string | null, { code, state }: SignInReturn): SignInGrant | null {
  if (!memo || !code) return null;
  const attempt: { state: string; codeVerifier: string } = JSON.parse(memo);
  return attempt.state === state ? { code, codeVerifier: attempt.codeVerifier } : null;
}
