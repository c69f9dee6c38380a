import type { Kysely } from 'kysely';

/** Each feature adds its own tables to this interface, beside its migrations. */
export interface Tables {
  installation: { key: string; value: string };
}

export type Db = Kysely<Tables>;
