import { renderHook } from '@testing-library/react-native';
import { createTimetable, MS_PER_MINUTE } from '@tukki/transit';

import { matchReports } from '@/packages/transit/src/testing/fixtures';
import { createProblem } from '@/testing/fakeApi';
import { createTestFeed } from '@/testing/feed';
import { advanceTime, setAppActive, setUpTestPhone } from '@/testing/testPhone';

import { useFleet } from './useFleet';
import { useLiveState, type LiveFleetState } from './useLiveState';

const phone = setUpTestPhone();

beforeEach(async () => {
  phone.api.feed = createTestFeed([{}, { lineId: 'L5', isGeolocated: false }]);
  await phone.signIn();
});

async function renderLiveState(lineIds?: string[]) {
  const { result } = renderHook(() => useLiveState({ lineIds }), { wrapper: phone.wrapper });
  await advanceTime();
  await advanceTime();
  return result;
}

function reportBus(time: string) {
  phone.api.vehicles = matchReports(createTimetable(phone.api.feed), [{ time, eastMeters: 1500 }]);
}

function getEstimates({ live }: LiveFleetState) {
  return live!.getDirectionState(phone.api.feed.lines[0]!.directions[0]!).estimates;
}

const getRequestLines = (path: string) =>
  phone.api.getRequestLines().filter((line) => line.startsWith(`GET ${path}`));

it('polls once every 20 s for all its callers', async () => {
  await renderLiveState();
  await advanceTime(5000);
  await renderLiveState();

  await advanceTime(60_000);

  expect(getRequestLines('/vehicles')).toHaveLength(4);
});

it('asks only for the given line', async () => {
  await renderLiveState(['L1']);

  expect(getRequestLines('/vehicles')).toEqual(['GET /vehicles?lineId=L1']);
});

it('does not poll a line that is not geolocated', async () => {
  await renderLiveState(['L5']);

  expect(getRequestLines('/vehicles')).toEqual([]);
});

it('does not poll while disabled, as on a screen without focus', async () => {
  renderHook(() => useFleet({ isEnabled: false }), { wrapper: phone.wrapper });

  await advanceTime(MS_PER_MINUTE);

  expect(getRequestLines('/vehicles')).toEqual([]);
});

it('does not poll in the background, and polls at once on return', async () => {
  await renderLiveState();
  await setAppActive(false);
  await advanceTime(70_000);

  await setAppActive(true);

  expect(getRequestLines('/vehicles')).toHaveLength(2);
});

it('fetches segment times once in 5 min', async () => {
  await renderLiveState();

  await advanceTime(6 * MS_PER_MINUTE);

  expect(getRequestLines('/segment-times')).toHaveLength(2);
});

it('shows no bus before its segment times have arrived', async () => {
  reportBus('09:59:50');
  phone.api.routes['GET /segment-times'] = 'timeout';

  const result = await renderLiveState();

  expect(result.current.vehicles).toEqual([]);
});

it('keeps live times when a later refresh of the segment times fails', async () => {
  const result = await renderLiveState();
  phone.api.routes['GET /segment-times'] = createProblem(500);
  await advanceTime(5 * MS_PER_MINUTE);
  reportBus('10:05');

  await advanceTime(30_000);

  expect(getEstimates(result.current)).toMatchObject([{ isLive: true }]);
});

it('counts a 10 s old position as live on a phone that is 4 min fast', async () => {
  phone.api.clockOffsetMs = -4 * MS_PER_MINUTE;
  reportBus('09:55:50');

  const result = await renderLiveState();

  expect(getEstimates(result.current)).toMatchObject([{ isLive: true }]);
});

it('lets a position age out of live when polls fail', async () => {
  reportBus('10:00');
  const result = await renderLiveState();
  phone.api.routes['GET /vehicles'] = createProblem(500);

  await advanceTime(90_000);

  expect(result.current.hasFailed).toBe(true);
  expect(getEstimates(result.current)).toMatchObject([{ isLive: false }]);
});

it('stops polling after a 4xx', async () => {
  phone.api.routes['GET /vehicles'] = createProblem(400);
  await renderLiveState();

  await advanceTime(MS_PER_MINUTE);

  expect(getRequestLines('/vehicles')).toHaveLength(1);
});
