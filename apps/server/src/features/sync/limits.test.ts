import { createApi } from '@companion/client';
import { CANNED_VINS, testVehicle } from '@companion/client/testing';
import { ACCOUNT_LIMITS, SYNC_PAGE_BYTES } from '@companion/domain';
import { CompiledQuery, sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { RECEIPTS_KEPT } from './apply-changes.ts';
import { newChange, OIL_CHANGE, PHOTO, startSyncServer } from './testing/sync-server.ts';

let server, accountId, api, vehicleId;

async function openAccount() {
  accountId = await server.newAccount();
  api = createApi(server.transportFor(accountId), { token: () => null });
  vehicleId = (await api.addVehicle({ body: testVehicle() })).id;
}

beforeAll(async () => void (server = await startSyncServer()));
afterAll(() => server.close());
beforeEach(openAccount);

const record = (fields) => newChange('create', 'record', { parentId: vehicleId, fields: { ...OIL_CHANGE, ...fields } });
const photoOf = ({ rowId }) =>
  newChange('create', 'receiptPhoto', {
    parentId: rowId,
    fields: { ...PHOTO, sha256: 'a'.repeat(64), sizeBytes: 900 },
  });
const send = async (...changes) =>
  (await api.sync({ body: { changes } })).outcomes.map(({ refusal }) => refusal?.reason);
const own = (query) => query.where('accountId', '=', accountId);
const usage = () => own(server.context.db.selectFrom('syncCounters').selectAll()).executeTakeFirst();

it.each(['rowCount', 'textSize', 'photoBytes'])('refuses growth past %s, and still deletes', async (measure) => {
  const kept = record();
  await send(kept);
  await own(server.context.db.updateTable('syncCounters').set({ [measure]: ACCOUNT_LIMITS[measure] })).execute();
  const deletes = [newChange('delete', 'record', kept), newChange('delete', 'record', {})];
  expect(await send(photoOf(kept), ...deletes)).toEqual(['limit', undefined, undefined]);
  expect((await usage())[measure]).toBeLessThanOrEqual(ACCOUNT_LIMITS[measure]);
});

it('refuses a vehicle in a full account', async () => {
  await own(server.context.db.updateTable('syncCounters').set({ rowCount: ACCOUNT_LIMITS.rowCount })).execute();
  const adding = api.addVehicle({ body: testVehicle({ vin: CANNED_VINS.ram2011 }) });
  await expect(adding).rejects.toMatchObject({ status: 409, message: expect.stringContaining('500,000 entries') });
});

it('gives back all the room that deleted rows took', async () => {
  const made = record();
  await send(made, photoOf(made), newChange('update', 'record', { ...made, fields: { notes: 'Longer now' } }));
  expect(await usage()).toMatchObject({ rowCount: 4, photoBytes: 900 });
  await send(newChange('delete', 'vehicle', { rowId: vehicleId }));
  expect(await usage()).toMatchObject({ rowCount: 4, textSize: 0, photoBytes: 0 });
});

it("counts a batch's own creates and deletes against the limit per parent", async () => {
  const [a, b, c] = [1, 2, 3].map(() => newChange('create', 'insurancePolicy', { parentId: vehicleId }));
  expect(await send(a, b, newChange('delete', 'insurancePolicy', a), c)).toEqual([
    undefined,
    'limit',
    undefined,
    undefined,
  ]);
});

it('drops the oldest receipts', async () => {
  const [oldest, kept, newest] = [record(), record(), record()];
  await send(oldest, kept);
  const receipts = own(server.context.db.updateTable('changeReceipts').set({ place: RECEIPTS_KEPT }));
  await receipts.where('changeId', '=', kept.id).execute();
  await send(newest);
  const left = await own(server.context.db.selectFrom('changeReceipts').select('changeId').orderBy('place')).execute();
  expect(left.map(({ changeId }) => changeId)).toEqual([kept.id, newest.id]);
});

it('cuts pages by size, and still delivers every row', async () => {
  await send(...Array.from({ length: 400 }, () => record({ notes: 'n'.repeat(1_000) })));
  const first = await api.sync({ body: {} });
  const second = await api.sync({ body: { cursor: first.cursor } });
  expect(JSON.stringify(first.rows.map(({ fields }) => fields)).length).toBeLessThan(SYNC_PAGE_BYTES + 2_000);
  expect([second.cursor, new Set([...first.rows, ...second.rows].map(({ id }) => id)).size]).toEqual([
    second.latest,
    402,
  ]);
});

async function queriesOf(work) {
  const queries = await server.plans.statementsDuring(work);
  return queries.filter((query) => /^(select|delete).* from "(owner|changeR)/.test(query.sql));
}

/** The steps of a query's plan that read a whole table or a whole account. */
async function wideSteps({ sql: text, parameters }) {
  const { db, settings } = server.context;
  const explain = settings.DATABASE_URL ? 'explain (analyze, format json)' : 'explain query plan';
  const { rows } = await db.executeQuery(CompiledQuery.raw(`${explain} ${text}`, parameters));
  if (!settings.DATABASE_URL) {
    const wide = / limit /.test(text) ? /^SCAN|TEMP B-TREE/ : /^SCAN|TEMP B-TREE|\(accountId=\?\)$/;
    return rows.filter(({ detail }) => wide.test(detail));
  }
  const stepsOf = (step) => [step, ...(step.Plans ?? []).flatMap(stepsOf)];
  const read = (step) => step['Actual Rows'] + (step['Rows Removed by Filter'] ?? 0);
  return stepsOf(rows[0]['QUERY PLAN'][0].Plan).filter((step) => read(step) > 50);
}

it('reads only the rows that a call names, however large the account', async () => {
  for (let batch = 0; batch < 12; batch++) {
    if (batch < 3) await openAccount();
    await send(...Array.from({ length: 500 }, () => record()));
  }
  if (server.context.settings.DATABASE_URL) await sql`analyze`.execute(server.context.db);
  const { epoch, latest } = await api.sync({ body: {} });
  const made = record();
  const photo = photoOf(made);
  const changes = [made, photo, newChange('update', 'vehicle', { rowId: vehicleId, fields: { color: 'Red' } })];
  const queries = await queriesOf(async () => {
    await api.sync({ body: { epoch, cursor: latest, changes } });
    await api.offerRows({ body: { epoch, rows: [{ ...photo, id: photo.rowId }] } });
    await api.sync({ body: { epoch, cursor: latest, changes: [newChange('delete', 'record', made)] } });
  });
  expect(queries.length).toBeGreaterThan(10);
  for (const query of queries) expect([query.sql, await wideSteps(query)]).toEqual([query.sql, []]);
});

it('saves a batch of any length with the same few queries', async () => {
  const count = async (length) => (await queriesOf(() => send(...Array.from({ length }, () => record())))).length;
  expect(await count(300)).toBe(await count(3));
});
