import { MS_PER_SECOND } from '@tukki/transit';
import { JWT } from 'google-auth-library';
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

const errorBodySchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

async function classifyFailure(response: Response): Promise<PushResult> {
  const { status, headers } = response;
  const body = errorBodySchema.safeParse(await response.json().catch(() => null)).data;
  const errorCode = body?.error.details.find((detail) => detail.errorCode)?.errorCode;
  const reason = errorCode ?? `HTTP ${status}`;
  if (reason === 'UNREGISTERED') return { outcome: 'dead_token', reason };
  if (status !== 429 && status < 500) return { outcome: 'rejected', reason };

  const defaultMs = status === 429 ? QUOTA_RETRY_AFTER_MS : DEFAULT_RETRY_AFTER_MS;
  const retryAfterMs = Number(headers.get('retry-after')) * MS_PER_SECOND || defaultMs;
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
        const response = await fetch(sendUrl, {
          method: 'POST',
          headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
          body: JSON.stringify({ message: createFcmMessage(message, nowMs) }),
          signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
        });
        if (!response.ok) return await classifyFailure(response);
        // The connection is reused only once the body has been read.
        await response.arrayBuffer();
        return { outcome: 'sent' };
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
