import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';

import { useDeviceState } from '@/dev/controls/deviceState';
import {
  createSingleTrip,
  createTestTimetable,
  getPoint,
  matchReports,
} from '@/packages/transit/src/testing/fixtures';
import { createBounds, isInBounds } from '@/services/mapBounds';
import { createProblem } from '@/testing/fakeApi';
import { createTestFeed } from '@/testing/feed';
import { advanceTime, setUpTestPhone } from '@/testing/testPhone';

import { MapScreen } from './MapScreen';

const phone = setUpTestPhone();

const LINES = [{}, { lineId: 'L2', stopIds: ['S2', 'S3'] }];
const L1_BUS = { vehicleId: 'bus-1', time: '10:00', eastMeters: 1000 };
const L2_BUS = { vehicleId: 'bus-2', directionId: 'L2-out', time: '10:00', eastMeters: 4000 };

/** The label of each marker that has rendered, in order. */
let renderedLabels: string[];

const recordingMap = {
  MapView: (props) => <View testID="map" {...props} />,
  Polyline: () => null,
  Marker({ accessibilityLabel, onPress, children }) {
    renderedLabels.push(accessibilityLabel);
    return (
      <Pressable testID="marker" aria-label={accessibilityLabel} onPress={onPress}>
        {children}
      </Pressable>
    );
  },
};

function reportBuses(reports) {
  phone.api.vehicles = matchReports(createTestTimetable(LINES), reports);
}

function moveCamera(spanMeters, center = getPoint(3000)) {
  const bounds = createBounds(center, spanMeters, spanMeters);
  fireEvent(screen.getByTestId('map'), 'viewportChange', { bounds, isGesture: true });
}

function isFramed(point) {
  return isInBounds(point, screen.getByTestId('map').props.bounds);
}

async function setDevice(changes) {
  await act(async () => useDeviceState.setState(changes));
  await advanceTime();
}

async function openMap(device = {}) {
  await setDevice({ locationAccess: 'granted', position: getPoint(0, 260), ...device });
  await phone.signIn();
  render(<MapScreen />, { wrapper: phone.wrapper });
  await advanceTime();
}

beforeEach(() => {
  renderedLabels = [];
  phone.services.map = recordingMap;
  phone.api.feed = createTestFeed(LINES);
});

describe('markers', () => {
  it('renders only the bus that moved after a poll', async () => {
    reportBuses([L1_BUS, L2_BUS]);
    await openMap();
    moveCamera(8000);
    renderedLabels = [];

    reportBuses([
      { ...L1_BUS, time: '10:00:15', eastMeters: 1100 },
      { ...L2_BUS, time: '10:00:15' },
    ]);
    await advanceTime(20_000);

    expect(renderedLabels).toEqual(['Live bus, Line L1 to Arena']);
  });

  it('shows a bus whose position is 85 s old', async () => {
    reportBuses([{ ...L1_BUS, time: '09:58:35' }]);
    await openMap();
    moveCamera(8000);

    expect(screen.getAllByLabelText(/^Live bus/)).toHaveLength(1);
  });

  it('removes a bus once its position is 90 s old', async () => {
    reportBuses([{ ...L1_BUS, time: '09:58:35' }]);
    await openMap();
    moveCamera(8000);

    await advanceTime(5000);

    expect(screen.queryByLabelText(/^Live bus/)).toBeNull();
  });

  it('keeps only the buses of the filtered line', async () => {
    reportBuses([L1_BUS, L2_BUS]);
    await openMap();
    moveCamera(8000);

    fireEvent.press(screen.getByRole('radio', { name: /^Line L2/ }));

    expect(screen.getByLabelText(/^Live bus/)).toHaveAccessibleName('Live bus, Line L2 to Arena');
  });

  it('mounts fewer than 200 markers for 1,000 stops in view', async () => {
    const stops = Array.from({ length: 1000 }, (_, index) => [
      `S${index + 1}`,
      [(index % 40) * 200, Math.floor(index / 40) * 300],
    ]);
    phone.api.feed = createTestFeed(LINES, Object.fromEntries(stops));
    await openMap();

    moveCamera(10_000, getPoint(4000, 3750));

    expect(screen.getAllByTestId('marker').length).toBeLessThan(200);
  });
});

describe('camera', () => {
  it('opens on the rider', async () => {
    await openMap();

    expect([getPoint(0, 260), getPoint(3000)].map(isFramed)).toEqual([true, false]);
  });

  it('shows the network to a rider who is far from every stop', async () => {
    await openMap({ position: getPoint(0, 40_000) });

    expect([getPoint(0, 40_000), getPoint(3000)].map(isFramed)).toEqual([false, true]);
  });

  it('follows the rider to another nearest stop', async () => {
    await openMap();

    await setDevice({ position: getPoint(6000, 100) });

    expect(isFramed(getPoint(6000))).toBe(true);
  });

  it('stops following after a pan', async () => {
    await openMap();
    moveCamera(2000);

    await setDevice({ position: getPoint(6000, 100) });

    expect(isFramed(getPoint(6000))).toBe(false);
  });

  it('returns to the rider on Recentre', async () => {
    await openMap();
    moveCamera(2000);
    await setDevice({ position: getPoint(6000, 100) });

    fireEvent.press(screen.getByRole('button', { name: 'Recentre the map' }));

    expect(isFramed(getPoint(6000))).toBe(true);
  });
});

describe('sheet', () => {
  it('asks for the location permission on first opening', async () => {
    await openMap({ locationAccess: 'undetermined', locationPromptResult: 'granted' });

    expect(screen.getByLabelText('Stop S1, Nearest stop, 260 m · 4 min')).toBeOnTheScreen();
  });

  it('gives a far rider the distance and no walking time', async () => {
    await openMap({ position: getPoint(0, 40_000) });

    expect(screen.getByLabelText('Stop S1, Nearest stop, 40 km')).toBeOnTheScreen();
  });

  it('puts the departures that the rider can reach on foot first', async () => {
    phone.api.feed = createTestFeed(
      ['10:02', '10:06', '10:08'].map((time, index) => ({
        lineId: `L${index + 1}`,
        services: [createSingleTrip(time)],
      })),
    );

    await openMap();

    expect(screen.getAllByText(/^Leave in|^Too soon/).map(({ props }) => props.children)).toEqual([
      'Leave in 2\u00a0min',
      'Leave in 4\u00a0min',
    ]);
  });

  it('offers the settings when the permission is blocked', async () => {
    await openMap({ locationAccess: 'blocked' });

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('says so when positions cannot be fetched', async () => {
    phone.api.routes['GET /vehicles'] = createProblem(500);

    await openMap();

    expect(screen.getByText('Live times can’t be updated')).toBeOnTheScreen();
  });

  it('lists a bus that is outside the viewport', async () => {
    reportBuses([L2_BUS]);
    await openMap();

    fireEvent.press(screen.getByRole('button', { name: 'List stops and buses' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Live buses' }));
    await advanceTime();

    expect(screen.getByLabelText('Line L2 to Arena, Next stop: Stop S3, Live')).toBeOnTheScreen();
  });
});
