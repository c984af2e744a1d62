import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createApnsSender } from './apnsSender';
import { createFcmSender, serviceAccountSchema } from './fcmSender';
import type { PushSender, PushSenders } from './messages';
import { ConfigError, type Config } from '../../config';

/** The parser's own message is dropped, since it may quote the secret. */
function readCredentials<T>(variable: string, file: string, parse: (text: string) => T): T {
  try {
    return parse(readFileSync(file, 'utf8'));
  } catch {
    throw new ConfigError(`${variable} "${file}" is unreadable or is not the provider's key file`);
  }
}

function createIosSender(config: Config): PushSender | undefined {
  const { APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID, APNS_BUNDLE_ID } = config;
  if (!APNS_KEY_FILE || !APNS_KEY_ID || !APNS_TEAM_ID || !APNS_BUNDLE_ID) return undefined;
  const key = readCredentials('APNS_KEY_FILE', APNS_KEY_FILE, (pem) => {
    const keyType = createPrivateKey(pem).asymmetricKeyType;
    if (keyType !== 'ec') throw new TypeError(`key type "${keyType}" cannot sign ES256`);
    return pem;
  });
  return createApnsSender({
    key,
    keyId: APNS_KEY_ID,
    teamId: APNS_TEAM_ID,
    bundleId: APNS_BUNDLE_ID,
    host: config.APNS_HOST,
    port: config.APNS_PORT,
  });
}

function createAndroidSender({
  FCM_SERVICE_ACCOUNT_FILE,
  FCM_URL,
}: Config): PushSender | undefined {
  if (!FCM_SERVICE_ACCOUNT_FILE) return undefined;
  const serviceAccount = readCredentials(
    'FCM_SERVICE_ACCOUNT_FILE',
    FCM_SERVICE_ACCOUNT_FILE,
    (json) => serviceAccountSchema.parse(JSON.parse(json)),
  );
  return createFcmSender({ serviceAccount, url: FCM_URL });
}

/** Throws a `ConfigError` when a configured key file is unusable. */
export function createPushSenders(config: Config): PushSenders {
  return { ios: createIosSender(config), android: createAndroidSender(config) };
}
