import { fireEvent, screen } from '@testing-library/react-native';

import * as listRowModule from '@/components/ui/ListRow';
import { useDeviceState } from '@/dev/controls/deviceState';
import {
  createTestTimetable,
  matchReports,
  parseEventTime,
  TOMORROW,
} from '@/packages/transit/src/testing/fixtures';
import { toggleFavourite } from '@/stores/favouritesStore';
import { createProblem } from '@/testing/fakeApi';
import { createTestFeed } from '@/testing/feed';
import { getSpokenLabels, renderScreen, setPhonePosition } from '@/testing/screens';
import { advanceTime, setOnline, setUpTestPhone } from '@/testing/testPhone';

import { HomeScreen } from './HomeScreen';

const phone = setUpTestPhone();

const DEPARTURE_PATTERN = /^Line \w+ to /;

afterEach(() => jest.restoreAllMocks());

async function renderHomeWithFavourite() {
  toggleFavourite('L1');
  await renderScreen(phone, HomeScreen);
}

describe('a favourite line', () => {
  it('departs from its own nearest stop, named, when another stop is nearer', async () => {
    phone.api.feed = createTestFeed([{}], { S1: [0], S2: [3000], S3: [6000], S4: [2500] });
    setPhonePosition(2500);

    await renderHomeWithFavourite();

    expect(getSpokenLabels(DEPARTURE_PATTERN)).toEqual([
      'Line L1 to Arena, in 10 minutes, scheduled, From Stop S2',
    ]);
  });

  it('departs from its first stop, named, without a position', async () => {
    jest.setSystemTime(parseEventTime('10:05'));
    useDeviceState.setState({ locationAccess: 'denied' });

    await renderHomeWithFavourite();

    expect(getSpokenLabels(DEPARTURE_PATTERN)).toEqual([
      'Line L1 to Arena, in 15 minutes, scheduled, From Stop S1',
    ]);
  });

  it('rounds the time to leave down', async () => {
    jest.setSystemTime(parseEventTime('10:13:30'));
    setPhonePosition(260);

    await renderHomeWithFavourite();

    expect(screen.getByText('Leave in 2 min · then 10:40, 11:00')).toBeOnTheScreen();
  });

  it('advises the following shuttle when the next one is too soon to walk to', async () => {
    jest.setSystemTime(parseEventTime('10:18'));
    setPhonePosition(260);

    await renderHomeWithFavourite();

    expect(screen.getByText('Leave in 18 min for the 10:40 · then 11:00, 11:20')).toBeOnTheScreen();
  });

  it('finds a shuttle within walking reach on a frequent line', async () => {
    phone.api.feed = createTestFeed([{ services: [{ headwayMin: 2 }] }]);
    setPhonePosition(-700);

    await renderHomeWithFavourite();

    expect(screen.getByText('Leave in 1 min for the 10:10 · then 10:12, 10:14')).toBeOnTheScreen();
  });

  it('does not advise the following shuttle to a rider who stands at the stop', async () => {
    jest.setSystemTime(parseEventTime('10:19:30'));
    setPhonePosition(20);

    await renderHomeWithFavourite();

    expect(screen.getByText('Then 10:40, 11:00')).toBeOnTheScreen();
  });

  it('gives no walking advice far from every stop', async () => {
    jest.setSystemTime(parseEventTime('10:05'));
    setPhonePosition(-12_000);

    await renderHomeWithFavourite();

    expect(screen.getByText('Stop S1 · 12 km')).toBeOnTheScreen();
    expect(screen.getByText('Then 10:40, 11:00')).toBeOnTheScreen();
  });

  it('shows each direction that leaves from the stop', async () => {
    phone.api.feed = createTestFeed([
      {},
      {
        id: 'L1-in',
        headsign: 'Village',
        stopIds: ['S3', 'S2', 'S1'],
        services: [{ firstDeparture: '07:05' }],
      },
    ]);
    setPhonePosition(3000);

    await renderHomeWithFavourite();

    expect(getSpokenLabels(DEPARTURE_PATTERN)).toEqual([
      'Line L1 to Arena, in 10 minutes, scheduled, From Stop S2',
      'Line L1 to Village, in 15 minutes, scheduled',
    ]);
  });

  it('includes the direction that leaves from the stop across the road', async () => {
    phone.api.feed = createTestFeed(
      [
        {},
        {
          id: 'L1-in',
          headsign: 'Village',
          stopIds: ['S3', 'S4', 'S1'],
          services: [{ firstDeparture: '07:05' }],
        },
      ],
      { S1: [0], S2: [3000], S3: [6000], S4: [3000, 30] },
    );
    setPhonePosition(3000);

    await renderHomeWithFavourite();

    expect(getSpokenLabels(DEPARTURE_PATTERN)[1]).toBe(
      'Line L1 to Village, in 15 minutes, scheduled, From Stop S4',
    );
  });

  it('gives the next departure and its day after the end of service', async () => {
    phone.api.feed = createTestFeed([{ services: [{}, { date: TOMORROW }] }]);
    jest.setSystemTime(parseEventTime('23:00'));
    setPhonePosition(0);

    await renderHomeWithFavourite();

    expect(getSpokenLabels(DEPARTURE_PATTERN)).toEqual([
      'Line L1 to Arena, tomorrow at 07:00, scheduled, From Stop S1',
    ]);
    expect(screen.getByText('No more shuttles today')).toBeOnTheScreen();
  });

  it('is omitted once it has left the feed', async () => {
    toggleFavourite('L9');

    await renderScreen(phone, HomeScreen);

    expect(screen.getByText('Star a line')).toBeOnTheScreen();
  });
});

describe('a vehicles poll', () => {
  it('renders again only the favourite whose time changed', async () => {
    const lines = [{}, { lineId: 'L2' }, { lineId: 'L3' }];
    const timetable = createTestTimetable(lines);
    phone.api.feed = createTestFeed(lines);
    const otherBus = { time: '10:00', eastMeters: 1500, vehicleId: 'bus-2', directionId: 'L2-out' };
    phone.api.vehicles = matchReports(timetable, [{ time: '10:00', eastMeters: 1500 }, otherBus]);
    setPhonePosition(3000);
    toggleFavourite('L2');
    await renderHomeWithFavourite();
    await advanceTime(15_000);
    const rowSpy = jest.spyOn(listRowModule, 'ListRow');

    phone.api.vehicles = matchReports(timetable, [
      { time: '10:00:15', eastMeters: 2100 },
      otherBus,
    ]);
    await advanceTime(5000);

    expect(rowSpy.mock.calls.map(([props]) => props.spokenLabel)).toEqual([
      'Line L1 to Arena, in 3 minutes, live, From Stop S2',
    ]);
  });
});

describe('the other lines', () => {
  it.each([
    ['06:00', 'Every 20 min · from 07:00'],
    ['10:00', 'Every 20 min · until 22:00'],
    ['23:00', 'Next shuttle tomorrow at 07:00'],
  ])('at %s read "%s"', async (time, expectedText) => {
    phone.api.feed = createTestFeed([{ services: [{}, { date: TOMORROW }] }]);
    jest.setSystemTime(parseEventTime(time));

    await renderScreen(phone, HomeScreen);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('give no closing time for a line that runs all night', async () => {
    const allDay = { firstDeparture: '00:00', lastDeparture: '23:40' };
    phone.api.feed = createTestFeed([{ services: [allDay, { ...allDay, date: TOMORROW }] }]);

    await renderScreen(phone, HomeScreen);

    expect(screen.getByText('Every 20 min · day and night')).toBeOnTheScreen();
  });

  it('mount only the rows near the viewport in a network of 400 lines', async () => {
    phone.api.feed = createTestFeed(
      Array.from({ length: 400 }, (_, index) => ({ lineId: `L${index}` })),
    );

    await renderScreen(phone, HomeScreen);

    expect(getSpokenLabels(/^Add line/)).toContain('Add line L0 to favourites');
    expect(getSpokenLabels(/^Add line/).length).toBeLessThan(100);
  });
});

describe('without a fresh feed', () => {
  it('keeps the lines and says when they were updated', async () => {
    await renderScreen(phone, HomeScreen);

    await setOnline(false);

    expect(screen.getByText('Last updated 10:00')).toBeOnTheScreen();
    expect(screen.getByText('Every 20 min · until 22:00')).toBeOnTheScreen();
  });

  it('loads the lines on Retry after a failure without a cache', async () => {
    const serveFeed = phone.api.routes['GET /feed']!;
    phone.api.routes['GET /feed'] = createProblem(500);
    await renderScreen(phone, HomeScreen);

    phone.api.routes['GET /feed'] = serveFeed;
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await advanceTime();

    expect(screen.getByText('All lines')).toBeOnTheScreen();
  });
});
