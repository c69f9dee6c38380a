import { z } from 'zod';
import { instantSchema } from '../basics/calendar-day.ts';
import { noContentSchema, type Endpoint } from '../contract/endpoint.ts';
import { makerProfileSchema } from './maker-profile.ts';

/** The server's sign-in page. It takes `redirect_uri`, `code_challenge` (S256) and `state`. */
export const SIGN_IN_PAGE_PATH = '/auth/sign-in';

/** The only two places to which the sign-in page returns its `code` and `state`. */
export const PHONE_SIGN_IN_REDIRECT = 'vehiclecompanion://signed-in';
export const WEB_SIGN_IN_REDIRECT_PATH = '/signed-in';

export const ownerAccountSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  /** Null for a guest. */
  email: z.string().nullable(),
  /** False asks the owner to confirm the address. Null in sample mode, and where the server did not say. */
  emailConfirmed: z.boolean().nullable().default(null),
  createdAt: instantSchema,
});
export type OwnerAccount = z.infer<typeof ownerAccountSchema>;

export const accountEndpoints = {
  checkHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server is up',
    open: true,
    reply: z.object({ status: z.literal('ok') }),
  },
  getProfile: {
    method: 'GET',
    path: '/profile',
    summary: "The maker's profile",
    open: true,
    reply: makerProfileSchema,
  },
  startSession: {
    method: 'POST',
    path: '/auth/session',
    summary: 'A token for a sign-in code, for a guest in sample mode or, with an empty body, for the live Bearer token',
    open: true,
    body: z
      .union([
        z.strictObject({ code: z.string().max(200), codeVerifier: z.string().min(43).max(128) }),
        z.strictObject({ guest: z.literal(true) }),
        z.strictObject({}),
      ])
      .nullish(),
    /** A JWT whose `sub` is the account's id. */
    reply: z.object({ token: z.string() }),
  },
  endSession: { method: 'DELETE', path: '/auth/session', summary: 'Sign out', reply: noContentSchema },
  getAccount: { method: 'GET', path: '/account', summary: "The account's details", reply: ownerAccountSchema },
  beginEmailConfirmation: {
    method: 'POST',
    path: '/account/email-confirmation',
    summary: "The page on which the owner confirms or corrects the account's email",
    body: z.object({}).nullish(),
    /** A path on this server, or null when there is nothing to confirm. */
    reply: z.object({ pagePath: z.string().startsWith('/').nullable() }),
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    summary: 'Delete the account and all its data',
    reply: noContentSchema,
  },
} satisfies Record<string, Endpoint>;
