import type { Tracking } from '@tukki/transit';

import type { components } from '@/models/api.generated';

import { apiClient } from './api/client';
import { ApiError } from './api/errors';
import type { NotificationService, PushDevice } from './notifications';

const TRACKINGS_URL = '/trackings';

export type PushTokens = components['schemas']['TrackingTokens'];
type TrackingRequest = components['schemas']['TrackingRequest'];

/** Hands trackings over to the backend, which sends the pushes. Calls reject with `ApiError`. */
export interface PushGateway {
  /** Resolves to null when the device cannot receive pushes. */
  registerDevice: () => Promise<PushDevice | null>;
  /** Idempotent. Resolves to the tracking as the backend holds it. */
  startTracking: (request: TrackingRequest) => Promise<Tracking>;
  /** Idempotent. */
  stopTracking: (id: string) => Promise<void>;
  updateTokens: (id: string, tokens: PushTokens) => Promise<void>;
  /** Resolves to the session's trackings. One that has ended is absent. */
  listTrackings: () => Promise<Tracking[]>;
}

export function createPushGateway(notifications: NotificationService): PushGateway {
  return {
    registerDevice: notifications.getPushDevice,
    async startTracking(request) {
      return (await apiClient.post<Tracking>(TRACKINGS_URL, request)).data;
    },
    async stopTracking(id) {
      await apiClient.delete(`${TRACKINGS_URL}/${id}`);
    },
    async updateTokens(id, tokens) {
      await apiClient.patch(`${TRACKINGS_URL}/${id}`, tokens);
    },
    async listTrackings() {
      const { data } = await apiClient.get<Tracking[]>(TRACKINGS_URL);
      if (!Array.isArray(data)) throw new ApiError('invalid_response', TRACKINGS_URL);
      return data;
    },
  };
}
