import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';

import { parseEventTime } from '@/packages/transit/src/testing/fixtures';
import { installFakeApi } from '@/testing/fakeApi';
import { advanceTime } from '@/testing/testPhone';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
// jest-expo's mock of the native module returns promises from these synchronous functions.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  addPushTokenListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => null,
  setNotificationHandler: jest.fn(),
}));
// jest-expo has no mock of these libraries' native modules.
jest.mock('expo-widgets', () => ({ createLiveActivity: () => ({ getInstances: () => [] }) }));
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: View, MarkerAnimated: View, Polyline: View };
});
// expo-notifications loads these on Android.
Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoTopicSubscriptionModule: {},
});

process.env.EXPO_PUBLIC_API_URL = 'https://api.test';
require('./index');
const Root = jest.mocked(registerRootComponent).mock.lastCall![0] as ComponentType;

async function pressControl(role: string, name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(1000);
}

beforeEach(() => jest.useFakeTimers({ now: parseEventTime('10:00') }));
afterEach(() => jest.useRealTimers());

it('renders Welcome, Sign-in and the tabs on the native services', async () => {
  installFakeApi();
  render(<Root />);
  await advanceTime(1000);

  await pressControl('button', 'Continue');
  fireEvent.changeText(screen.getByLabelText('Accreditation number'), 'AB12CD34');
  await pressControl('button', 'Validate');
  expect(screen.getByText('Your shuttles')).toBeOnTheScreen();

  await pressControl('tab', 'Map');
  expect(screen.getByText('All lines')).toBeOnTheScreen();

  await pressControl('tab', 'Departure');
  expect(screen.getByText('Arrive by')).toBeOnTheScreen();

  await pressControl('tab', 'Assistant');
  expect(screen.getByText('Line timetable')).toBeOnTheScreen();
});
