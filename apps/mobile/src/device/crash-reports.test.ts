import { afterAll, expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { reportCrash, setCrashReportUser, startCrashReports } from './crash-reports';

const mockSent = [];

// The real SDK, with only its way out replaced.
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: async (envelope) => (mockSent.push(envelope), {}), flush: async () => true });
  return { ...sentry, init: (options) => sentry.init({ ...options, enableNative: false, transport }) };
});

// The SDK starts timers that it never stops, which would keep Jest running.
const intervals = jest.spyOn(globalThis, 'setInterval');
afterAll(() => intervals.mock.results.forEach(({ value }) => clearInterval(value)));

test("a report carries the account's id and the place in the code, and nothing else about the owner", async () => {
  const secrets = ['1C4RJFBGXGC300123', '42.33143', '83.04575', 'owner@example.com'];
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'http://key@127.0.0.1/1';
  startCrashReports();
  setCrashReportUser('account-1');
  const cause = new Error(`insert failed\n${secrets.join('\n')}`);
  reportCrash(Object.assign(new TypeError(`No ${secrets.join(' at ')}`, { cause }), { parameters: secrets }));

  await waitFor(() => expect(JSON.stringify(mockSent)).toContain('TypeError'), { timeout: 60_000 });
  const sent = JSON.stringify(mockSent);
  expect(sent).toContain('"user":{"id":"account-1"}');
  expect(sent).toContain('"lineno"');
  for (const secret of secrets) expect(sent).not.toContain(secret);
});
