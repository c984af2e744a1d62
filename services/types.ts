import type { LocationService } from './location';
import type { NetworkService } from './network';
import type { SecureStorage } from './secureStorage';

/** What an entry point hands to `App`: native implementations, or stand-ins in dev and tests. */
export interface AppServices {
  apiUrl: string;
  location: LocationService;
  network: NetworkService;
  secureStorage: SecureStorage;
}
