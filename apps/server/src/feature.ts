import type { MakerProfile } from '@companion/domain';
import type { FastifyInstance } from 'fastify';
import type { Db } from './db/tables.ts';
import type { Settings } from './settings.ts';

export interface ServerContext {
  db: Db;
  settings: Settings;
  profile: MakerProfile;
  now: () => Date;
}

/** What one subject adds to the running server. Its tables are listed in `db/schema.ts`, its commands in `cli/main.ts`. */
export interface ServerFeature {
  /** Also the place for start-up work, and for `onClose` hooks that end it. */
  routes: (app: FastifyInstance, context: ServerContext) => void | Promise<void>;
}
