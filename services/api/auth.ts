import type { paths } from '@/models/api.generated';
import type { Session } from '@/models/session';

import { apiClient, formatAuthorization } from './client';
import { ApiError } from './errors';

const SIGN_IN_URL = '/auth/accreditation';

type SignInResponse =
  paths[typeof SIGN_IN_URL]['post']['responses'][200]['content']['application/json'];

export async function createSession(accreditationNumber: string): Promise<Session> {
  const { data } = await apiClient.post<SignInResponse>(SIGN_IN_URL, { accreditationNumber });
  if (!data.token) throw new ApiError('invalid_response', SIGN_IN_URL);
  return { accreditationNumber, token: data.token, expiresAt: data.expiresAt };
}

/** Revokes `token` and ends its trackings. */
export async function deleteSession(token: string): Promise<void> {
  await apiClient.delete('/auth/session', {
    headers: { Authorization: formatAuthorization(token) },
  });
}
