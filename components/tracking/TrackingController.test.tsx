import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { expireSession } from '@/stores/sessionLifecycle';
import { stopTracking } from '@/stores/tracking/actions';
import { setUpTrackingPhone } from '@/stores/tracking/testing/trackingPhone';
import { advanceTime, setAppActive } from '@/testing/testPhone';

import { TrackingController } from './TrackingController';

const app = setUpTrackingPhone({ hasController: false });

const TEXT = { title: 'Title', body: 'Body' };

async function launchApp() {
  render(<App services={app.phone.services} />);
  await advanceTime();
  await advanceTime();
}

describe('a tap', () => {
  function tapAlert(id: string) {
    const data = { kind: 'alert', trackingId: id } as const;
    act(() => app.phone.services.notifications.tap({ ...TEXT, id, data }));
  }

  it('on the alert opens Track in the running app', async () => {
    const id = await app.track();
    await launchApp();

    tapAlert(id);
    await advanceTime();

    expect(screen.getByText('Arrives at Stop S2 in')).toBeOnTheScreen();
  });

  it('on the alert closes a sheet that would cover Track', async () => {
    const id = await app.track();
    await launchApp();
    fireEvent.press(screen.getByRole('tab', { name: 'Departure' }));
    fireEvent.press(await screen.findByRole('button', { name: 'To, Where to?' }));

    tapAlert(id);
    await advanceTime();

    expect(screen.queryByLabelText('Stop or venue', { includeHiddenElements: true })).toBeNull();
  });

  it('on the live activity opens Track on a cold start', async () => {
    const id = await app.track();
    await app.phone.restart();

    app.phone.services.liveActivity.tap(id);
    await launchApp();

    expect(screen.getByText('Arrives at Stop S2 in')).toBeOnTheScreen();
  });

  it('on the alert while signed out says, after sign-in, that the tracking has ended', async () => {
    const id = await app.track();
    await expireSession(app.phone.services);
    tapAlert(id);
    await launchApp();

    await app.phone.signIn();
    await advanceTime();

    expect(screen.getByText('Tracking has ended')).toBeOnTheScreen();
  });

  it('on the airport reminder while signed out opens Airport Shuttle after sign-in', async () => {
    await expireSession(app.phone.services);
    app.phone.services.notifications.tap({ ...TEXT, id: 'a', data: { kind: 'airport_reminder' } });
    await launchApp();

    await app.phone.signIn();
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Airport shuttle' })).toBeOnTheScreen();
  });
});

describe('the positions of a tracked line', () => {
  let id: string;

  function getPollCount() {
    return app.phone.api.getRequestLines().filter((line) => line === 'GET /vehicles?lineId=L1')
      .length;
  }

  beforeEach(async () => {
    id = await app.track();
    render(<TrackingController />, { wrapper: app.phone.wrapper });
    await advanceTime();
  });

  it('are polled every 20 s', async () => {
    await advanceTime(40_000);

    expect(getPollCount()).toBe(3);
  });

  it('are not polled in the background', async () => {
    await setAppActive(false);

    await advanceTime(40_000);

    expect(getPollCount()).toBe(1);
  });

  it('are not polled after Stop', async () => {
    await act(() => stopTracking(app.phone.services, id));

    await advanceTime(40_000);

    expect(getPollCount()).toBe(1);
  });
});
