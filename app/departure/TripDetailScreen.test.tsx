import { render, screen } from '@testing-library/react-native';

import {
  createSingleTrip,
  createTestTimetable,
  matchReports,
  parseEventTime,
} from '@/packages/transit/src/testing/fixtures';
import { createProblem } from '@/testing/fakeApi';
import { createTestFeed } from '@/testing/feed';
import { advanceTime, setUpTestPhone } from '@/testing/testPhone';

import { TripDetailScreen } from './TripDetailScreen';

const phone = setUpTestPhone();

const STOPS = { S1: [0], S2: [3000], S3: [3000, 200], S4: [9000] };
const LINES = [
  { stopIds: ['S1', 'S2'], services: [createSingleTrip('09:55')] },
  { lineId: 'L2', stopIds: ['S3', 'S4'], services: [createSingleTrip('10:10')] },
];

function createLeg(directionId, stopIds, time) {
  const tripStartMs = parseEventTime(time);
  return { directionId, boardStopIndex: 0, stopIds, tripStartMs, vehicleId: null };
}

/** Opens, at 10:00, a trip whose first bus left at 09:55. */
async function openTrip() {
  const journey = {
    legs: [createLeg('L1-out', ['S1', 'S2'], '09:55'), createLeg('L2-out', ['S3', 'S4'], '10:10')],
    footpath: { toStopId: 'S3', distanceMeters: 200, walkingMinutes: 3 },
  };
  await phone.signIn();
  render(<TripDetailScreen route={{ params: { journey } }} />, { wrapper: phone.wrapper });
  await advanceTime();
}

beforeEach(() => {
  phone.api.feed = createTestFeed(LINES, STOPS);
});

it('keeps the stop to get off at while the rider is on board', async () => {
  await openTrip();

  expect(screen.getByLabelText('Stop S2, 10:05, Get off here')).toBeOnTheScreen();
});

it('describes the walk of a change', async () => {
  await openTrip();

  expect(screen.getByText(/^200\sm · 3\smin · 5\smin to change$/)).toBeOnTheScreen();
});

it('offers to track the second bus once the first has left', async () => {
  await openTrip();

  expect(screen.getByRole('button', { name: 'Track this L2' })).toBeOnTheScreen();
});

it('warns when a delay threatens the change', async () => {
  phone.api.vehicles = matchReports(createTestTimetable(LINES, STOPS), [
    { time: '09:54', eastMeters: 0 },
    { time: '10:00', eastMeters: 200 },
  ]);

  await openTrip();

  expect(screen.getByText(/^You may miss this connection/)).toBeOnTheScreen();
});

it("shows the notice of the second bus's line", async () => {
  const validUntil = '2026-11-04T00:00:00Z';
  phone.api.feed.notices = [
    { id: 'N1', text_fr: 'Travaux', text_en: 'Roadworks', validUntil, lineIds: ['L2'] },
  ];

  await openTrip();

  expect(screen.getByText('Roadworks')).toBeOnTheScreen();
});

it('says so when the vehicles poll fails', async () => {
  phone.api.routes['GET /vehicles'] = createProblem(500);

  await openTrip();

  expect(await screen.findByText('Live times can’t be updated')).toBeOnTheScreen();
});

it('says so when the timetable no longer has the trip', async () => {
  phone.api.feed = createTestFeed(LINES.slice(0, 1), STOPS);

  await openTrip();

  expect(screen.getByText('This trip no longer runs')).toBeOnTheScreen();
});
