import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { readSettings } from './settings';

const VALID_SETTINGS = {
  GATEWAY_URL: 'https://gateway.invalid/camelbell',
  GATEWAY_SECRET: 'g'.repeat(32),
  HASH_KEY: 'h'.repeat(32),
  SMTP_HOST: 'smtp.invalid',
  SMTP_PORT: '587',
  SMTP_USER: 'camelbell',
  SMTP_PASSWORD: 'smtp-password',
  MAIL_FROM: 'camelbell@example.com',
  SUPPORT_EMAIL: 'support@example.com',
  MAX_SIGN_IN_CODES_PER_HOUR: '2000',
};

beforeEach(() => {
  for (const [name, value] of Object.entries(VALID_SETTINGS)) vi.stubEnv(name, value);
});

afterEach(() => vi.unstubAllEnvs());

test('reads complete settings', () => {
  expect(readSettings()).toEqual({
    ...VALID_SETTINGS,
    SMTP_PORT: 587,
    MAX_SIGN_IN_CODES_PER_HOUR: 2000,
  });
});

test.for(Object.keys(VALID_SETTINGS))('names %s when it is missing', (name) => {
  vi.stubEnv(name, undefined);

  expect(readSettings).toThrow(`Invalid server settings: ${name} `);
});

test('names every missing setting in one message', () => {
  vi.stubEnv('GATEWAY_URL', '');
  vi.stubEnv('SMTP_HOST', '');

  expect(readSettings).toThrow('GATEWAY_URL is not set; SMTP_HOST is not set');
});

test.for([
  ['GATEWAY_URL', 'http://gateway.invalid', 'must start with https://'],
  ['GATEWAY_SECRET', 'short-secret', 'must have at least 32 characters'],
  ['SUPPORT_EMAIL', 'support', 'must be an e-mail address'],
  ['SMTP_PORT', 'submission', 'must be a positive integer'],
] as const)('says what is wrong with %s without quoting its value', ([name, value, problem]) => {
  vi.stubEnv(name, value);

  expect(readSettings).toThrow(new Error(`Invalid server settings: ${name} ${problem}`));
});
