import { MS_PER_DAY, MS_PER_SECOND } from '@tukki/transit';

import { createToken, hashToken } from './hashing';
import { createSessionLoader } from './sessionLoader';
import { createTimedCache } from '../../common/timedCache';
import type { Dependencies } from '../../context';

/** The longest that a process accepts a revoked token. */
const SESSION_MAX_AGE_MS = 4 * MS_PER_SECOND;
const MAX_CACHED_SESSION_COUNT = 5000;

export interface Session {
  id: string;
  tokenHash: string;
  accreditationHash: string;
  expiresAt: Date;
}

export interface SessionStore {
  create: (accreditationHash: string) => Promise<{ token: string; expiresAt: Date }>;
  /** Returns undefined when `token` is unknown, revoked or expired. */
  find: (token: string) => Promise<Session | undefined>;
  delete: (session: Session) => Promise<void>;
  deleteExpired: () => Promise<void>;
}

export function createSessionStore({ config, database, pool, clock }: Dependencies): SessionStore {
  const cache = createTimedCache<Session | undefined>({
    clock,
    maxAgeMs: SESSION_MAX_AGE_MS,
    maxEntryCount: MAX_CACHED_SESSION_COUNT,
  });

  const loadSession = createSessionLoader(pool);

  return {
    async create(accreditationHash) {
      const token = createToken();
      const expiresAt = new Date(clock.getNowMs() + config.SESSION_TTL_DAYS * MS_PER_DAY);
      await database
        .insertInto('sessions')
        .values({
          accreditation_hash: accreditationHash,
          token_hash: hashToken(token),
          expires_at: expiresAt,
        })
        .execute();
      return { token, expiresAt };
    },
    async find(token) {
      const tokenHash = hashToken(token);
      const session = await cache.get(tokenHash, () => loadSession(tokenHash));
      return session && session.expiresAt.getTime() > clock.getNowMs() ? session : undefined;
    },
    async delete({ id, tokenHash }) {
      await database.deleteFrom('sessions').where('id', '=', id).execute();
      cache.delete(tokenHash);
    },
    async deleteExpired() {
      const now = new Date(clock.getNowMs());
      await database.deleteFrom('sessions').where('expires_at', '<=', now).execute();
    },
  };
}
