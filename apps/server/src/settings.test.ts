import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';

test.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL'],
  [{ PUBLIC_URL: 'owners.example' }, 'PUBLIC_URL'],
  [{ PUBLIC_URL: 'https://owners.example/app' }, 'PUBLIC_URL: must have no path'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY'],
  [{ RATE_LIMIT_SCALE: '0' }, 'RATE_LIMIT_SCALE'],
  [{ SMTP_URL: 'mail.example' }, 'SMTP_URL: must be an smtp'],
  [{ SMTP_URL: 'smtps://mail.example', MAIL_FROM: 'help@owners.example' }, 'PUBLIC_URL: must be set'],
  [{ SMTP_URL: 'smtps://mail.example', PUBLIC_URL: 'https://owners.example' }, 'MAIL_FROM: must be set'],
])('%o is refused by name', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});

test('addresses are taken as people write them, and an empty setting is unset', () => {
  expect(
    readSettings({ PUBLIC_URL: 'https://Owners.Example/', TRUST_PROXY: 'loopback, 10.0.0.0/8', PORT: '' }),
  ).toMatchObject({
    PUBLIC_URL: 'https://owners.example',
    TRUST_PROXY: ['loopback', '10.0.0.0/8'],
    PORT: 4000,
  });
});
