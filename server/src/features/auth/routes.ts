import { hashWithKey } from './hashing';
import { AUTH_ENDPOINTS, UNKNOWN_ACCREDITATION } from './schemas';
import { createSignInLimiter } from './signInLimiter';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { createRoute, type Route } from '../../http/endpoint';
import { ProblemError } from '../../http/problems';

const FOREIGN_KEY_VIOLATION = '23503';

async function isAccredited(database: Database, accreditationHash: string): Promise<boolean> {
  const row = await database
    .selectFrom('accreditations')
    .select('accreditation_hash')
    .where('accreditation_hash', '=', accreditationHash)
    .executeTakeFirst();
  return row !== undefined;
}

export function createAuthRoutes(context: AppContext): Route[] {
  const { config, database, sessionStore } = context;
  const failureLimiter = createSignInLimiter(context);

  return [
    createRoute(AUTH_ENDPOINTS.signIn, async ({ body, getClientAddress }) => {
      const clientAddress = getClientAddress() ?? '';
      const hash = hashWithKey(body.accreditationNumber, config.ACCREDITATION_HASH_KEY);
      if (!(await isAccredited(database, hash))) {
        await failureLimiter.consume(clientAddress);
        throw new ProblemError(UNKNOWN_ACCREDITATION);
      }
      // Checked after the lookup, so that guesses sent in parallel with this one have been counted.
      await failureLimiter.assertAvailable(clientAddress);
      const { token, expiresAt } = await sessionStore.create(hash).catch((error) => {
        // The number has been revoked since the lookup.
        throw error.code === FOREIGN_KEY_VIOLATION
          ? new ProblemError(UNKNOWN_ACCREDITATION)
          : error;
      });
      return { token, expiresAt: expiresAt.toISOString() };
    }),
    createRoute(AUTH_ENDPOINTS.signOut, ({ session }) => sessionStore.delete(session)),
  ];
}
