import { generateKeyPairSync } from 'node:crypto';
import { createSecureServer, type IncomingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { z } from 'zod';

import {
  createMockState,
  listenOnLoopback,
  receiveDelivery,
  verifyJwt,
  type Delivery,
  type ErrorReply,
} from './mockState';

const KEY_ID = 'KEY0123456';
const TEAM_ID = 'TEAM012345';
const BUNDLE_ID = 'org.example.tukki';
const TOPICS: Record<string, string> = {
  alert: BUNDLE_ID,
  liveactivity: `${BUNDLE_ID}.push-type.liveactivity`,
};

/** Milliseconds sent in place of seconds exceed the maximum. */
const epochSecondsSchema = z.int().min(0).max(1e10);

const alertSchema = z.object({
  aps: z.looseObject({
    alert: z.object({ title: z.string().min(1), body: z.string().min(1) }),
    'interruption-level': z.enum(['passive', 'active', 'time-sensitive', 'critical']).optional(),
  }),
  body: z.object({ trackingId: z.string(), kind: z.enum(['alert', 'removed']) }),
});

const liveActivitySchema = z.object({
  aps: z.looseObject({
    event: z.enum(['update', 'end']),
    timestamp: epochSecondsSchema,
    'content-state': z.strictObject({ name: z.string(), props: z.string() }),
    'stale-date': epochSecondsSchema.optional(),
    'dismissal-date': epochSecondsSchema.optional(),
  }),
});

function findRequestError(headers: IncomingHttpHeaders, body: string): ErrorReply | undefined {
  const topic = TOPICS[String(headers['apns-push-type'])];
  const rules: [boolean, number, string][] = [
    [headers[':method'] === 'POST', 405, 'MethodNotAllowed'],
    [String(headers[':path']).startsWith('/3/device/'), 404, 'BadPath'],
    [/^\/3\/device\/[\da-f]+$/i.test(String(headers[':path'])), 400, 'BadDeviceToken'],
    [topic !== undefined, 400, 'InvalidPushType'],
    [headers['apns-topic'] === topic, 400, 'BadTopic'],
    [['5', '10'].includes(String(headers['apns-priority'] ?? 10)), 400, 'BadPriority'],
    [/^\d{1,10}$/.test(String(headers['apns-expiration'] ?? 0)), 400, 'BadExpirationDate'],
    [Buffer.byteLength(String(headers['apns-collapse-id'] ?? '')) <= 64, 400, 'BadCollapseId'],
    [body !== '', 400, 'PayloadEmpty'],
    [Buffer.byteLength(body) <= 4096, 413, 'PayloadTooLarge'],
  ];
  const broken = rules.find(([isMet]) => !isMet);
  return broken && { status: broken[1], reason: broken[2] };
}

/** Returns null for a payload that the phone could not use. */
function parsePayload(headers: IncomingHttpHeaders, body: string) {
  if (headers['apns-push-type'] === 'alert') {
    const { data } = alertSchema.safeParse(JSON.parse(body));
    return data ? { ...data.body, payload: data.aps } : null;
  }
  const aps = liveActivitySchema.safeParse(JSON.parse(body)).data?.aps;
  if (!aps) return null;
  const { trackingId } = JSON.parse(aps['content-state'].props);
  return { trackingId, kind: aps.event, payload: aps };
}

/** Starts an HTTP/2 server on loopback that enforces the documented rules of APNs. */
export async function startApnsMock(tls: { key: string; cert: string }) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const state = createMockState();
  let acceptedAuthorization: string | undefined;

  function findAuthorizationError(authorization = ''): ErrorReply | undefined {
    if (authorization === acceptedAuthorization) return undefined;
    const jwt = verifyJwt(authorization.replace('bearer ', ''), publicKey);
    if (jwt?.alg !== 'ES256' || jwt.kid !== KEY_ID || jwt.iss !== TEAM_ID) {
      return { status: 403, reason: 'InvalidProviderToken' };
    }
    if (Date.now() / 1000 - Number(jwt.iat) > 3600) {
      return { status: 403, reason: 'ExpiredProviderToken' };
    }
    acceptedAuthorization = authorization;
    return undefined;
  }

  async function handleRequest(headers: IncomingHttpHeaders, body: string) {
    const error = findAuthorizationError(headers.authorization) ?? findRequestError(headers, body);
    const parsed = error ? null : parsePayload(headers, body);
    if (!parsed) {
      const reply: ErrorReply = error ?? { status: 400, reason: 'UnusablePayload' };
      state.violations.push(reply.reason);
      return reply;
    }
    const token = String(headers[':path']).slice('/3/device/'.length);
    if (state.deadTokens.has(token)) return { status: 410, reason: 'Unregistered' };
    const delivery: Delivery = {
      ...parsed,
      token,
      identifier: headers['apns-collapse-id']?.toString(),
      options: { priority: headers['apns-priority'], expiration: headers['apns-expiration'] },
      receivedAtMs: Date.now(),
    };
    return receiveDelivery(state, delivery);
  }

  const server = createSecureServer({ ...tls, settings: { maxConcurrentStreams: 1 } });
  const authenticatedSessions = new WeakSet();
  server.on('stream', async (stream, headers) => {
    const { session } = stream;
    stream.on('error', () => stream.destroy());
    const body = await text(stream).catch(() => null);
    if (body === null || !session || session.destroyed) return;
    if (!authenticatedSessions.has(session) && !findAuthorizationError(headers.authorization)) {
      authenticatedSessions.add(session);
      session.settings({ maxConcurrentStreams: 1000 });
    }
    const reply = await handleRequest(headers, body);
    if (reply === 'disconnect') session.destroy();
    if (reply === 'disconnect' || stream.destroyed) return;
    stream.respond({ ':status': reply?.status ?? 200 });
    stream.end(reply ? JSON.stringify({ reason: reply.reason }) : '');
  });
  const { port, close } = await listenOnLoopback(server);

  const options = {
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    keyId: KEY_ID,
    teamId: TEAM_ID,
    bundleId: BUNDLE_ID,
    host: '127.0.0.1',
    port,
    ca: [tls.cert],
  };
  return { ...state, options, close };
}
