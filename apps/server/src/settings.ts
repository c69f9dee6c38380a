import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { makerProfileSchema, sampleProfile, type MakerProfile } from '@companion/domain';
import { z } from 'zod';
import { WEB_BUILD_DIR } from './folders.ts';
import { OperatorError } from './operator-error.ts';

const pathSchema = (fallback: string): z.ZodType<string> =>
  z
    .string()
    .default(fallback)
    .transform((path) => resolve(path));

const originSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address', abort: true })
  .refine((address) => new URL(address).pathname === '/', 'must have no path, such as https://owners.example.com')
  .transform((address) => new URL(address).origin);

const proxiesSchema = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .pipe(
    z.array(
      z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
        error: 'must list addresses, ranges such as 10.0.0.0/8, or "loopback"',
      }),
    ),
  );

const settingsSchema = z
  .object({
    PORT: z.coerce.number('must be a whole number from 0 to 65535').int().min(0).max(65_535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: pathSchema('data'),
    WEB_DIR: pathSchema(WEB_BUILD_DIR),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
    MAKER_PROFILE: z.string().optional(),
    PUBLIC_URL: originSchema.optional(),
    TRUST_PROXY: proxiesSchema.optional(),
    RATE_LIMIT_SCALE: z.coerce.number('must be a number above 0').positive().default(1),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
    MAIL_FROM: z.string().includes('@', 'must hold an email address').optional(),
    EXPO_PUBLIC_SENTRY_DSN: z.url({ protocol: /^https?$/, error: 'must be an https:// address' }).optional(),
  })
  .superRefine((settings, check) => {
    for (const name of ['MAIL_FROM', 'PUBLIC_URL'] as const) {
      if (!settings.SMTP_URL || settings[name]) continue;
      check.addIssue({ code: 'custom', path: [name], message: 'must be set along with SMTP_URL' });
    }
  });
export type Settings = z.infer<typeof settingsSchema>;

function listIssues(error: z.ZodError): string {
  return error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n');
}

/** An empty variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = settingsSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!parsed.success) throw new OperatorError(listIssues(parsed.error));
  return parsed.data;
}

/** Only serving needs mail. The other commands run without it. */
export function requireMailInRealMode({ MAKER_PROFILE, SMTP_URL }: Settings): void {
  if (!MAKER_PROFILE || SMTP_URL) return;
  throw new OperatorError(
    'SMTP_URL: must be set in real mode, along with MAIL_FROM and PUBLIC_URL, because owners confirm their email ' +
      'with a mailed code. See "Settings" in docs/operators.md. Nothing changed.',
  );
}

export function readMakerProfile({ MAKER_PROFILE }: Settings): MakerProfile {
  if (!MAKER_PROFILE) return sampleProfile;
  try {
    return {
      ...makerProfileSchema.parse(JSON.parse(new TextDecoder().decode(readFileSync(MAKER_PROFILE)))),
      sample: false,
    };
  } catch (error) {
    const cause = error instanceof z.ZodError ? listIssues(error) : (error as Error).message;
    throw new OperatorError(`MAKER_PROFILE: ${MAKER_PROFILE} is not a usable profile.\n${cause}`);
  }
}
