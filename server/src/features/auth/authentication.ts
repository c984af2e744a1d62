import type { Request } from 'express';
import { timingSafeEqual } from 'node:crypto';

import { hashToken } from './hashing';
import type { Session } from './sessionStore';
import type { AppContext } from '../../context';
import type { Endpoint } from '../../http/endpoint';
import { ProblemError, UNAUTHORIZED } from '../../http/problems';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

function isSameSecret(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(first)), Buffer.from(hashToken(second)));
}

/** Throws the `unauthorized` problem unless `request` carries `credential`. */
export async function authenticateRequest(
  { config, sessionStore }: AppContext,
  credential: Endpoint['credential'],
  request: Request,
): Promise<Session | undefined> {
  if (credential === 'none') return undefined;
  const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
  if (!token) throw new ProblemError(UNAUTHORIZED);

  if (credential === 'operations') {
    if (!isSameSecret(token, config.OPERATIONS_API_KEY)) throw new ProblemError(UNAUTHORIZED);
    return undefined;
  }
  const session = await sessionStore.find(token);
  if (!session) throw new ProblemError(UNAUTHORIZED);
  return session;
}
