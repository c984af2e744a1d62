import { deleteSession } from '@/services/api/auth';
import { hasErrorKind } from '@/services/api/errors';
import type { SecureStorage } from '@/services/secureStorage';
import { createStoredValue, type StoredValue } from '@/services/storage/storedValue';

function getStoredTokens(secureStorage: SecureStorage): StoredValue<string[]> {
  return createStoredValue(secureStorage, { name: 'pendingRevocations', version: 1 });
}

/** Keeps `token` until the server has revoked it, which also stops its pushes. Never rejects. */
export async function queueRevocation(secureStorage: SecureStorage, token: string): Promise<void> {
  const storedTokens = getStoredTokens(secureStorage);
  try {
    await storedTokens.write([...((await storedTokens.read()) ?? []), token]);
  } catch {
    // On a full disk the revocation gets this one attempt.
    deleteSession(token).catch(() => undefined);
  }
}

/** Never rejects. A token that could not be revoked stays queued. */
export async function sendPendingRevocations(secureStorage: SecureStorage): Promise<void> {
  const storedTokens = getStoredTokens(secureStorage);
  try {
    for (const token of (await storedTokens.read()) ?? []) {
      await deleteSession(token).catch((error: unknown) => {
        if (!hasErrorKind(error, 'unauthorized')) throw error;
      });
      const remainingTokens = (await storedTokens.read())?.filter((other) => other !== token);
      await (remainingTokens?.length ? storedTokens.write(remainingTokens) : storedTokens.remove());
    }
  } catch {
    // The next launch, return to the foreground or reconnection tries again.
  }
}
