import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { TabNavigator } from '@/app/navigation/TabNavigator';
import { useDeviceState } from '@/dev/controls/deviceState';
import { getPoint } from '@/packages/transit/src/testing/fixtures';
import { toggleFavourite } from '@/stores/favouritesStore';
import { createTestFeed } from '@/testing/feed';
import { advanceTime, setUpTestPhone } from '@/testing/testPhone';

const phone = setUpTestPhone();

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(25_000);
}

/** Uses Home, Map and Departure from a fresh install at `position`, and returns what was sent. */
async function recordRequests(position) {
  await AsyncStorage.clear();
  await phone.restart();
  phone.api.requests.length = 0;
  await act(async () => useDeviceState.setState({ locationAccess: 'granted', position }));
  await phone.signIn();
  toggleFavourite('L2');
  render(<TabNavigator />, { wrapper: phone.wrapper });
  await advanceTime(25_000);

  await pressControl('tab', 'Map');
  await pressControl('tab', 'Departure');
  await pressControl('button', /^To,/);
  await pressControl('button', /^Stop S3, Stop/);
  // The fake API numbers the token of each sign-in.
  return JSON.parse(JSON.stringify(phone.api.requests).replace(/token-\d+/g, 'token'));
}

beforeEach(() => {
  phone.api.feed = createTestFeed([
    { stopIds: ['S1', 'S3'] },
    { lineId: 'L2', stopIds: ['S2', 'S3'] },
  ]);
});

it.each([
  ['another stop of another line', getPoint(3000, 100)],
  ['the destination', getPoint(6000)],
  ['a place far from every stop', getPoint(0, 90_000)],
])('sends the same requests from the first stop as from %s', async (_, position) => {
  const expectedRequests = await recordRequests(getPoint(0, 260));

  expect(await recordRequests(position)).toEqual(expectedRequests);
  expect(phone.api.getRequestLines()).toContain('GET /vehicles');
});
