import { render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { useDeviceState } from '@/dev/controls/deviceState';
import { getPoint } from '@/packages/transit/src/testing/fixtures';

import { advanceTime, type TestPhone } from './testPhone';

/** Signs in and renders one screen with `params`, once its requests have been answered. */
export async function renderScreen<TProps>(
  phone: TestPhone,
  Screen: ComponentType<TProps>,
  params?: object,
) {
  const navigation = { navigate: jest.fn(), setParams: jest.fn(), canGoBack: () => false };
  const props = { route: { params }, navigation } as TProps & object;
  await phone.signIn();
  render(<Screen {...props} />, { wrapper: phone.wrapper });
  await advanceTime();
  await advanceTime();
  return navigation;
}

/** Puts the phone at an offset from the origin of the transit fixtures. Call it before rendering. */
export function setPhonePosition(eastMeters: number, northMeters = 0) {
  useDeviceState.setState({
    locationAccess: 'granted',
    position: getPoint(eastMeters, northMeters),
  });
}

/** Returns the spoken labels that match `pattern`, in screen order. */
export function getSpokenLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}
