import { randomUUID } from 'node:crypto';

import { createReport, SEGMENT_METERS } from '../../vehicles/testing/positions';
import type { TrackingRequest } from '../schemas';

const UNMEASURED_SPEED_MPS = 5;

/** Returns a request to track line L1 at S2, where a trip is planned 11 min after its start. */
export function createTrackingRequest(overrides: Partial<TrackingRequest> = {}): TrackingRequest {
  return {
    id: randomUUID(),
    type: 'line',
    lineId: 'L1',
    directionId: 'L1-out',
    vehicleId: null,
    stopId: 'S2',
    stopIndex: 1,
    leadMin: 5,
    locale: 'en',
    platform: 'ios',
    pushToken: 'aa01',
    liveActivityToken: 'bb01',
    ...overrides,
  };
}

/** Returns a report of bus B1 `etaSeconds` before S2; a negative value is past it. */
export function createApproachReport(time: string, etaSeconds: number, overrides = {}) {
  return createReport(time, SEGMENT_METERS - etaSeconds * UNMEASURED_SPEED_MPS, overrides);
}
