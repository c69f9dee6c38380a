import { endpoints } from '@companion/domain';
import { expect, test } from 'vitest';
import { serverForTest } from '../testing/server-for-test.ts';

test('the served reference has every call of the contract, and each is a route', async () => {
  const { app } = await serverForTest();
  const reply = await app.inject('/api/openapi.json');
  const { paths } = reply.json();
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { operationId, parameters }]) => {
      const inPath = parameters.filter((one) => one.in === 'path' && one.required).map(({ name }) => `{${name}}`);
      expect(inPath.sort()).toEqual((path.match(/{\w+}/g) ?? []).sort());
      expect(app.hasRoute({ method: method.toUpperCase(), url: path.replaceAll(/{(\w+)}/g, ':$1') })).toBe(true);
      return operationId;
    }),
  );
  expect(described).toEqual(expect.arrayContaining([...Object.keys(endpoints), 'desk.confirm']));
  expect(reply.body).not.toContain('#/$defs');
  expect(paths['/api/health'].get.security).toEqual([]);
  expect(paths['/api/vehicles'].post.requestBody.content['application/json'].schema.required).toContain('vin');
  expect(paths['/api/dealers'].get.parameters).toContainEqual(expect.objectContaining({ name: 'zip', in: 'query' }));
});
