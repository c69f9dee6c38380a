import { PHONE_SIGN_IN_REDIRECT } from '@companion/domain';
import { secret } from './secret';
import { beginAttempt, grantFor, type SignInGrant, type SignInReturn } from './sign-in-attempt';

const ATTEMPT_KEY = 'sign-in-attempt';

let opening: Promise<SignInGrant | null> | undefined;
let claimedCode: string | undefined;

async function claim(returned: SignInReturn): Promise<SignInGrant | null> {
  const grant = grantFor(await secret(ATTEMPT_KEY).read(), returned);
  if (!grant || grant.code === claimedCode) return null;
  claimedCode = grant.code;
  await secret(ATTEMPT_KEY).clear();
  return grant;
}

async function showPage(): Promise<SignInGrant | null> {
  const { request, pageUrl, memo } = await beginAttempt(PHONE_SIGN_IN_REDIRECT);
  await secret(ATTEMPT_KEY).write(memo);
  const result = await request.promptAsync({ authorizationEndpoint: pageUrl }, { preferEphemeralSession: true });
  if (result.type === 'error') throw new Error("Sign-in didn't finish. Try again.", { cause: result.error });
  // The attempt outlives a cancel, because Android can report one just before the link arrives.
  return result.type === 'success' ? claim(result.params) : null;
}

/** Null when the owner closed the page, or when the page is already open. */
export async function openSignInPage(): Promise<SignInGrant | null> {
  if (opening) return null;
  opening = showPage();
  try {
    return await opening;
  } finally {
    opening = undefined;
  }
}

/**
 * Android also delivers the return as a link. It gives a grant only when `openSignInPage` did not, as after the system
 * killed the app behind the browser, so no code is exchanged twice.
 */
export async function takeSignInReturn(returned: SignInReturn): Promise<SignInGrant | null> {
  await opening?.catch(() => null);
  return claim(returned);
}
