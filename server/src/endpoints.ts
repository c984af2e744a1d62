import { AIRPORT_ENDPOINTS } from './features/airport/schemas';
import { ASSISTANT_ENDPOINTS } from './features/assistant/schemas';
import { AUTH_ENDPOINTS } from './features/auth/schemas';
import { FEED_ENDPOINTS } from './features/feed/schemas';
import { HEALTH_ENDPOINTS } from './features/health/schemas';
import { TRACKING_ENDPOINTS } from './features/trackings/schemas';
import { VEHICLE_ENDPOINTS } from './features/vehicles/schemas';
import type { Endpoint } from './http/endpoint';

export const ENDPOINTS: Endpoint[] = [
  AUTH_ENDPOINTS,
  FEED_ENDPOINTS,
  VEHICLE_ENDPOINTS,
  TRACKING_ENDPOINTS,
  ASSISTANT_ENDPOINTS,
  AIRPORT_ENDPOINTS,
  HEALTH_ENDPOINTS,
].flatMap((endpoints) => Object.values<Endpoint>(endpoints));
