import { jwtDecode } from 'jwt-decode';

export interface SessionState {
  /** The account whose data is open. It outlives the token, so a stranded driver still has their vehicles. */
  accountId: string | null;
  /** An expired token is kept until the server has seen it, since only then can it say that the account is gone. */
  token: string | null;
  signedIn: boolean;
}

export type SessionEvent =
  | { type: 'restored'; accountId: string | null; token: string | null; now: Date }
  | { type: 'signedIn'; token: string }
  | { type: 'renewed'; from: string; token: string }
  | { type: 'timePassed'; now: Date }
  | { type: 'tokenRejected'; token: string }
  | { type: 'accountRemoved'; accountId: string };

export const NO_SESSION: SessionState = { accountId: null, token: null, signedIn: false };

export interface TokenClaims {
  accountId: string;
  issuedAt: Date;
  expiresAt: Date;
}

/** Null for text that is no token. */
export function readToken(token: string | null): TokenClaims | null {
  try {
    const { sub, iat = 0, exp = 0 } = jwtDecode(token ?? '');
    return sub ? { accountId: sub, issuedAt: new Date(iat * 1000), expiresAt: new Date(exp * 1000) } : null;
  } catch {
    return null;
  }
}

function isLive(token: string | null, now: Date): boolean {
  const claims = readToken(token);
  return claims !== null && now < claims.expiresAt;
}

/** A late answer about an earlier token or account changes nothing, and no event stands for a network error. */
export function nextSession(state: SessionState, event: SessionEvent): SessionState {
  switch (event.type) {
    case 'restored': {
      // iOS keeps the keychain after an uninstall, so a token counts only beside its account's data.
      const token = readToken(event.token)?.accountId === event.accountId ? event.token : null;
      return { accountId: event.accountId, token, signedIn: isLive(token, event.now) };
    }
    case 'signedIn': {
      const claims = readToken(event.token);
      return claims ? { accountId: claims.accountId, token: event.token, signedIn: true } : state;
    }
    case 'renewed':
      return event.from === state.token ? { ...state, token: event.token, signedIn: true } : state;
    case 'timePassed':
      return state.signedIn && !isLive(state.token, event.now) ? { ...state, signedIn: false } : state;
    case 'tokenRejected':
      return event.token === state.token ? { ...state, token: null, signedIn: false } : state;
    case 'accountRemoved':
      return event.accountId === state.accountId ? NO_SESSION : state;
  }
}
