import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { useDeviceState } from '@/dev/controls/deviceState';
import {
  createSingleTrip,
  createTestTimetable,
  getPoint,
  matchReports,
  TOMORROW,
} from '@/packages/transit/src/testing/fixtures';
import { useRecentSearchesStore } from '@/stores/recentSearchesStore';
import { signOut } from '@/stores/sessionLifecycle';
import { createProblem } from '@/testing/fakeApi';
import { createTestFeed } from '@/testing/feed';
import { advanceTime, setOnline, setUpTestPhone } from '@/testing/testPhone';

import { DepartureScreen } from './DepartureScreen';

const phone = setUpTestPhone();

async function renderScreen() {
  render(<DepartureScreen />, { wrapper: phone.wrapper });
  await advanceTime();
}

/** Opens the tab at 10:00, by default 260 m from S1. */
async function openDeparture(device = {}) {
  await act(async () =>
    useDeviceState.setState({ locationAccess: 'granted', position: getPoint(0, 260), ...device }),
  );
  await phone.signIn();
  await renderScreen();
}

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

async function chooseDestination(name) {
  await pressControl(/^To,/);
  await pressControl(new RegExp(`^${name}, Stop`));
}

function getResultTimes() {
  return screen.getAllByText(/^\d\d:\d\d – /).map(({ props }) => props.children);
}

function renameStops(names) {
  phone.api.feed.stops = phone.api.feed.stops.map((stop) => {
    const name = names[stop.id];
    return name ? { ...stop, name_fr: name, name_en: name } : stop;
  });
}

beforeEach(() => {
  phone.api.feed = createTestFeed([{ services: [{ firstDeparture: '07:10' }] }]);
});

describe('results', () => {
  it('says when to leave for the nearest stop', async () => {
    await openDeparture();

    await chooseDestination('Stop S3');

    expect(screen.getAllByRole('button', { name: /^Line L1/ })[0]).toHaveAccessibleName(
      'Line L1, departs at 10:10, arrives at 10:30, 20 min, Direct, Scheduled, Leave in 6 min',
    );
  });

  it('gives a rider at the stop the wait instead of a walk', async () => {
    await openDeparture({ position: getPoint(0, 20) });

    await chooseDestination('Stop S3');

    expect(screen.getByText('Departs in 10 min')).toBeOnTheScreen();
  });

  it('lists the latest trip first for Arrive by', async () => {
    await openDeparture();
    await chooseDestination('Stop S3');

    await pressControl('Arrive by', 'radio');
    await pressControl('Arrive by 11:00');

    expect(getResultTimes()).toEqual(['10:30 – 10:50', '10:10 – 10:30']);
  });

  it('searches another day in event time', async () => {
    phone.api.feed = createTestFeed([
      {
        services: [
          { date: TOMORROW, lastDeparture: '23:00', firstDeparture: '07:30', headwayMin: 60 },
        ],
      },
    ]);
    await openDeparture();
    await chooseDestination('Stop S3');

    await pressControl(/^Day and time/);
    await pressControl('Wednesday 4 November', 'radio');
    await pressControl('22 h', 'radio');
    await pressControl('Leave tomorrow at 22:00');

    expect(screen.getByLabelText(/departs tomorrow at 22:30/)).toBeOnTheScreen();
  });

  it('adds five results on Later shuttles', async () => {
    await openDeparture();
    await chooseDestination('Stop S3');

    await pressControl('Later shuttles');

    expect(getResultTimes()).toHaveLength(10);
  });

  it("offers the next day's first trip when today has none left", async () => {
    phone.api.feed = createTestFeed([
      { services: [createSingleTrip('08:00'), { date: TOMORROW }] },
    ]);
    await openDeparture();

    await chooseDestination('Stop S3');

    expect(screen.getByText('No shuttle for this trip today')).toBeOnTheScreen();
    expect(screen.getByLabelText(/departs tomorrow at 07:00/)).toBeOnTheScreen();
  });

  it('searches from both platforms of a station', async () => {
    const stops = { S1: [0], S1b: [0, -30], S3: [6000] };
    phone.api.feed = createTestFeed([{ stopIds: ['S1b', 'S3'] }], stops);
    renameStops({ S1: 'Gare', S1b: 'Gare' });
    await openDeparture();

    await chooseDestination('Stop S3');

    expect(getResultTimes()[0]).toBe('10:00 – 10:10');
  });

  it('asks for a start when there is no position', async () => {
    await openDeparture({ locationAccess: 'denied' });

    await chooseDestination('Stop S3');

    expect(screen.getByText('Which stop are you leaving from?')).toBeOnTheScreen();
  });

  it('swaps the two ends', async () => {
    await openDeparture();
    await chooseDestination('Stop S3');

    await pressControl('Swap start and destination');

    expect(
      screen.getAllByLabelText(/^(From|To),/).map(({ props }) => props.accessibilityLabel),
    ).toEqual(['From, Stop S3, stop', 'To, Stop S1, stop']);
  });
});

describe('revalidation', () => {
  it('requests the feed and the positions on each search', async () => {
    await openDeparture();
    phone.api.requests.length = 0;

    await chooseDestination('Stop S3');

    expect(phone.api.getRequestLines().sort()).toEqual(['GET /feed', 'GET /vehicles']);
  });

  it('falls back to scheduled results when positions fail', async () => {
    const timetable = createTestTimetable([{ services: [{ firstDeparture: '07:10' }] }]);
    phone.api.vehicles = matchReports(timetable, [{ time: '10:00', eastMeters: 0 }]);
    await openDeparture();
    phone.api.routes['GET /vehicles'] = createProblem(500);

    await chooseDestination('Stop S3');

    expect(screen.getAllByText('Scheduled')).toHaveLength(5);
  });

  it('searches offline', async () => {
    await openDeparture();
    await setOnline(false);

    await chooseDestination('Stop S3');

    expect(getResultTimes()[0]).toBe('10:10 – 10:30');
  });
});

describe('picker', () => {
  it.each([
    ["l'amitie", 'Rond-point de l’Amitié'],
    ['oeuf', 'Tour de l’Œuf'],
    ['amitei', 'Rond-point de l’Amitié'],
  ])('finds "%s"', async (query, expectedName) => {
    renameStops({ S2: 'Rond-point de l’Amitié', S3: 'Tour de l’Œuf' });
    await openDeparture();
    await pressControl(/^To,/);

    fireEvent.changeText(screen.getByRole('searchbox'), query);
    await advanceTime();

    expect(screen.getByLabelText(/, Stop ·/)).toHaveAccessibleName(`${expectedName}, Stop · L1`);
  });
});

describe('recent searches', () => {
  it('repeats a search after a restart', async () => {
    await openDeparture();
    await chooseDestination('Stop S3');
    await phone.restart();
    await renderScreen();

    await pressControl('Stop S3, From the nearest stop');

    expect(getResultTimes()[0]).toBe('10:10 – 10:30');
  });

  it('stores a repeated search once, without the nearest stop', async () => {
    await openDeparture();

    await chooseDestination('Stop S3');
    await chooseDestination('Stop S3');

    expect(useRecentSearchesStore.getState().searches).toEqual([
      { from: null, to: { type: 'stop', id: 'S3' } },
    ]);
  });

  it('is wiped on sign-out', async () => {
    await openDeparture();
    await chooseDestination('Stop S3');

    await act(() => signOut(phone.services));
    await phone.restart();

    expect(useRecentSearchesStore.getState().searches).toEqual([]);
  });
});
