import { testVehicle } from '@companion/client/testing';
import { bytesSchema } from '@companion/domain';
import { describe, expect, test } from 'vitest';
import { issueDeskKey } from '../features/bookings/desk-keys.ts';
import { serverForTest, serverWithRouteTable } from '../testing/server-for-test.ts';
import { jsonSchemaOf, listApiCalls } from './openapi.ts';

const HOSTILE_TEXT = ['', ' ', '\0', 'a\0b', '\ud800', '%', "'; --", '../..', '__proto__', 'x'.repeat(5_000), '🚗'];
const HOSTILE_DATES = ['0000-01-01', '9999-12-31', '2027-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'];
const HOSTILE_OTHERS = [null, true, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, [], [null], {}, { toString: 1 }];
const HOSTILE = [undefined, ...HOSTILE_TEXT, ...HOSTILE_DATES, ...HOSTILE_OTHERS];
const BROKEN_BODIES = [
  '{',
  '\0',
  '{"__proto__":{"a":1}}',
  '['.repeat(50_000),
  'a=%&b[]=1&b=2',
  'x'.repeat(9 * 2 ** 20),
];
const TYPES = ['application/json', 'application/octet-stream', 'application/x-www-form-urlencoded', 'text/plain', ';'];
const PARTS = ['params', 'query', 'body'];

/** Values that exist on the server, so that a request with one bad field gets as far as it can. */
async function knownValues(owner) {
  const { id, vin } = (await owner.call('POST', '/vehicles', testVehicle())).json();
  const [dealer] = (await owner.call('GET', '/dealers?zip=02134')).json().dealers;
  const [slotStart] = (await owner.call('GET', `/dealers/${dealer.id}/slots`)).json().slots.slice(-1);
  const { epoch } = (await owner.call('POST', '/sync', {})).json();
  return {
    id,
    parentId: id,
    rowId: id,
    vehicleId: id,
    vin,
    epoch,
    slotStart,
    dealerId: dealer.id,
    zip: '02134',
    entity: 'vehicle',
  };
}

function exampleOf(schema, known, name) {
  if (name in known) return known[name];
  const choice = schema.anyOf ?? schema.oneOf;
  if (choice) return exampleOf(choice[0], known, name);
  if (schema.enum || 'const' in schema) return schema.const ?? schema.enum[0];
  if (schema.type === 'array') return (schema.prefixItems ?? [schema.items]).map((item) => exampleOf(item, known));
  if (schema.type === 'object') {
    const fields = Object.entries(schema.properties ?? {});
    return Object.fromEntries(fields.map(([key, field]) => [key, exampleOf(field, known, key)]));
  }
  const soon = new Date(Date.now() + 3 * 86_400_000).toISOString();
  const byFormat = { uuid: known.id, date: soon.slice(0, 10), 'date-time': soon };
  const byType = { string: '1'.repeat(schema.minLength || 1), boolean: false };
  return byFormat[schema.format] ?? byType[schema.type] ?? Math.max(schema.minimum ?? 1, 1);
}

/** The example with each place in it, at any depth, replaced in turn by each hostile value. */
function* spoiled(example, values) {
  yield* values;
  if (typeof example !== 'object' || example === null) return;
  for (const [key, value] of Object.entries(example)) {
    for (const other of spoiled(value, values)) yield Object.assign(structuredClone(example), { [key]: other });
  }
}

const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));
const textsOf = (fields) =>
  Object.fromEntries(Object.entries(fields ?? {}).flatMap(([k, v]) => (v === undefined ? [] : [[k, asText(v)]])));

/** A request as the server will read it: only text in its address, and only JSON in its body. */
function onTheWire(endpoint, parts) {
  const [params, query] = [textsOf(parts.params), textsOf(parts.query)];
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name] ?? ''));
  const payload = JSON.stringify(parts.body);
  const read = { params, query, body: payload && JSON.parse(payload) };
  const isValid = PARTS.every((part) => endpoint[part]?.safeParse(read[part]).success ?? true);
  return { isValid, request: { method: endpoint.method, url: `/api${path}?${new URLSearchParams(query)}`, payload } };
}

const withInput = listApiCalls().filter(({ endpoint }) => PARTS.some((part) => endpoint[part]));

describe('a malformed request gets a 4xx, and no request a 5xx', () => {
  test.each(withInput)('$name, with each field spoiled', async ({ endpoint, credential }) => {
    const server = await serverForTest();
    const owner = await server.signInAsGuest();
    const known = await knownValues(owner);
    const bearer = credential === 'deskKey' ? await issueDeskKey(server.context, known.dealerId) : owner.token;
    const headers = { authorization: `Bearer ${bearer}`, 'content-type': 'application/json' };
    const values = [...HOSTILE, known.dealerId];
    const parts = PARTS.filter((part) => endpoint[part]);
    const full = Object.fromEntries(
      parts.map((part) => {
        const schema = endpoint[part];
        const example = schema === bytesSchema ? {} : exampleOf(jsonSchemaOf(schema, 'input'), known);
        return [part, example];
      }),
    );
    // Optional fields can exclude each other, as a ZIP code does a position.
    const firstOnly = { ...full, query: Object.fromEntries(Object.entries(full.query ?? {}).slice(0, 1)) };

    // An id must be unused for a call to make a row, and in use for any other.
    const creating = full.body?.id && { ...full, body: { ...full.body, id: crypto.randomUUID() } };

    const faults = [];
    for (const example of [full, endpoint.query && firstOnly, creating].filter(Boolean)) {
      for (const part of parts) {
        for (const bad of spoiled(example[part], values)) {
          const { isValid, request } = onTheWire(endpoint, { ...example, [part]: bad });
          const { statusCode } = await server.app.inject({ ...request, headers });
          // An empty or dotted id makes the address of another route.
          const isSameRoute = part !== 'params' || !/\/(\/|\?)/.test(request.url);
          if (statusCode >= 500 || (!isValid && isSameRoute && statusCode < 400)) {
            faults.push(`${statusCode} for ${request.url.slice(0, 200)} ${request.payload?.slice(0, 400) ?? ''}`);
          }
        }
      }
    }
    expect(faults).toEqual([]);
  });

  test('every route, the pages too, with a broken address or body', async () => {
    const { server, routes } = await serverWithRouteTable();
    const faults = [];
    for (const { method, url } of routes.filter((route) => route.method !== 'HEAD')) {
      const { token } = await server.signInAsGuest();
      const { id } = await knownValues(server.withToken(token));
      const at = (value) => url.replaceAll(/:\w+|\*/g, value);
      const form = (text) => ['email', 'password', 'name', 'token', 'state'].map((key) => `${key}=${text}`).join('&');
      const requests = [
        ...['%', '%00', '%ff%fe', '..%2f..', 'x'.repeat(3_000)].flatMap((text) => [
          { url: `${at(text)}?${form(text)}&email=2`, mustFail: false },
          ...(method === 'POST' ? [{ url: at(id), payload: form(text), type: TYPES[2], mustFail: false }] : []),
        ]),
        ...(['POST', 'PUT'].includes(method) ? BROKEN_BODIES : []).flatMap((payload) =>
          TYPES.map((type) => ({ url: at(id), payload, type, mustFail: url.startsWith('/api/') })),
        ),
      ];
      for (const { type, mustFail, ...request } of requests) {
        const headers = { authorization: `Bearer ${token}`, ...(type && { 'content-type': type }) };
        const { statusCode, body } = await server.app.inject({ ...request, method, headers });
        const isUnbuiltWebApp = statusCode === 503 && body.includes('not built');
        if ((statusCode >= 500 && !isUnbuiltWebApp) || (mustFail && statusCode < 400)) {
          faults.push(
            `${statusCode} for ${method} ${request.url.slice(0, 90)} ${type} ${request.payload?.slice(0, 40)}`,
          );
        }
      }
    }
    expect(faults).toEqual([]);
  });
});
