import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@tukki/transit';

import { AirportBanner } from '@/components/airport/AirportBanner';
import { AirportController } from '@/components/airport/AirportController';
import type { AirportTrip } from '@/models/airportTrip';
import { useAirportTripStore } from '@/stores/airportTripStore';
import { expireSession, signOut } from '@/stores/sessionLifecycle';
import { useToastStore } from '@/stores/toastStore';
import { createProblem } from '@/testing/fakeApi';
import { advanceTime, setUpTestPhone } from '@/testing/testPhone';

import { AirportShuttleScreen } from './AirportShuttleScreen';

const phone = setUpTestPhone();

/** 30 h away. */
const TRIP: AirportTrip = {
  id: 'trip-1',
  date: '2026-11-04',
  time: '16:00',
  pickupStopId: 'S1',
  confirmed: false,
  confirmedAt: null,
};
const CONFIRMED_TRIP = { ...TRIP, confirmed: true, confirmedAt: '2026-11-03T10:00:00.000Z' };
const MOVED_TRIP = { ...TRIP, id: 'trip-2', time: '18:00' };
const CONFIRM_ROUTE = 'POST /airport-trip/trip-1/confirm';

function serveTrip(trip: AirportTrip | null) {
  phone.api.routes['GET /airport-trip'] = trip ? { body: trip } : { status: 204 };
}

async function renderWithController(Component: typeof AirportBanner) {
  render(
    <>
      <AirportController />
      <Component />
    </>,
    { wrapper: phone.wrapper },
  );
  await advanceTime();
}

async function openTrip(
  trip: AirportTrip | null,
  Component: typeof AirportBanner = AirportShuttleScreen,
) {
  serveTrip(trip);
  await phone.signIn();
  await renderWithController(Component);
}

async function changeTrip(trip: AirportTrip | null) {
  serveTrip(trip);
  await advanceTime(16 * MS_PER_MINUTE);
  await advanceTime();
}

async function pressConfirm() {
  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
  await advanceTime();
}

const getNotifications = () => phone.services.notifications.store.getState();
const getReminderDelaysHours = () =>
  getNotifications().scheduled.map(({ delayMs }) => delayMs / MS_PER_HOUR);

describe('the Home banner', () => {
  it('shows one minute inside 48 h', async () => {
    await openTrip({ ...TRIP, date: '2026-11-05', time: '09:59' }, AirportBanner);

    expect(screen.getByText('Confirm your airport shuttle')).toBeTruthy();
  });

  it.each([
    ['48 h away', { ...TRIP, date: '2026-11-05', time: '10:00' }],
    ['past', { ...TRIP, date: '2026-11-03', time: '09:59' }],
    ['confirmed', CONFIRMED_TRIP],
  ])('does not show for a trip that is %s', async (_, trip) => {
    await openTrip(trip, AirportBanner);

    expect(screen.queryByRole('button')).toBeNull();
  });

  it('reports a cancelled trip', async () => {
    await openTrip(CONFIRMED_TRIP, AirportBanner);

    await changeTrip(null);

    expect(screen.getByText('Your airport shuttle is cancelled')).toBeTruthy();
  });
});

describe('the reminder', () => {
  it('is scheduled 24 h before the trip, by the server’s clock', async () => {
    phone.api.clockOffsetMs = MS_PER_HOUR;

    await openTrip(TRIP);

    expect(getReminderDelaysHours()).toEqual([expect.closeTo(5, 3)]);
  });

  it('names the date and the time', async () => {
    await openTrip(TRIP);

    expect(getNotifications().scheduled[0]?.body).toMatch(/^Wednesday 4 November · 16:00 · /);
  });

  it('is not sent when the trip is first seen less than 24 h before', async () => {
    await openTrip({ ...TRIP, time: '09:00' });

    expect(getNotifications()).toMatchObject({ scheduled: [], history: [] });
  });

  it('moves with the trip', async () => {
    await openTrip(TRIP);

    await changeTrip(MOVED_TRIP);

    expect(getReminderDelaysHours()).toEqual([expect.closeTo(7.75, 2)]);
  });

  it('is cancelled by the confirmation', async () => {
    await openTrip(TRIP);
    phone.api.routes[CONFIRM_ROUTE] = { body: CONFIRMED_TRIP };

    await pressConfirm();

    expect(getReminderDelaysHours()).toEqual([]);
  });

  it.each([signOut, expireSession])('goes with the trip on %p', async (endSession) => {
    await openTrip(TRIP);
    screen.unmount();

    await act(() => endSession(phone.services));

    expect([getReminderDelaysHours(), useAirportTripStore.getState().trip]).toEqual([[], null]);
  });
});

describe('the screen', () => {
  it('says what changed at the next feed refresh', async () => {
    await openTrip(CONFIRMED_TRIP);

    await changeTrip(MOVED_TRIP);

    expect(screen.getByText('Now at 18:00, not 16:00.')).toBeTruthy();
  });

  it('stays unconfirmed when the confirmation fails', async () => {
    await openTrip(TRIP);
    phone.api.routes[CONFIRM_ROUTE] = createProblem(500);

    await pressConfirm();

    expect(screen.getByText('Not confirmed yet')).toBeTruthy();
    expect(useToastStore.getState().toast?.message).toBe('Not confirmed. Try again.');
  });

  it('loads the new trip when the confirmed one was stale', async () => {
    await openTrip(TRIP);
    serveTrip(MOVED_TRIP);
    phone.api.routes[CONFIRM_ROUTE] = createProblem(404, 'airport_trip_not_found');

    await pressConfirm();

    expect(screen.getByText('18:00')).toBeTruthy();
  });

  it('shows the stored trip after a restart without a connection', async () => {
    await openTrip(TRIP);
    phone.api.routes['GET /airport-trip'] = 'network_error';

    await phone.restart();
    await renderWithController(AirportShuttleScreen);

    expect(screen.getByText('16:00')).toBeTruthy();
    expect(screen.getByText('Last updated 10:00')).toBeTruthy();
  });

  it('offers no confirmation for a past trip', async () => {
    await openTrip({ ...TRIP, date: '2026-11-02' });

    expect(screen.getByText('Departure time has passed')).toBeTruthy();
    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  });
});
