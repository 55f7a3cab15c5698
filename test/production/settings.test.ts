import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readSettings } from '@resort-taxi/production/settings/settings.ts';
import * as groups from '@resort-taxi/production/settings/variables.ts';
import { expect, test } from 'vitest';
import { requiredSettings } from './required-settings.ts';

const example = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));
const least = { ...requiredSettings, TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8' };

function complaint(environment) {
  try {
    readSettings(environment);
  } catch (error) {
    return error.message;
  }
}

const named = (environment) => complaint(environment).match(/(?<=^ {2}- )\w+/gm);

test('.env.example lists every setting, with its true default', () => {
  const names = new Set(Object.values(groups).flatMap((group) => Object.keys(group.shape)));
  expect(new Set(Object.keys(example))).toEqual(names);
  expect(readSettings({ ...example, ...least })).toEqual(readSettings(least));
});

test('one message names everything that is missing, encryption included', () => {
  expect(named(example)).toEqual([...Object.keys(requiredSettings), 'TLS_CERT_FILE']);
});

test('values are taken as people type them, and no provider is on unless set', () => {
  expect(readSettings({ ...least, PUBLIC_URL: ' https://Taxi.example.com/ ' })).toMatchObject({
    server: {
      publicUrl: 'https://taxi.example.com',
      company: { phone: '+16045550100' },
      host: '127.0.0.1',
      trustedProxies: ['127.0.0.1', '10.0.0.0/8'],
    },
    osrm: { url: 'http://osrm:5000' },
    stripe: undefined,
    twilio: undefined,
  });
});

test('half of a provider’s settings is an error', () => {
  expect(named({ ...least, STRIPE_SECRET_KEY: 'sk_live_1', TWILIO_AUTH_TOKEN: 't' })).toEqual([
    'STRIPE_PUBLISHABLE_KEY',
    'STRIPE_WEBHOOK_SECRET',
    'TWILIO_ACCOUNT_SID',
    'TWILIO_NUMBER',
  ]);
});

test.each([
  ['SECRET', 'changeme'],
  ['PUBLIC_URL', 'http://cabs.example.com'],
  ['PUBLIC_URL', 'https://cabs.example.com/taxi'],
  ['SMTP_URL', 'relay.example.com'],
  ['OSRM_URL', 'http://router.example.com'],
  ['OSRM_URL', 'http://10.example.com'],
  ['COMPANY_PHONE', '555-01'],
  ['COMPANY_GST_NUMBER', '987654'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', ',,'],
  ['TLS_CERT_FILE', 'no-such-file.pem'],
  ['STRIPE_PUBLISHABLE_KEY', 'sk_live_pasted_in_the_wrong_place'],
])('%s=%s is refused without being printed', (name, value) => {
  const message = complaint({ ...least, [name]: value });
  expect(message).toContain(`${name} must`);
  expect(message).not.toContain(value);
});
