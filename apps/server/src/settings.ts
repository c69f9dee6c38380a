import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { makerProfileSchema, sampleProfile, type MakerProfile } from '@companion/domain';
import { z } from 'zod';
import { OperatorError } from './operator-error.ts';

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((path) => resolve(path)),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
  MAKER_PROFILE: z.string().optional(),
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

export function readMakerProfile({ MAKER_PROFILE }: Settings): MakerProfile {
  if (!MAKER_PROFILE) return sampleProfile;
  try {
    return { ...makerProfileSchema.parse(JSON.parse(readFileSync(MAKER_PROFILE, 'utf8'))), sample: false };
  } catch (error) {
    const cause = error instanceof z.ZodError ? listIssues(error) : (error as Error).message;
    throw new OperatorError(`MAKER_PROFILE: ${MAKER_PROFILE} is not a usable profile.\n${cause}`);
  }
}
