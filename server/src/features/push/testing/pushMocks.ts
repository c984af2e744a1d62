import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { startApnsMock } from './apnsMock';
import { startFcmMock } from './fcmMock';

export type PushMocks = Awaited<ReturnType<typeof startPushMocks>>;

async function createCertificate(keyFile: string, certificateFile: string) {
  await promisify(execFile)('openssl', [
    ...'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1'.split(' '),
    ...['-subj', '/CN=127.0.0.1'],
    ...['-addext', 'subjectAltName=IP:127.0.0.1', '-keyout', keyFile, '-out', certificateFile],
  ]);
  return { key: await readFile(keyFile, 'utf8'), cert: await readFile(certificateFile, 'utf8') };
}

/** Starts the APNs and FCM mocks. `environment` points a server process at them. */
export async function startPushMocks() {
  const directory = await mkdtemp(path.join(tmpdir(), 'tukki-push-'));
  const certificateFile = path.join(directory, 'tls.crt');
  const apnsKeyFile = path.join(directory, 'apns.p8');
  const serviceAccountFile = path.join(directory, 'service-account.json');

  const tls = await createCertificate(path.join(directory, 'tls.key'), certificateFile);
  const apns = await startApnsMock(tls);
  const fcm = await startFcmMock();
  await writeFile(apnsKeyFile, apns.options.key);
  await writeFile(serviceAccountFile, JSON.stringify(fcm.options.serviceAccount));

  return {
    apns,
    fcm,
    environment: {
      NODE_EXTRA_CA_CERTS: certificateFile,
      APNS_KEY_FILE: apnsKeyFile,
      APNS_KEY_ID: apns.options.keyId,
      APNS_TEAM_ID: apns.options.teamId,
      APNS_BUNDLE_ID: apns.options.bundleId,
      APNS_HOST: apns.options.host,
      APNS_PORT: String(apns.options.port),
      FCM_SERVICE_ACCOUNT_FILE: serviceAccountFile,
      FCM_URL: fcm.options.url,
    },
    async close() {
      await Promise.all([apns.close(), fcm.close(), rm(directory, { recursive: true })]);
    },
  };
}
