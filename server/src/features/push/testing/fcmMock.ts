import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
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

const PROJECT_ID = 'tukki-test';
const CLIENT_EMAIL = 'push@tukki-test.example';
const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const MAX_TTL_SECONDS = 28 * 24 * 3600;
const DELIVERY_KINDS: Record<string, Delivery['kind']> = {
  alert: 'alert',
  removed: 'removed',
  ongoing: 'update',
  final: 'end',
  end: 'end',
};

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

const dataKeySchema = z.string().refine((key) => !/^(from$|gcm|google)/.test(key));

/** Strict, since a `notification` would bypass the app and a `collapse_key` is throttled. */
const requestSchema = z.strictObject({
  message: z.strictObject({
    token: z.string().min(1),
    data: z
      .record(dataKeySchema, z.string())
      .refine((data) => Buffer.byteLength(Object.entries(data).flat().join('')) <= 4096),
    android: z.strictObject({
      priority: z.enum(['normal', 'high']),
      ttl: z
        .string()
        .regex(/^\d+s$/)
        .refine((ttl) => parseInt(ttl, 10) <= MAX_TTL_SECONDS),
    }),
  }),
});

function sendJson(response: ServerResponse, status: number, body: unknown) {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

function sendError(response: ServerResponse, { status, reason, retryAfterSeconds }: ErrorReply) {
  if (retryAfterSeconds) response.setHeader('retry-after', retryAfterSeconds);
  sendJson(response, status, { error: { code: status, details: [{ errorCode: reason }] } });
}

/** Starts a loopback server with Google's token exchange and the documented rules of FCM. */
export async function startFcmMock() {
  const accessToken = randomUUID();
  const state = createMockState();

  function exchangeToken(body: string, response: ServerResponse) {
    const jwt = verifyJwt(new URLSearchParams(body).get('assertion') ?? '', publicKey);
    if (jwt?.iss === CLIENT_EMAIL && jwt.scope === SCOPE) {
      sendJson(response, 200, { access_token: accessToken, expires_in: 3600 });
    } else {
      state.violations.push('invalid_grant');
      sendJson(response, 400, { error: 'invalid_grant' });
    }
  }

  async function handleMessage(request: IncomingMessage, body: string) {
    const rejectRequest = (status: number, reason: string): ErrorReply => {
      state.violations.push(reason);
      return { status, reason };
    };
    if (request.method !== 'POST' || request.url !== `/v1/projects/${PROJECT_ID}/messages:send`) {
      return rejectRequest(404, 'NOT_FOUND');
    }
    if (request.headers.authorization !== `Bearer ${accessToken}`) {
      return rejectRequest(401, 'UNAUTHENTICATED');
    }
    const message = requestSchema.safeParse(JSON.parse(body)).data?.message;
    if (!message) return rejectRequest(400, 'INVALID_ARGUMENT');
    const { token, data, android } = message;
    if (state.deadTokens.has(token)) return { status: 404, reason: 'UNREGISTERED' };
    const { trackingId, kind } = JSON.parse(data.body!);
    return receiveDelivery(state, {
      token,
      trackingId,
      kind: DELIVERY_KINDS[kind]!,
      identifier: data.tag,
      options: android,
      payload: data,
      receivedAtMs: Date.now(),
    });
  }

  const server = createServer(async (request, response) => {
    const body = await text(request).catch(() => null);
    if (body === null) return;
    if (request.url === '/token') return exchangeToken(body, response);
    const reply = await handleMessage(request, body);
    if (reply === 'disconnect') request.socket.destroy();
    else if (reply) sendError(response, reply);
    else sendJson(response, 200, { name: `projects/${PROJECT_ID}/messages/${randomUUID()}` });
  });
  const { port, close } = await listenOnLoopback(server);

  const url = `http://127.0.0.1:${port}`;
  const serviceAccount = {
    project_id: PROJECT_ID,
    client_email: CLIENT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    token_uri: `${url}/token`,
  };
  return { ...state, options: { serviceAccount, url }, close };
}
