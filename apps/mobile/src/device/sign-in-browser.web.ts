import { WEB_SIGN_IN_REDIRECT_PATH } from '@companion/domain';
import { beginAttempt, grantFor, type SignInGrant, type SignInReturn } from './sign-in-attempt';

const ATTEMPT_KEY = 'sign-in-attempt';

/** Leaves this page. It resolves, with null, only if the Back button brings this very page to life again. */
export async function openSignInPage(): Promise<SignInGrant | null> {
  const { pageUrl, memo } = await beginAttempt(window.location.origin + WEB_SIGN_IN_REDIRECT_PATH);
  sessionStorage.setItem(ATTEMPT_KEY, memo);
  window.location.assign(pageUrl);
  return new Promise((resolve) => window.addEventListener('pageshow', () => resolve(null), { once: true }));
}

export async function takeSignInReturn(returned: SignInReturn): Promise<SignInGrant | null> {
  const grant = grantFor(sessionStorage.getItem(ATTEMPT_KEY), returned);
  if (grant) sessionStorage.removeItem(ATTEMPT_KEY);
  return grant;
}
