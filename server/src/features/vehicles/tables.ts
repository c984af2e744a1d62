import type { SegmentTimer, VehiclePosition } from '@tukki/transit';

export interface VehicleTables {
  /** Each vehicle's newest position. */
  vehicles: {
    id: string;
    line_id: string;
    reported_at: Date;
    position: VehiclePosition;
    segment_timer: SegmentTimer | null;
  };
  segment_samples: {
    direction_id: string;
    from_stop_id: string;
    to_stop_id: string;
    /** Oldest first. */
    samples_seconds: number[];
  };
}
