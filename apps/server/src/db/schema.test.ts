import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openContext } from '../context.ts';
import { dealerDataset } from '../features/dealers/tables.ts';
import { manualLibrary } from '../features/manuals/tables.ts';
import { campaignList, statusList } from '../features/recalls/tables.ts';
import { scheduleList } from '../features/schedules/tables.ts';
import { ImportFile, replaceDataset } from '../imports/index.ts';
import { readSettings } from '../settings.ts';
import { scratchInstallation } from '../testing/index.ts';
import { watchPlans } from '../testing/query-plans.ts';
import { serverForTest } from '../testing/server-for-test.ts';
import { connect, engineOf } from './connect.ts';
import { migrate } from './migrate.ts';
import { schema } from './schema.ts';

const TIME = '2027-01-04T12:00:00.000Z';
const stamped = (id) => ({ id, createdAt: TIME, updatedAt: TIME });
const ROWS = {
  users: { ...stamped('owner'), name: 'Owner', email: 'owner@example.com' },
  sessions: { ...stamped('session'), userId: 'owner', token: 'token', expiresAt: TIME },
  resetLinks: { ...stamped('link'), identifier: 'link', value: 'owner', expiresAt: TIME },
  signInCodes: { codeHash: 'code', sessionId: 'session', challenge: 'challenge', expiresAt: TIME },
  rateCounts: { key: 'key', count: 3, expiresAt: TIME },
  ownerRows: { accountId: 'owner', id: 'row', entity: 'driver', version: 1, fields: '{"name":"A"}', stamps: '{}' },
};

test('a database of release 0.1.0 keeps its rows, and gains an index for whatever expires', async () => {
  const { environment, remove } = await scratchInstallation();
  onTestFinished(remove);
  const settings = readSettings(environment);
  const released = await connect(settings);
  await migrate(
    released,
    engineOf(settings),
    Object.fromEntries(Object.entries(schema).filter(([name]) => name < '0009')),
  );
  for (const [table, row] of Object.entries(ROWS)) await released.insertInto(table).values(row).execute();
  async function scansForExpired(db) {
    const watch = watchPlans(db, engineOf(settings));
    for (const table of ['resetLinks', 'signInCodes', 'rateCounts']) {
      await watch.db.deleteFrom(table).where('expiresAt', '<', TIME).execute();
    }
    return watch.findScans();
  }
  expect(await scansForExpired(released).finally(() => released.destroy())).toHaveLength(3);

  const { db } = await openContext(settings);
  onTestFinished(() => db.destroy());
  expect(await scansForExpired(db)).toEqual([]);
  for (const [table, row] of Object.entries(ROWS)) {
    expect((await sql`select * from ${sql.table(table)}`.execute(db)).rows).toMatchObject([row]);
  }
});

test.each([campaignList, statusList, scheduleList, dealerDataset, manualLibrary])(
  'an import of $kind finds the rows of earlier ones through an index',
  async (dataset) => {
    const { context, plans } = await serverForTest();
    const load = async () => ({ rowCount: 1, asOf: null, facts: null });
    const importing = () => replaceDataset({ ...context, db: plans.db }, dataset, new ImportFile('file'), load);
    expect((await plans.statementsDuring(importing)).map(({ sql }) => sql).join()).toContain('delete from');
    expect(await plans.findScans()).toEqual([]);
  },
);
