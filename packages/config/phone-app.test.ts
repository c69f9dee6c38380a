import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const app = join(import.meta.dirname, '../../apps/mobile');
const folder = mkdtempSync(join(tmpdir(), 'phone-config-'));
afterAll(() => rmSync(folder, { recursive: true }));

function profileFile(name, changes = {}) {
  const profile = {
    brandName: 'Acme Owners',
    makes: ['Acme'],
    firstModelYear: 2011,
    roadsideNumber: '1-800-555-0100',
    emergencyNumber: '911',
    ownerWebsite: 'https://owners.example.com/',
    ...changes,
  };
  writeFileSync(join(folder, name), JSON.stringify(profile));
  return join(folder, name);
}

/** The config with the Info.plist and Android manifest that its plugins would write. */
async function introspect(settings) {
  const command = [join(app, 'node_modules/expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...settings };
  const { stdout } = await promisify(execFile)(process.execPath, command, { cwd: app, env });
  const config = JSON.parse(stdout);
  const { ios, android } = config._internal.modResults;
  return { config, ios, manifest: android.manifest.manifest };
}

const release = {
  APP_VARIANT: 'release',
  MAKER_PROFILE: profileFile('acme.json'),
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
};

describe('a release', () => {
  let built;
  beforeAll(async () => {
    built = await introspect({ ...release, GOOGLE_MAPS_API_KEY: 'maps-key', IOS_BUNDLE_ID: 'com.acme.owners' });
  });

  test("carries the maker's name and settings", () => {
    expect(built.config).toMatchObject({
      name: 'Acme Owners',
      ios: { bundleIdentifier: 'com.acme.owners', infoPlist: { GMSApiKey: 'maps-key' } },
      extra: { hasMapsKey: true, profile: { sample: false } },
    });
    expect(built.manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });

  test('asks iOS only for what it uses', () => {
    // The development client's local network reason is removed by its own step in a release compile.
    const asked = Object.keys(built.ios.infoPlist).filter((key) => /(?<!LocalNetwork)UsageDescription$/.test(key));
    expect(asked.sort()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(built.ios.entitlements).not.toHaveProperty('aps-environment');
  });

  test('asks Android only for what it uses', () => {
    const asked = built.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(asked.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'READ_CALENDAR',
      'VIBRATE',
      'WRITE_CALENDAR',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('allows no plain HTTP', () => {
    expect(built.ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
    expect(built.manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  });

  test.each([
    [{ MAKER_PROFILE: '' }, 'cannot use a sample profile'],
    [{ MAKER_PROFILE: profileFile('no-makes.json', { makes: [] }) }, 'at makes'],
    [{ EXPO_PUBLIC_API_URL: 'http://api.example.com' }, 'https:// address'],
    [{ APP_VARIANT: 'production' }, 'APP_VARIANT must be'],
  ])('is refused with %o', async (change, reason) => {
    await expect(introspect({ ...release, ...change })).rejects.toThrow(reason);
  });
});

test('with no settings it is a sample build that can reach a server on the local network', async () => {
  const { config, ios, manifest } = await introspect({});
  expect(config.extra).toMatchObject({ hasMapsKey: false, profile: { sample: true } });
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
});
