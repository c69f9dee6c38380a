import { expect, onTestFinished, test, vi } from 'vitest';
import { serverForTest } from '../testing/server-for-test.ts';

test('a fault is logged with its route and stack, and without a token, VIN, position or email', async () => {
  const log = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  onTestFinished(() => log.mockRestore());
  const { token } = await (await serverForTest()).signInAsGuest();
  const secrets = [
    token,
    '1C4RJFBGXGC300123',
    '42.33143',
    '83.0457',
    'al.b+c@mail.example.com',
    'resetSecret',
    'rowValue',
  ];
  const { app } = await serverForTest();
  app.get('/api/broken/:vin', ({ url }) => {
    const message = `${url} failed for\n${secrets[4]} at 42.33143,-83.0457 with Bearer ${token}`;
    throw Object.assign(new Error(message), { detail: 'rowValue' });
  });

  const reply = await app.inject('/api/broken/1C4RJFBGXGC300123?token=resetSecret');

  expect(reply.json()).toMatchObject({ status: 500, detail: expect.stringContaining('Try again') });
  const line = log.mock.calls.join();
  expect(JSON.parse(line)).toMatchObject({
    req: { url: '/api/broken/:vin' },
    err: { stack: expect.stringContaining('log.test.ts') },
  });
  expect(secrets.filter((secret) => line.includes(secret))).toEqual([]);
});
