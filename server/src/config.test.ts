import { expect, it } from 'vitest';

import { loadConfig, loadPartialConfig } from './config';
import { TEST_ENVIRONMENT } from './testing/testEnvironment';

const VALID_ENVIRONMENT = { ...TEST_ENVIRONMENT, DATABASE_URL: 'postgres://localhost/tukki' };

it('names every missing variable', () => {
  expect(() => loadConfig({})).toThrow(
    [
      'Invalid configuration:',
      '  DATABASE_URL is required',
      '  ACCREDITATION_HASH_KEY is required',
      '  OPERATIONS_API_KEY is required',
      '  TRUST_PROXY is required',
    ].join('\n'),
  );
});

it.each([
  ['DATABASE_URL', 'mysql://localhost', 'DATABASE_URL must be a postgres:// URL'],
  ['DATABASE_URL', 'postgres://user:a#b@localhost', 'DATABASE_URL must be a valid URL'],
  ['ACCREDITATION_HASH_KEY', 'short', 'ACCREDITATION_HASH_KEY must have 32 characters or more'],
  ['OPERATIONS_API_KEY', 'a b'.repeat(20), 'OPERATIONS_API_KEY must be ASCII without white space'],
  ['TRUST_PROXY', 'true', 'TRUST_PROXY must be an integer from 0 to 10'],
  ['PORT', '70000', 'PORT must be an integer from 0 to 65535'],
  ['SESSION_TTL_DAYS', '0', 'SESSION_TTL_DAYS must be an integer from 1 to 365'],
  ['VENUE_NETWORKS', '192.0.2.0/24,192.0.2.1', 'VENUE_NETWORKS must be comma-separated CIDR'],
  ['GTFS_REALTIME_URL', 'file:///positions', 'GTFS_REALTIME_URL must be an HTTP URL'],
  ['APNS_KEY_ID', 'ABC123', 'APNS_KEY_FILE is required with APNS_KEY_ID'],
])('refuses %s=%s', (name, value, message) => {
  expect(() => loadConfig({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(message);
});

it('keeps the value of an invalid key out of the message', () => {
  expect(() => loadConfig({ ...VALID_ENVIRONMENT, OPERATIONS_API_KEY: 'hunter2' })).toThrow(
    /^Invalid configuration:\n {2}OPERATIONS_API_KEY must have 32 characters or more$/,
  );
});

it('treats an empty variable as unset', () => {
  expect(loadConfig({ ...VALID_ENVIRONMENT, SESSION_TTL_DAYS: '' }).SESSION_TTL_DAYS).toBe(30);
});

it('requires only the named variables for a partial configuration', () => {
  const config = loadPartialConfig({ DATABASE_URL: 'postgres://db/tukki' }, ['DATABASE_URL']);

  expect(config).toEqual({ DATABASE_URL: 'postgres://db/tukki' });
});
