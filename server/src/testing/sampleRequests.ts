import { createTestTimetable } from './fixtures';
import type { PushSenders } from '../features/push/messages';

const SAMPLE_ID = '00000000-0000-4000-8000-000000000001';
export const SAMPLE_SECRETS = {
  accreditationNumber: 'ZQ7SECRET9',
  question: 'when is the next shuttle to the xylophone hall',
  pushToken: 'a1'.repeat(32),
  liveActivityToken: 'b2'.repeat(32),
};

const { accreditationNumber, question, pushToken, liveActivityToken } = SAMPLE_SECRETS;
const direction = { lineId: 'L1', directionId: 'L1-out' };

/** By operation id, a body that is valid with the test timetable and clock. */
export const SAMPLE_BODIES: Record<string, object> = {
  signIn: { accreditationNumber },
  reportPositions: {
    positions: [
      {
        ...direction,
        vehicleId: 'B1',
        lat: 14.701,
        lon: -17.2,
        timestamp: '2026-11-02T10:00:00Z',
        nextStopId: 'S2',
      },
    ],
  },
  startTracking: {
    ...direction,
    id: SAMPLE_ID,
    type: 'line',
    vehicleId: null,
    stopId: 'S2',
    stopIndex: 1,
    leadMin: 5,
    locale: 'en',
    platform: 'ios',
    pushToken,
    liveActivityToken,
    plannedDepartureAt: null,
    alertedAt: null,
  },
  updateTracking: { pushToken, liveActivityToken },
  askAssistant: { question, locale: 'en', extract: createTestTimetable() },
};

export const ACCEPTING_PUSH_SENDERS: PushSenders = {
  ios: { send: async () => ({ outcome: 'sent' }), close: async () => {} },
};

export function getSamplePath({ path }: { path: string }) {
  return path.replace('{id}', SAMPLE_ID);
}
