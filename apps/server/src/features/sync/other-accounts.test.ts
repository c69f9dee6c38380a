import { createHash, randomUUID } from 'node:crypto';
import { CANNED_VINS, testVehicle } from '@companion/client/testing';
import { bytesSchema, endpoints, entities, hasFile } from '@companion/domain';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer } from '../../testing/index.ts';
import { writeAccount } from './index.ts';
import { newChange } from './testing/sync-server.ts';

const PRIVATE = 'Private words';
const BYTES = Buffer.of(7);
const SOON = new Date(Date.now() + 3 * 86_400_000).toISOString();
const LIKELY = [
  CANNED_VINS.ram2011,
  createHash('sha256').update(BYTES).digest('hex'),
  SOON,
  SOON.slice(0, 10),
  1,
  true,
];

/** The first likely value that a schema takes, so that a new route or entity needs no example here. */
function valueFor(schema, text) {
  if (schema === bytesSchema) return BYTES;
  if (schema.shape) {
    return Object.fromEntries(Object.entries(schema.shape).map(([name, field]) => [name, valueFor(field, text)]));
  }
  if (schema.element) return [valueFor(schema.element, text)];
  if (schema.def.items) return schema.def.items.map((item) => valueFor(item, text));
  const candidates = [text, randomUUID(), ...LIKELY, ...(schema.options ?? []), 'oil_change', undefined, null];
  return candidates.find((value) => schema.safeParse(value).success);
}

const takesRowId = (schema) => schema.safeParse(randomUUID()).success && !schema.safeParse('text').success;

/** Every place in the contract where a signed-in caller names a row. */
const idPlaces = Object.entries(endpoints).flatMap(([name, endpoint]) =>
  ['params', 'query', 'body'].flatMap((part) =>
    Object.entries(endpoint.open ? {} : (endpoint[part]?.shape ?? {}))
      .filter(([, schema]) => takesRowId(schema))
      .map(([field]) => ({ name, part, field, endpoint })),
  ),
);

let server, owner;
const rows = {};

const everythingOf = async (someone) => (await someone.call('POST', '/sync', {})).json().rows;

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signInAsGuest();
  const accountId = (await owner.call('GET', '/account')).json().id;
  const vehicle = (await owner.call('POST', '/vehicles', testVehicle({ nickname: PRIVATE }))).json();
  rows.vehicle = { id: vehicle.id, entity: 'vehicle', parentId: null, fields: {} };
  for (const [entity, { schema, parent }] of Object.entries(entities)) {
    if (rows[entity]) continue;
    const fields = schema.parse(valueFor(schema, PRIVATE));
    rows[entity] = { id: randomUUID(), entity, parentId: rows[parent]?.id ?? null, fields };
    await writeAccount(server.context, accountId, (writer) => writer.put(rows[entity]));
    if (hasFile({ fields })) expect((await owner.call('PUT', `/files/${rows[entity].id}`, BYTES)).statusCode).toBe(204);
  }
});
afterAll(() => server.close());

async function askAsStranger({ endpoint, part, field }, id) {
  const [params, query, body] = ['params', 'query', 'body'].map((name) => {
    const made = endpoint[name] && valueFor(endpoint[name], 'text');
    return endpoint[name]?.parse(name === part ? { ...made, [field]: id } : made);
  });
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name) => params[name]);
  const stranger = await server.signInAsGuest();
  const reply = await stranger.call(endpoint.method, `${path}?${new URLSearchParams(query)}`, body);
  return { status: reply.statusCode, text: reply.body.replace(/[\da-f-]{36}|\d{4}-\d\d-\d\dT[\d:.]+Z/g, '…') };
}

it('finds the routes that name a row', () => {
  expect(idPlaces.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['checkRecalls', 'uploadFile', 'addVehicle']),
  );
});

it.each(idPlaces)("$name treats another account's id in its $field as one that does not exist", async (place) => {
  const before = await everythingOf(owner);
  const unknown = await askAsStranger(place, randomUUID());
  if (place.part === 'params') expect(unknown.status).toBe(404);
  expect(unknown.status).toBeLessThan(500);
  for (const { id } of Object.values(rows)) expect(await askAsStranger(place, id)).toEqual(unknown);
  expect(await everythingOf(owner)).toEqual(before);
});

it.each(['update', 'create', 'delete', 'offer'])(
  "a sync %s neither reads nor touches another account's rows",
  async (action) => {
    const before = await everythingOf(owner);
    const stranger = await server.signInAsGuest();
    const { epoch } = (await stranger.call('POST', '/sync', {})).json();
    const named = Object.values(rows).map((row) => ({ ...row, fields: valueFor(entities[row.entity].schema, 'text') }));
    const changes = named.map((row) => newChange(action, row.entity, { ...row, rowId: row.id }));
    const reply = await (action === 'offer'
      ? stranger.call('POST', '/sync/offers', { epoch, rows: named })
      : stranger.call('POST', '/sync', { changes }));
    expect(reply.json().outcomes).toHaveLength(named.length);
    expect(reply.body + JSON.stringify(await everythingOf(stranger))).not.toContain(PRIVATE);
    expect(await everythingOf(owner)).toEqual(before);
    expect((await stranger.call('GET', `/files/${rows.receiptPhoto.id}`)).statusCode).toBe(404);
    expect((await owner.call('GET', `/files/${rows.receiptPhoto.id}`)).rawPayload).toEqual(BYTES);
  },
);
