import { secret } from './secret';

/** The session token. */
export const tokenVault = secret('session-token');
