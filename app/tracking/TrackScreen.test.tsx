import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { stopTracking } from '@/stores/tracking/actions';
import {
  advanceTo,
  createClientError,
  createTripTarget,
  setUpTrackingPhone,
} from '@/stores/tracking/testing/trackingPhone';
import { getSpokenLabels, setPhonePosition } from '@/testing/screens';
import { advanceTime, setOnline } from '@/testing/testPhone';

import { TrackScreen } from './TrackScreen';

const app = setUpTrackingPhone();

async function renderTrack(trackingId: string) {
  const props = { route: { params: { trackingId } }, navigation: { goBack: jest.fn() } };
  render(<TrackScreen {...(props as never as Parameters<typeof TrackScreen>[0])} />, {
    wrapper: app.phone.wrapper,
  });
  await advanceTime();
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

function getHeroLabel() {
  return getSpokenLabels(/^Line L1 to Arena, Stop S2/)[0];
}

describe('with a bus 2,100 m before the stop', () => {
  beforeEach(async () => {
    await advanceTo('10:03');
    app.reportPositions({ time: '10:03', eastMeters: 900 });
  });

  it('speaks the live ETA as one sentence', async () => {
    await renderTrack(await app.track());

    expect(getHeroLabel()).toBe('Line L1 to Arena, Stop S2, in 7 minutes, live');
  });

  it('switches to the scheduled time when the position is 90 s old', async () => {
    await renderTrack(await app.track());

    await advanceTo('10:04:30');

    expect(getHeroLabel()).toBe('Line L1 to Arena, Stop S2, in 6 minutes, scheduled');
  });

  it('keeps the scheduled label while the tracking runs locally', async () => {
    app.gateway.setFailure({ error: createClientError(422, 'push_unavailable') });

    await renderTrack(await app.track());

    expect(getHeroLabel()).toBe('Line L1 to Arena, Stop S2, in 7 minutes, scheduled');
  });

  it('says when to leave', async () => {
    setPhonePosition(3000, 260);

    await renderTrack(await app.track());

    expect(screen.getByText('Leave in 3 min · 260 m to the stop')).toBeOnTheScreen();
  });

  it('stays with the bus after it has passed the stop', async () => {
    await renderTrack(await app.track(createTripTarget('10:10')));

    await advanceTo('10:09');
    app.reportPositions({ time: '10:03', eastMeters: 900 }, { time: '10:09', eastMeters: 3300 });

    expect(getHeroLabel()).toBe('Line L1 to Arena, Stop S2, Departed');
  });
});

it('hands a local tracking over on Retry', async () => {
  app.gateway.setFailure({ error: createClientError(422, 'push_unavailable') });
  await renderTrack(await app.track());
  app.gateway.setFailure(null);

  await pressButton('Retry');

  expect(screen.getByText('Works with the app closed')).toBeOnTheScreen();
});

it('says what the rider will miss without notifications, and offers the settings', async () => {
  const { notifications } = app.phone.services;
  notifications.store.setState({ permission: 'blocked' });
  const openSettings = jest.spyOn(notifications, 'openSettings');
  await renderTrack(await app.track());
  expect(screen.getByText(/you won’t get the alert/)).toBeOnTheScreen();

  await pressButton('Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('warns that the server’s alert cannot reach an offline phone', async () => {
  await renderTrack(await app.track());

  await setOnline(false);

  expect(screen.getByText(/^The alert can’t reach you without a connection/)).toBeOnTheScreen();
});

it('ends the tracking on Stop', async () => {
  const id = await app.track();
  await renderTrack(id);

  await pressButton('Stop');

  expect(app.getCalls('stopTracking')).toEqual([[id]]);
});

it('offers the next shuttle once the tracking has ended', async () => {
  const id = await app.track();
  await renderTrack(id);

  await act(() => stopTracking(app.phone.services, id));

  expect(screen.getByRole('button', { name: 'Track the next shuttle' })).toBeOnTheScreen();
});

it('explains a tracked stop that has left the timetable', async () => {
  await renderTrack(await app.track());

  await app.publishFeed([{ stopIds: ['S1', 'S3'] }]);
  await advanceTime();

  expect(screen.getByText(/no longer in the timetable/)).toBeOnTheScreen();
});
