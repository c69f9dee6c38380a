import { setTimeout } from 'node:timers/promises';
import { createApi, isFailure } from '@companion/client';
import { testVehicle } from '@companion/client/testing';
import { describe, expect, it, onTestFinished } from 'vitest';
import { spawnServer } from './testing/server-process.ts';
import { newChange, OIL_CHANGE, startSyncServer } from './testing/sync-server.ts';

async function installation() {
  const server = await startSyncServer();
  onTestFinished(() => server.close());
  const accountId = await server.newAccount();
  const { token } = await server.addSession(accountId);
  const apiOf = ({ transport }) => createApi(transport, { token: () => token });
  return { server, accountId, apiOf };
}

const newRecords = (parentId, count) =>
  Array.from({ length: count }, () => newChange('create', 'record', { parentId, fields: OIL_CHANGE }));

it('loses no acknowledged edit, and no part of a batch, in 50 kills during writes', { timeout: 600_000 }, async () => {
  // This process keeps no connection, so each start must recover the database by itself.
  const { server, accountId, apiOf } = await installation();
  const vehicle = await server.transportFor(accountId)('addVehicle', { body: testVehicle() }, null);
  await server.stop();
  const acknowledged = [];
  const cutOff = [];
  for (let kill = 0; kill < 50; kill++) {
    const process = await spawnServer(server.environment);
    const writing = Promise.withResolvers();
    const writers = [1, 2, 3].map(async () => {
      for (;;) {
        const changes = newRecords(vehicle.id, 3);
        const reply = await apiOf(process)
          .sync({ body: { changes } })
          .catch((error) => (isFailure(error, 'offline') ? null : Promise.reject(error)));
        if (!reply) return cutOff.push(changes);
        acknowledged.push(...changes.filter((_, at) => !reply.outcomes[at].refusal));
        writing.resolve();
      }
    });
    await Promise.race([writing.promise, ...writers]);
    await setTimeout(kill);
    await process.kill();
    await Promise.all(writers);
  }

  const api = apiOf(await spawnServer(server.environment));
  const stored = new Set();
  for (let page = { cursor: 0, latest: 1 }; page.cursor < page.latest;) {
    page = await api.sync({ body: { cursor: page.cursor } });
    for (const { id } of page.rows) stored.add(id);
  }
  expect(acknowledged.length).toBeGreaterThanOrEqual(150);
  expect(acknowledged.filter(({ rowId }) => !stored.has(rowId))).toEqual([]);
  expect(cutOff.filter((batch) => new Set(batch.map(({ rowId }) => stored.has(rowId))).size > 1)).toEqual([]);
});

describe.runIf(process.env.TEST_DATABASE_URL)('two server processes on one PostgreSQL', () => {
  async function twoServers() {
    const { server, accountId, apiOf } = await installation();
    const apis = (await Promise.all([1, 2].map(() => spawnServer(server.environment)))).map(apiOf);
    return { server, accountId, either: (turn) => apis[turn % 2] };
  }

  it('never let a cursor skip a change', async () => {
    const { server, accountId, either } = await twoServers();
    const vehicle = await either(0).addVehicle({ body: testVehicle() });
    let isWriting = true;
    const readers = [0, 1, 2, 3].map(async (reader) => {
      const seen = new Map();
      for (let turn = reader, cursor = 0, isLast = false; !isLast; turn++) {
        const hadEnded = !isWriting;
        const reply = await either(turn).sync({ body: { cursor } });
        for (const { id, fields } of reply.rows) seen.set(id, fields);
        cursor = reply.cursor;
        isLast = hadEnded && cursor === reply.latest;
      }
      return seen;
    });
    await Promise.all(
      Array.from({ length: 10 }, async (_, writer) => {
        for (let turn = writer; turn < writer + 15; turn++) {
          const changes = newRecords(vehicle.id, 1 + (turn % 4));
          await either(turn).sync({ body: { changes } });
          const edit = newChange(turn % 3 ? 'update' : 'delete', 'record', {
            ...changes[0],
            fields: { notes: 'Later' },
          });
          await either(turn + 1).sync({ body: { changes: [edit] } });
        }
      }),
    ).finally(() => (isWriting = false));

    const stored = new Map((await server.rowsOf(accountId)).map(({ id, fields }) => [id, fields]));
    expect(stored.size).toBeGreaterThan(300);
    for (const seen of await Promise.all(readers)) expect(seen).toEqual(stored);
  });

  it('make one vehicle of 20 simultaneous adds of one VIN', async () => {
    const { server, accountId, either } = await twoServers();
    const adds = Array.from({ length: 20 }, (_, turn) => either(turn).addVehicle({ body: testVehicle() }));
    expect(new Set((await Promise.all(adds)).map(({ id }) => id)).size).toBe(1);
    expect((await server.rowsOf(accountId)).map(({ entity }) => entity).sort()).toEqual(['reading', 'vehicle']);
  });

  it('delete an account while it is written to, with no error and nothing left', async () => {
    const { server, accountId, either } = await twoServers();
    const vehicle = await either(0).addVehicle({ body: testVehicle() });
    const write = (turn) => either(turn).sync({ body: { changes: newRecords(vehicle.id, 50) } });
    const writes = Promise.allSettled(Array.from({ length: 12 }, (_, turn) => write(turn)));
    await write(0);
    await Promise.all([either(1).deleteAccount(), write(0).catch(() => undefined)]);
    const failures = (await writes).filter(({ reason }) => reason && !isFailure(reason, 'signedOut', 'accountGone'));
    expect([failures, await server.rowsOf(accountId)]).toEqual([[], []]);
  });
});
