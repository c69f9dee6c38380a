import type { Endpoint, MakerProfile } from '@companion/domain';
import type { Command } from 'commander';
import type { FastifyInstance } from 'fastify';
import type { SchemaChanges } from './db/migrate.ts';
import type { Db } from './db/tables.ts';
import type { Settings } from './settings.ts';

export interface ServerContext {
  db: Db;
  settings: Settings;
  profile: MakerProfile;
  now: () => Date;
}

export interface CommandTools {
  program: Command;
  /** The `import` command, to which a feature adds its own kind of file. */
  imports: Command;
  /** Opens the database for one command's work, and closes it afterwards. */
  withContext: (work: (context: ServerContext) => Promise<void>) => Promise<void>;
}

/** What one subject adds to the server. */
export interface ServerFeature {
  migrations?: SchemaChanges;
  /** Also the place for start-up work, and for `onClose` hooks that end it. */
  routes?: (app: FastifyInstance, context: ServerContext) => void | Promise<void>;
  /** For the API reference: calls that the app never makes, which take a dealer's key in place of a token. */
  deskCalls?: Record<string, Endpoint>;
  commands?: (tools: CommandTools) => void;
}
