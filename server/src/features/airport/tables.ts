import type { Generated } from 'kysely';

export interface AirportTables {
  airport_trips: {
    id: Generated<string>;
    accreditation_hash: string;
    date: string;
    /** `HH:MM` or `HH:MM:SS`, in event time. */
    time: string;
    pickup_stop_id: string;
    confirmed_at: Date | null;
  };
}
