import { screen } from '@testing-library/react-native';

import * as listRowModule from '@/components/ui/ListRow';
import {
  createTestTimetable,
  matchReports,
  parseEventTime,
  TOMORROW,
} from '@/packages/transit/src/testing/fixtures';
import { createProblem } from '@/testing/fakeApi';
import { createTestFeed } from '@/testing/feed';
import { getSpokenLabels, renderScreen } from '@/testing/screens';
import { advanceTime, setUpTestPhone } from '@/testing/testPhone';

import { StopDetailScreen } from './StopDetailScreen';

const phone = setUpTestPhone();

const DIRECTION_PATTERN = /^Line \w+ to \w+(, Ends at .*)?$/;
const DEPARTURE_PATTERN = /, (live|scheduled)/;

afterEach(() => jest.restoreAllMocks());

async function renderStop(stopId: string) {
  await renderScreen(phone, StopDetailScreen, { stopId });
}

it('lists the next three departures of a line', async () => {
  await renderStop('S2');

  expect(getSpokenLabels(DEPARTURE_PATTERN)).toEqual([
    'Line L1 to Arena, in 10 minutes, scheduled',
    'Line L1 to Arena, in 30 minutes, scheduled',
    'Line L1 to Arena, in 50 minutes, scheduled',
  ]);
});

it('lists only the directions that leave from a terminus', async () => {
  phone.api.feed = createTestFeed([
    {},
    { id: 'L1-in', headsign: 'Village', stopIds: ['S3', 'S2', 'S1'] },
  ]);

  await renderStop('S3');

  expect(getSpokenLabels(DIRECTION_PATTERN)).toEqual(['Line L1 to Village']);
});

it('offers no departure and no alert where the direction allows no pickup', async () => {
  phone.api.feed = createTestFeed([{ noPickupStopIndexes: [1] }]);

  await renderStop('S2');

  expect(screen.getByText('No shuttle leaves from here')).toBeOnTheScreen();
  expect(screen.queryByText('Alert me')).toBeNull();
});

it('counts down by the server clock when the phone clock is 4 min fast', async () => {
  jest.setSystemTime(parseEventTime('10:21'));
  phone.api.clockOffsetMs = -240_000;

  await renderStop('S1');

  expect(getSpokenLabels(DEPARTURE_PATTERN)[0]).toBe('Line L1 to Arena, in 3 minutes, scheduled');
});

it('tags the last shuttle of the day, then gives the day of the next ones', async () => {
  phone.api.feed = createTestFeed([{ services: [{}, { date: TOMORROW }] }]);
  jest.setSystemTime(parseEventTime('21:50'));

  await renderStop('S1');

  expect(getSpokenLabels(DEPARTURE_PATTERN).slice(0, 2)).toEqual([
    'Line L1 to Arena, in 10 minutes, scheduled, last shuttle',
    'Line L1 to Arena, tomorrow at 07:00, scheduled',
  ]);
});

it('merges the stop patterns that share a destination', async () => {
  phone.api.feed = createTestFeed([
    {},
    { id: 'L1-express', stopIds: ['S1', 'S3'], services: [{ firstDeparture: '07:05' }] },
  ]);

  await renderStop('S1');

  expect(getSpokenLabels(DEPARTURE_PATTERN)).toEqual([
    'Line L1 to Arena, now, scheduled',
    'Line L1 to Arena, in 5 minutes, scheduled',
    'Line L1 to Arena, in 20 minutes, scheduled',
  ]);
});

it('heads merged stop patterns with their shortest headsign', async () => {
  const services = [{ firstDeparture: '10:05' }];
  phone.api.feed = createTestFeed([
    {},
    { id: 'L1-short', headsign: 'Arena (from S2)', stopIds: ['S2', 'S3'], services },
  ]);

  await renderStop('S2');

  expect(screen.getByText('To Arena')).toBeOnTheScreen();
});

it('does not tag the last trip of a pattern while another one continues the same way', async () => {
  phone.api.feed = createTestFeed([
    {},
    {
      id: 'L1-short',
      headsign: 'Arena (short)',
      stopIds: ['S2', 'S3'],
      services: [{ firstDeparture: '10:15', lastDeparture: '10:15' }],
    },
  ]);

  await renderStop('S2');

  expect(getSpokenLabels(DEPARTURE_PATTERN)).toEqual([
    'Line L1 to Arena, in 10 minutes, scheduled',
    'Line L1 to Arena (short), in 15 minutes, scheduled',
    'Line L1 to Arena, in 30 minutes, scheduled',
  ]);
});

it('names the last stop of two patterns that share only a headsign', async () => {
  phone.api.feed = createTestFeed([{}, { id: 'L1-short', stopIds: ['S1', 'S2'] }]);

  await renderStop('S1');

  expect(getSpokenLabels(DIRECTION_PATTERN)).toEqual([
    'Line L1 to Arena, Ends at Stop S3',
    'Line L1 to Arena, Ends at Stop S2',
  ]);
});

it('shows the planned time beside a live time that differs from it', async () => {
  phone.api.vehicles = matchReports(createTestTimetable(), [{ time: '10:06', eastMeters: 600 }]);
  jest.setSystemTime(parseEventTime('10:06'));

  await renderStop('S2');

  expect(getSpokenLabels(DEPARTURE_PATTERN)[0]).toBe(
    'Line L1 to Arena, in 8 minutes, live, Planned 10:10',
  );
});

it('renders again only the card whose time changed in a vehicles poll', async () => {
  const lines = [{}, { lineId: 'L2' }];
  phone.api.feed = createTestFeed(lines);
  await renderStop('S2');
  await advanceTime(15_000);
  const rowSpy = jest.spyOn(listRowModule, 'ListRow');

  phone.api.vehicles = matchReports(createTestTimetable(lines), [
    { time: '10:00:15', eastMeters: 600 },
  ]);
  await advanceTime(5000);

  expect(rowSpy.mock.calls.map(([props]) => props.spokenLabel)).toEqual(['Line L1 to Arena']);
});

it('keeps the scheduled times and offers Retry when the vehicles poll fails', async () => {
  phone.api.routes['GET /vehicles'] = createProblem(500);

  await renderStop('S2');

  expect(await screen.findByText('Live times can’t be updated')).toBeOnTheScreen();
  expect(getSpokenLabels(DEPARTURE_PATTERN)).toHaveLength(3);
});

it('says so when the stop has left the feed', async () => {
  await renderStop('S9');

  expect(screen.getByText('This stop is no longer served')).toBeOnTheScreen();
});
