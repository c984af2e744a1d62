import {
  getCallStopId,
  getStop,
  type Departure,
  type Stop,
  type StopCall,
  type Timetable,
} from '@tukki/transit';

import { useFleetStore } from '@/stores/fleetStore';
import { evaluateRecord } from '@/stores/tracking/evaluation';
import type { TrackingRecord } from '@/stores/tracking/trackingStore';

import { useNow } from '../useNow';

export interface TrackingView {
  call: StopCall;
  stop: Stop;
  /** Null once the bus has left. */
  departure: Departure | null;
  nowMs: number;
}

/** Returns null when the tracked stop has left the timetable. `TrackingController` does the polling. */
export function useTrackingView(record: TrackingRecord, timetable: Timetable): TrackingView | null {
  const fleet = useFleetStore();
  const nowMs = useNow();
  const { call, departure } = evaluateRecord(record, { schedule: timetable, fleet, nowMs });
  return call && { call, stop: getStop(timetable, getCallStopId(call)), departure, nowMs };
}
