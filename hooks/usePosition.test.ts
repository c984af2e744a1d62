import { act, renderHook } from '@testing-library/react-native';

import { useDeviceState, type DeviceState } from '@/dev/controls/deviceState';
import { useToastStore } from '@/stores/toastStore';
import { advanceTime, setAppActive, setUpTestPhone } from '@/testing/testPhone';

import { usePosition } from './usePosition';

const phone = setUpTestPhone();
const POSITION = { lat: 14.7, lon: -17.2 };

beforeEach(async () => {
  // A copy, so that a spy does not outlive its test.
  phone.services.location = { ...phone.services.location };
  await phone.signIn();
});

async function renderPosition(device: Partial<DeviceState>) {
  await useDeviceState.setState({ position: POSITION, ...device });
  const { result } = renderHook(usePosition, { wrapper: phone.wrapper });
  await advanceTime();
  return result;
}

it('does not prompt by itself', async () => {
  const result = await renderPosition({ locationAccess: 'undetermined' });

  expect(result.current).toMatchObject({ access: 'undetermined', position: null });
});

it('has the position once the rider grants the permission', async () => {
  const result = await renderPosition({ locationAccess: 'undetermined' });

  await act(() => result.current.requestAccess());

  expect(result.current).toMatchObject({ access: 'granted', position: POSITION });
});

it('asks again on Retry after the system rejected the request', async () => {
  jest.spyOn(phone.services.location, 'requestPermission').mockRejectedValueOnce(new Error());
  const result = await renderPosition({ locationAccess: 'undetermined' });
  await act(() => result.current.requestAccess());

  useToastStore.getState().toast!.onRetry!();
  await advanceTime();

  expect(result.current.access).toBe('granted');
});

it('has no position with approximate location', async () => {
  const result = await renderPosition({ locationAccess: 'approximate' });

  expect(result.current.position).toBeNull();
});

it.each(['blocked', 'services_off', 'approximate'] as const)(
  "opens the phone's settings when access is %s",
  async (locationAccess) => {
    const openSettings = jest.spyOn(phone.services.location, 'openSettings');
    const result = await renderPosition({ locationAccess });

    await act(() => result.current.requestAccess());

    expect(openSettings).toHaveBeenCalledWith(locationAccess);
  },
);

it('drops the position when location services are switched off', async () => {
  const result = await renderPosition({ locationAccess: 'granted' });

  await useDeviceState.setState({ locationAccess: 'services_off' });
  await advanceTime(10_000);

  expect(result.current).toMatchObject({ access: 'services_off', position: null });
});

it('sees a permission that was granted while the app was in the background', async () => {
  const result = await renderPosition({ locationAccess: 'blocked' });
  await setAppActive(false);
  await useDeviceState.setState({ locationAccess: 'granted' });

  await setAppActive(true);

  expect(result.current.position).toEqual(POSITION);
});

it('does not follow the phone in the background', async () => {
  const result = await renderPosition({ locationAccess: 'granted' });
  await setAppActive(false);

  await useDeviceState.setState({ position: { lat: 14.4, lon: -17 } });

  expect(result.current.position).toEqual(POSITION);
});

it.each([
  [30, POSITION],
  [120, null],
])('after %i s in the background, has %j until the next fix', async (seconds, expected) => {
  const result = await renderPosition({ locationAccess: 'granted' });
  await setAppActive(false);
  await advanceTime(seconds * 1000);
  jest.spyOn(phone.services.location, 'watchPosition').mockReturnValue(() => undefined);

  await setAppActive(true);

  expect(result.current.position).toEqual(expected);
});
