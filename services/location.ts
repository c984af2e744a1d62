import type { Coordinates } from '@tukki/transit';

/**
 * `denied` can be asked again; `blocked` can change only in the phone's settings.
 * `approximate` is a grant without precise location.
 */
export type LocationAccess =
  'undetermined' | 'denied' | 'blocked' | 'services_off' | 'approximate' | 'granted';

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission dialog. */
  requestPermission(): Promise<void>;
  /** Opens the settings in which the rider can turn `access` into `granted`. */
  openSettings(access: LocationAccess): Promise<void>;
  /** Reports foreground positions until the returned function is called. */
  watchPosition(onPosition: (position: Coordinates) => void): () => void;
}
