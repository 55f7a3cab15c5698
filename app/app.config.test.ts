import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

async function introspect(settings) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [expo, 'config', '--type', 'introspect', '--json'],
    {
      cwd: import.meta.dirname,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EAS_BUILD: 'true',
        ...settings,
      },
    },
  );
  return JSON.parse(stdout);
}

let config, ios, manifest;

beforeAll(async () => {
  config = await introspect({
    APP_ID: 'ca.example.cabs',
    EXPO_PUBLIC_SERVER_URL: 'https://cabs.example.ca',
    GOOGLE_MAPS_ANDROID_KEY: 'maps-key',
  });
  ios = config._internal.modResults.ios;
  manifest = config._internal.modResults.android.manifest.manifest;
}, 60_000);

test('both stores get the company’s identifier, and every picture exists', () => {
  expect([config.ios.bundleIdentifier, manifest.$.package]).toEqual(
    Array(2).fill('ca.example.cabs'),
  );
  const files = JSON.stringify(config).match(/\.\/assets\/[^"]+/g);
  expect(files).toEqual(expect.arrayContaining([config.icon, './assets/icons/splash.png']));
  expect(files.filter((file) => !existsSync(join(import.meta.dirname, file)))).toEqual([]);
});

test('iOS tracks in the background, alerts on time and explains each permission in our words', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('location');
  expect(ios.infoPlist.UIBackgroundModes).not.toContain('audio');
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  expect(ios.entitlements).toMatchObject({
    'aps-environment': expect.any(String),
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(texts.map(([key]) => key)).toContain('NSLocationAlwaysAndWhenInUseUsageDescription');
  expect(texts.filter(([, text]) => text.includes('$(PRODUCT_NAME)'))).toEqual([]);
});

test('Android tracks in the background, and has its maps key and notification channel', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked).toEqual(
    expect.arrayContaining([
      'ACCESS_FINE_LOCATION',
      'ACCESS_BACKGROUND_LOCATION',
      'FOREGROUND_SERVICE_LOCATION',
    ]),
  );
  expect(asked).not.toContain('RECORD_AUDIO');
  const settings = manifest.application[0]['meta-data'].map(({ $ }) => [
    $['android:name'],
    $['android:value'],
  ]);
  expect(Object.fromEntries(settings)).toMatchObject({
    'com.google.android.geo.API_KEY': 'maps-key',
    'com.google.firebase.messaging.default_notification_channel_id': 'trips',
  });
});

test('a store build for a plain-HTTP server is refused', async () => {
  await expect(introspect({ EXPO_PUBLIC_SERVER_URL: 'http://cabs.example.ca' })).rejects.toThrow(
    'Set EXPO_PUBLIC_SERVER_URL',
  );
});
