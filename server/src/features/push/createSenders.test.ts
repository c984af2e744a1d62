import { expect, it } from 'vitest';

import { createPushSenders } from './createSenders';
import { loadConfig } from '../../config';
import { TEST_ENVIRONMENT } from '../../testing/testEnvironment';

const ENVIRONMENT = { ...TEST_ENVIRONMENT, DATABASE_URL: 'postgres://localhost/unused' };
const APNS_IDS = { APNS_KEY_ID: 'KEY', APNS_TEAM_ID: 'TEAM', APNS_BUNDLE_ID: 'org.example' };

it('creates no sender without credentials', () => {
  expect(createPushSenders(loadConfig(ENVIRONMENT))).toEqual({});
});

it.each([
  ['APNS_KEY_FILE', { ...APNS_IDS, APNS_KEY_FILE: 'package.json' }],
  ['FCM_SERVICE_ACCOUNT_FILE', { FCM_SERVICE_ACCOUNT_FILE: 'package.json' }],
])('names %s when its file is not a key', (variable, environment) => {
  const config = loadConfig({ ...ENVIRONMENT, ...environment });

  expect(() => createPushSenders(config)).toThrow(`${variable} "package.json" is unreadable`);
});
