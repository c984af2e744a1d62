import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';

import type { Session } from './sessionStore';

const MIN_QUERY_INTERVAL_MS = 2;

/** A prepared statement, since it is the server's most frequent query. */
const SELECT_SESSIONS = {
  name: 'selectSessions',
  text: `
    SELECT id, token_hash AS "tokenHash", accreditation_hash AS "accreditationHash",
      expires_at AS "expiresAt"
    FROM sessions WHERE token_hash = ANY($1)`,
};

type SessionLoader = (tokenHash: string) => Promise<Session | undefined>;

/**
 * Riders poll less often than cached sessions expire, so most requests need a lookup. Lookups that
 * arrive within `MIN_QUERY_INTERVAL_MS` share a query, which makes each cheaper as the load rises.
 */
export function createSessionLoader(pool: pg.Pool): SessionLoader {
  const pendingHashes: string[] = [];
  let pendingBatch: Promise<Map<string, Session>> | undefined;
  let nextQueryAtMs = 0;

  async function loadBatch(): Promise<Map<string, Session>> {
    const delayMs = nextQueryAtMs - performance.now();
    await (delayMs > 0 ? sleep(delayMs) : setImmediate());
    nextQueryAtMs = performance.now() + MIN_QUERY_INTERVAL_MS;
    pendingBatch = undefined;
    const { rows } = await pool.query<Session>({
      ...SELECT_SESSIONS,
      values: [pendingHashes.splice(0)],
    });
    return new Map(rows.map((session) => [session.tokenHash, session]));
  }

  return async (tokenHash) => {
    pendingHashes.push(tokenHash);
    pendingBatch ??= loadBatch();
    return (await pendingBatch).get(tokenHash);
  };
}
