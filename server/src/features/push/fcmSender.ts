import { MS_PER_SECOND } from '@tukki/transit';
import { JWT } from 'google-auth-library';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { z } from 'zod';

import { createFcmMessage } from './fcmPayload';
import { PUSH_TIMEOUT_MS, type PushResult, type PushSender } from './messages';

/** The fields in use of the JSON key file that the Firebase console exports. */
export const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

export interface FcmOptions {
  serviceAccount: z.infer<typeof serviceAccountSchema>;
  url: string;
}

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const QUOTA_RETRY_AFTER_MS = 60 * MS_PER_SECOND;
const DEFAULT_RETRY_AFTER_MS = 10 * MS_PER_SECOND;

const ERROR_CODE_PATTERN = /"errorCode":\s*"(\w+)"/;

/** Uses Node's keep-alive agent, since `fetch` costs several times more CPU for each request. */
function postJson(url: string, accessToken: string, body: unknown): Promise<IncomingMessage> {
  const transport = url.startsWith('https:') ? https : http;
  const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' };
  return new Promise((resolve, reject) => {
    const request = transport.request(url, { method: 'POST', headers, timeout: PUSH_TIMEOUT_MS });
    request
      .on('response', resolve)
      .on('error', reject)
      .on('timeout', () => request.destroy(new Error(`no response in ${PUSH_TIMEOUT_MS} ms`)))
      .end(JSON.stringify(body));
  });
}

async function classifyResponse(response: IncomingMessage): Promise<PushResult> {
  const { statusCode: status = 0, headers } = response;
  // The connection is reused only once the body has been read.
  const body = await text(response);
  if (status === 200) return { outcome: 'sent' };
  const reason = ERROR_CODE_PATTERN.exec(body)?.[1] ?? `HTTP ${status}`;
  if (reason === 'UNREGISTERED') return { outcome: 'dead_token', reason };
  if (status !== 429 && status < 500) return { outcome: 'rejected', reason };

  const defaultMs = status === 429 ? QUOTA_RETRY_AFTER_MS : DEFAULT_RETRY_AFTER_MS;
  const retryAfterMs = Number(headers['retry-after']) * MS_PER_SECOND || defaultMs;
  return { outcome: 'unavailable', reason, retryAfterMs };
}

export function createFcmSender({ serviceAccount, url }: FcmOptions): PushSender {
  const sendUrl = `${url}/v1/projects/${serviceAccount.project_id}/messages:send`;
  const authClient = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: SCOPE,
    transporterOptions: {
      timeout: PUSH_TIMEOUT_MS,
      // The client itself ignores the key file's `token_uri`.
      fetchImplementation: (_url, request) => fetch(serviceAccount.token_uri, request),
    },
  });

  return {
    async send(message, nowMs) {
      try {
        const { token } = await authClient.getAccessToken();
        const body = { message: createFcmMessage(message, nowMs) };
        return await classifyResponse(await postJson(sendUrl, token ?? '', body));
      } catch (error) {
        return {
          outcome: 'unavailable',
          reason: String(error),
          retryAfterMs: DEFAULT_RETRY_AFTER_MS,
        };
      }
    },
    close: () => Promise.resolve(),
  };
}
