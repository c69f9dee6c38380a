import { expect, test } from 'vitest';
import { engineOf } from '../db/connect.ts';
import { watchPlans } from './query-plans.ts';
import { serverForTest } from './server-for-test.ts';
import { startTestServer } from './test-server.ts';

test('a statement that no index serves is found, and one that an index serves is not', async () => {
  const { db, settings } = (await serverForTest()).context;
  const watch = watchPlans(db, engineOf(settings));
  await watch.db.selectFrom('users').select('id').where('email', '=', 'a@example.com').execute();
  expect(await watch.findScans()).toEqual([]);
  await watch.db.updateTable('users').set({ name: 'B' }).where('name', '=', 'A').execute();
  expect(await watch.findScans()).toEqual([expect.stringMatching(/^SCAN users in: update "users"/)]);
});

test('a test server fails as it closes if a call has read a large table whole', async () => {
  const server = await startTestServer();
  await (await server.signInAsGuest()).call('GET', '/bookings');
  await server.context.db.schema.alterTable('diary').renameTo('indexed').execute();
  await server.context.db.schema.createTable('diary').as(server.context.db.selectFrom('indexed').selectAll()).execute();
  await expect(server.close()).rejects.toThrow(/SCAN diary/);
});
