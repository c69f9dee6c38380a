import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { problemFailure, type Transport } from '@companion/client';
import { bytesSchema, endpoints, inBatches, type Endpoint, type RowChange, type SyncedRow } from '@companion/domain';
import type { FastifyInstance } from 'fastify';
import { startTestServer, type TestServer } from '../../../testing/index.ts';
import { realProfile } from '../../../testing/server-for-test.ts';
import { restoreBackup, takeBackup } from '../../backup/backups.ts';

export const OIL_CHANGE = {
  date: '2026-03-01',
  odometer: 30_100,
  odometerUnit: 'mi' as const,
  serviceTypes: ['oil_change'],
};
export const PHOTO = { width: 4, height: 3, takenAt: '2026-03-01T10:00:00Z' };

const SYNC_TABLES: string[] = [
  'installation',
  'syncCounters',
  'syncMarks',
  'ownerRows',
  'ownerFiles',
  'changeReceipts',
];

export function newChange(
  action: RowChange['action'],
  entity: string,
  { rowId = randomUUID(), parentId = null, fields = {} }: Partial<RowChange>,
): RowChange {
  return { id: randomUUID(), action, entity, rowId, parentId, fields };
}

export interface SyncServer extends TestServer {
  newAccount(): Promise<string>;
  /** Reaches the real routes without a socket, as an owner who signs in again after each restore. */
  transportFor(accountId: string, instance?: FastifyInstance): Transport;
  /** Deleted rows too. */
  rowsOf(accountId: string): Promise<Omit<SyncedRow, 'version'>[]>;
  backUp(): Promise<string>;
  restore(file: string): Promise<void>;
  /** Gives the way back to this moment, as another tool would take it: the server is told nothing. */
  savePoint(): Promise<() => Promise<void>>;
}

/** In real mode, so that a backup holds no sample data and takes no time. */
export async function startSyncServer(now?: () => Date): Promise<SyncServer> {
  const server = await startTestServer({ now, profile: realProfile, environment: { RATE_LIMIT_SCALE: '1000' } });
  const { context } = server;
  const sessions = new Map<string, ReturnType<TestServer['addSession']>>();
  return {
    ...server,
    async newAccount() {
      const [id, createdAt] = [randomUUID(), context.now().toISOString()];
      const user = { id, name: 'Owner', email: `${id}@example.com`, createdAt, updatedAt: createdAt };
      await context.db.insertInto('users').values(user).execute();
      return id;
    },
    transportFor:
      (accountId, instance = server.app) =>
      async (name, { params, body }) => {
        const endpoint: Endpoint = endpoints[name];
        const session = sessions.get(accountId) ?? server.addSession(accountId);
        sessions.set(accountId, session);
        const path = endpoint.path.replace(':id', params?.id ?? '');
        const sent = body instanceof Uint8Array ? Buffer.from(body) : (body as object);
        const type = body instanceof Uint8Array && { 'content-type': 'application/octet-stream' };
        const headers = { authorization: `Bearer ${(await session).token}`, ...type };
        const reply = await instance.inject({ method: endpoint.method, url: `/api${path}`, body: sent, headers });
        if (reply.statusCode >= 400) throw problemFailure(reply.json());
        if (endpoint.reply === bytesSchema) return new Uint8Array(reply.rawPayload);
        return reply.statusCode === 204 ? undefined : reply.json();
      },
    async rowsOf(accountId) {
      const own = context.db.selectFrom('ownerRows').where('accountId', '=', accountId);
      const stored = await own.select(['id', 'entity', 'parentId', 'fields']).execute();
      return stored.map((row) => ({ ...row, fields: JSON.parse(row.fields ?? 'null') }));
    },
    async backUp() {
      const file = join(context.settings.DATA_DIR, 'backups', randomUUID());
      await takeBackup(context, file);
      return file;
    },
    async restore(file) {
      await restoreBackup(context, file);
      sessions.clear();
    },
    async savePoint() {
      const tables = context.db.withTables<Record<string, Record<string, unknown>>>();
      const saved = await Promise.all(SYNC_TABLES.map((name) => tables.selectFrom(name).selectAll().execute()));
      return async () => {
        for (const [at, name] of SYNC_TABLES.entries()) {
          await tables.deleteFrom(name).execute();
          for (const batch of inBatches(saved[at]!)) await tables.insertInto(name).values(batch).execute();
        }
      };
    },
  };
}
