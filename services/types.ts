import type { LiveActivityService } from './liveActivity';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { PushGateway } from './pushGateway';
import type { SecureStorage } from './secureStorage';

/** What an entry point hands to `App`: native implementations, or stand-ins in dev and tests. */
export interface AppServices {
  apiUrl: string;
  liveActivity: LiveActivityService;
  location: LocationService;
  map: MapService;
  network: NetworkService;
  notifications: NotificationService;
  pushGateway: PushGateway;
  secureStorage: SecureStorage;
}
