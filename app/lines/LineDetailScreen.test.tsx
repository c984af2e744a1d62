import { fireEvent, screen } from '@testing-library/react-native';

import * as stopRailModule from '@/components/transit/StopRail';
import {
  createTestTimetable,
  matchReports,
  parseEventTime,
  TOMORROW,
} from '@/packages/transit/src/testing/fixtures';
import { createTestFeed } from '@/testing/feed';
import { getSpokenLabels, renderScreen, setPhonePosition } from '@/testing/screens';
import { advanceTime, setUpTestPhone } from '@/testing/testPhone';

import { LineDetailScreen } from './LineDetailScreen';

const phone = setUpTestPhone();

const RAIL_PATTERN = /^(Stop S|Bus )/;
const TIMETABLE_PATTERN = /^\d\d:\d\d/;
const RETURN_DIRECTION = { id: 'L1-in', headsign: 'Village', stopIds: ['S3', 'S2', 'S1'] };

beforeEach(() => setPhonePosition(-12_000));
afterEach(() => jest.restoreAllMocks());

function renderLine(lineId = 'L1') {
  return renderScreen(phone, LineDetailScreen, { lineId });
}

describe('the timetable', () => {
  it('ends at the last real departure', async () => {
    phone.api.feed = createTestFeed([{ services: [{ lastDeparture: '08:00', headwayMin: 25 }] }]);
    jest.setSystemTime(parseEventTime('07:10'));

    await renderLine();

    expect(getSpokenLabels(TIMETABLE_PATTERN)).toEqual([
      '07:00, passed',
      '07:25, next departure',
      '07:50',
    ]);
    expect(screen.getByLabelText('Last, 07:50')).toBeOnTheScreen();
  });

  it('keeps the time and date of Dakar on a phone set to Tokyo', async () => {
    const tomorrow = { date: TOMORROW, firstDeparture: '09:00', lastDeparture: '09:00' };
    phone.api.feed = createTestFeed([{ services: [{ firstDeparture: '21:40' }, tomorrow] }]);
    jest.setSystemTime(parseEventTime('22:00'));

    await renderLine();

    expect(new Date().getHours()).toBe(7);
    expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
    expect(getSpokenLabels(TIMETABLE_PATTERN)).toEqual(['21:40, passed', '22:00, next departure']);
  });

  it('shows the departures of a coming day', async () => {
    const tomorrow = { date: TOMORROW, firstDeparture: '09:00', lastDeparture: '09:20' };
    phone.api.feed = createTestFeed([{ services: [{}, tomorrow] }]);
    await renderLine();

    fireEvent.press(screen.getByRole('radio', { name: 'Tomorrow' }));

    expect(getSpokenLabels(TIMETABLE_PATTERN)).toEqual(['09:00', '09:20']);
  });

  it('gives the next departure and its day after the end of service', async () => {
    phone.api.feed = createTestFeed([{ services: [{}, { date: TOMORROW }] }]);
    jest.setSystemTime(parseEventTime('23:00'));

    await renderLine();

    expect(
      screen.getByText('No more shuttles today. The next one leaves tomorrow at 07:00.'),
    ).toBeOnTheScreen();
  });
});

describe('the rail', () => {
  it('puts a live bus before the stop that it approaches', async () => {
    phone.api.vehicles = matchReports(createTestTimetable(), [{ time: '10:05', eastMeters: 1500 }]);
    jest.setSystemTime(parseEventTime('10:05'));

    await renderLine();

    expect(getSpokenLabels(RAIL_PATTERN)).toEqual([
      'Stop S1, 10:20, Scheduled',
      'Bus on its way, Live, Track this bus',
      'Stop S2, 10:10, Live',
      'Stop S3, 10:20, Live',
    ]);
  });

  it('separates the scheduled times of two trips', async () => {
    jest.setSystemTime(parseEventTime('10:15'));

    await renderLine();

    expect(getSpokenLabels(/^(Stop S|Earlier)/)).toEqual([
      'Stop S1, 10:20, Scheduled',
      'Stop S2, 10:30, Scheduled',
      'Earlier shuttle',
      'Stop S3, 10:20, Scheduled',
    ]);
  });

  it('gives no time at a stop without pickup', async () => {
    phone.api.feed = createTestFeed([{ noPickupStopIndexes: [1] }]);

    await renderLine();

    expect(getSpokenLabels(RAIL_PATTERN)[1]).toBe('Stop S2, Drop-off only');
  });

  it('marks the nearest stop with its walking time', async () => {
    setPhonePosition(2740);

    await renderLine();

    expect(getSpokenLabels(RAIL_PATTERN)[1]).toBe(
      'Stop S2, 10:10, Scheduled, Nearest · 4 min walk',
    );
  });

  it('renders again only the stop whose time changed in a vehicles poll', async () => {
    const timetable = createTestTimetable();
    jest.setSystemTime(parseEventTime('10:15'));
    phone.api.vehicles = matchReports(timetable, [{ time: '10:15', eastMeters: 4500 }]);
    await renderLine();
    await advanceTime(15_000);
    const rowSpy = jest.spyOn(stopRailModule, 'StopRailRow');

    phone.api.vehicles = matchReports(timetable, [{ time: '10:15:15', eastMeters: 4800 }]);
    await advanceTime(5000);

    expect(rowSpy.mock.calls.map(([props]) => props.spokenLabel)).toEqual(['Stop S3, 10:19, Live']);
  });
});

describe('the direction toggle', () => {
  it('switches between two directions', async () => {
    phone.api.feed = createTestFeed([{}, RETURN_DIRECTION]);
    const navigation = await renderLine();

    fireEvent.press(screen.getByRole('radio', { name: 'To Village' }));

    expect(navigation.setParams).toHaveBeenCalledWith({ directionId: 'L1-in' });
  });

  it('lists more than two directions in a sheet, busiest first', async () => {
    const shortTurn = { id: 'L1-short', stopIds: ['S1', 'S2'], services: [{ headwayMin: 10 }] };
    phone.api.feed = createTestFeed([{}, RETURN_DIRECTION, shortTurn]);
    await renderLine();

    fireEvent.press(screen.getByRole('button', { name: 'To Arena, change direction' }));

    expect(getSpokenLabels(/^To \w+, Stop/)).toEqual([
      'To Arena, Stop S1 – Stop S2\n2 stops · departures today: 91',
      'To Arena, Stop S1 – Stop S3\n3 stops · departures today: 46',
      'To Village, Stop S3 – Stop S1\n3 stops · departures today: 46',
    ]);
  });
});

it('says so when the line has left the feed', async () => {
  await renderLine('L9');

  expect(screen.getByText('This line no longer runs')).toBeOnTheScreen();
});

it('names the venues that the line serves', async () => {
  phone.api.feed.venues = [{ id: 'pool', name_fr: 'Tour de l’Œuf', name_en: 'Aquatics Centre' }];
  phone.api.feed.lines[0]!.venueIds = ['pool'];

  await renderLine();

  expect(screen.getByText('Aquatics Centre')).toBeOnTheScreen();
});
